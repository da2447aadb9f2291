import { useCallback } from "react";

import { ValueTooLargeError } from "@/types/storageErrors";

import { useToast } from "./useToast";

const WRITE_FAILED_MESSAGE =
  "Couldn't save, so nothing was changed. Free up some storage and try again.";
const TOO_LARGE_MESSAGE =
  "Couldn't save, so nothing was changed. A note or text is over the 1 MB limit.";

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
        const message =
          error instanceof ValueTooLargeError ? TOO_LARGE_MESSAGE : WRITE_FAILED_MESSAGE;
        showToast({ message, isError: true });
        return false;
      }
    },
    [showToast],
  );
}
