export { UnknownRouteScreen as default } from "@/components/shell/error-screens";
