export { TileSheet as default } from "@/components/pickers/tile-sheet";
