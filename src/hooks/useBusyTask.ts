import { useRef, useState } from "react";

type RunTask = (task: () => Promise<void>) => Promise<void>;

/** Returns whether a task is running, and a function that runs one unless another still is. */
export function useBusyTask(): [boolean, RunTask] {
  const [isBusy, setIsBusy] = useState(false);
  // State alone would let through a second press that arrives before the next render.
  const isRunning = useRef(false);

  const runTask: RunTask = async (task) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await task();
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  };
  return [isBusy, runTask];
}
