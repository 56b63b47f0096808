export { FeedbackSheet as default } from "@/components/feedback/feedback-sheet";
