export { ConfirmSheet as default } from "@/components/confirm/confirm-sheet";
