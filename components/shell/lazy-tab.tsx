import { useIsFocused } from "expo-router";
import { useState, type PropsWithChildren, type ReactNode } from "react";

/** Native tabs mount every tab at launch. This defers a tab's content until it is first opened. */
export function LazyTab({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const [wasOpened, setWasOpened] = useState(isFocused);
  if (isFocused && !wasOpened) setWasOpened(true);
  return wasOpened ? children : null;
}
