export { CurrencySheet as default } from "@/components/pickers/currency-sheet";
