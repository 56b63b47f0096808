export { RenderErrorScreen as ErrorBoundary } from "@/components/shell/error-screens";
export { RootNavigator as default } from "@/components/shell/root-navigator";

/** Puts the tabs under a screen that a link opens directly. */
export const unstable_settings = { anchor: "(tabs)" };
