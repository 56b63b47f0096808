export { ItemEditorSheet as default } from "@/components/editor/item-editor-sheet";
