import { CACHE_RECOGNIZER_MESSAGE } from "./offline/messages";
import { waitForIdle } from "./storage/waitForIdle";

function waitForPageLoad(): Promise<unknown> {
  if (document.readyState === "complete") return Promise.resolve();
  return new Promise((resolve) => window.addEventListener("load", resolve, { once: true }));
}

/** Makes the production build work offline: first the app shell, then the recognizer files. */
export async function startPlatformTasks(): Promise<void> {
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  await waitForPageLoad();
  await waitForIdle();
  await navigator.serviceWorker.register("/sw.js");
  const { active } = await navigator.serviceWorker.ready;
  active?.postMessage(CACHE_RECOGNIZER_MESSAGE);
}
