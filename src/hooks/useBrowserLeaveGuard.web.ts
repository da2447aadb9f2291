import { router } from "expo-router";
import { useEffect } from "react";

/**
 * The router handles the browser's Back as a root reset, which `usePreventRemove` does not see.
 * This cancels the traversal and repeats it as an ordinary navigation.
 */
function redirectTraversal(event: NavigateEvent): void {
  if (event.navigationType !== "traverse" || !event.cancelable) return;
  event.preventDefault();
  router.back();
}

/** While `hasChanges`, guards against a reload, closing the tab and the browser's Back. */
export function useBrowserLeaveGuard(hasChanges: boolean): void {
  useEffect(() => {
    if (!hasChanges) return;
    const controller = new AbortController();
    const { signal } = controller;
    window.navigation?.addEventListener("navigate", redirectTraversal, { signal });
    window.addEventListener("beforeunload", (event) => event.preventDefault(), { signal });
    return () => controller.abort();
  }, [hasChanges]);
}
