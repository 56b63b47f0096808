export { ReviewSheet as default } from "@/components/upcoming/review-sheet";
