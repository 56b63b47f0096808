export { ItemDetailScreen as default } from "@/components/detail/item-detail-screen";
