export { EraseSheet as default } from "@/components/settings/erase-sheet";
