import { useIsFocused } from "expo-router";
import type { PropsWithChildren, ReactElement } from "react";

/** As on a phone, a screen that is not in front takes no input and is hidden from screen readers. */
export function InertWhenCovered({ children }: PropsWithChildren): ReactElement {
  const isCovered = !useIsFocused();
  return (
    <div className="fill" inert={isCovered} aria-hidden={isCovered}>
      {children}
    </div>
  );
}
