/** Resolves after a background-priority task. Safari has no task scheduler, so it uses a timer. */
export function waitForIdle(): Promise<void> {
  return new Promise((resolve) => {
    if ("scheduler" in globalThis) scheduler.postTask(resolve, { priority: "background" });
    else setTimeout(resolve);
  });
}
