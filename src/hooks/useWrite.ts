import { useCallback } from "react";

import { useToast } from "./useToast";

const WRITE_FAILED_MESSAGE =
  "Couldn't save, so nothing was changed. Free up some storage and try again.";

/** Returns a function that runs a write and resolves to its success. A failure shows a toast. */
export function useWrite(): (write: () => Promise<unknown>) => Promise<boolean> {
  const showToast = useToast();
  return useCallback(
    async (write) => {
      try {
        await write();
        return true;
      } catch (error) {
        console.warn("Write failed.", error);
        showToast({ message: WRITE_FAILED_MESSAGE, isError: true });
        return false;
      }
    },
    [showToast],
  );
}
