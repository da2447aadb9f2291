import { useCallback, useEffect, useRef } from "react";

function preventUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/**
 * Guards against reloading or closing the tab while `hasChanges`. The returned function reverts
 * the browser's Back, which changes the URL before the navigator can prevent it.
 */
export function useBrowserLeaveGuard(hasChanges: boolean): () => void {
  const formUrl = useRef<string>(undefined);

  useEffect(() => {
    if (!hasChanges) return;
    formUrl.current = location.href;
    addEventListener("beforeunload", preventUnload);
    return () => removeEventListener("beforeunload", preventUnload);
  }, [hasChanges]);

  return useCallback(() => {
    if (location.href !== formUrl.current) history.forward();
  }, []);
}
