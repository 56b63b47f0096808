export { ImportSheet as default } from "@/components/import/import-sheet";
