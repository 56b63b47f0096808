export { BreakdownScreen as default } from "@/components/totals/breakdown-screen";
