import { AccessibilityInfo } from "react-native";
import { toast } from "sonner-native";

/** Shows a toast and has a screen reader say it, which sonner-native does not do. Returns its id. */
export function showToast(
  tone: "success" | "error",
  message: string,
  options?: Parameters<typeof toast.success>[1],
): string | number {
  AccessibilityInfo.announceForAccessibility(message);
  return toast[tone](message, options);
}
