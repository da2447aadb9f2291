import noop from "lodash/noop";
import { createContext, type RefObject, use, useEffect, useRef } from "react";
import type { View } from "react-native";

export const RevealErrorContext = createContext<(message: View) => void>(noop);

/** Returns a ref for the view that shows `error`. The enclosing `FormScreen` scrolls to it. */
export function useRevealError(error: string | undefined): RefObject<View | null> {
  const messageRef = useRef<View>(null);
  const revealError = use(RevealErrorContext);

  useEffect(() => {
    if (error !== undefined && messageRef.current) revealError(messageRef.current);
  }, [error, revealError]);

  return messageRef;
}
