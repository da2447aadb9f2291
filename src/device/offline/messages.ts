/** Asks the service worker to download the recognizer files that it does not have yet. */
export const CACHE_RECOGNIZER_MESSAGE = "cacheRecognizer";
