// The entry of dist/sw.js. scripts/buildServiceWorker.mjs defines the upper-case globals.
/* global importScripts, SHELL_ENTRIES, RECOGNIZER_URLS, RECOGNIZER_REVISION */
import { clientsClaim } from "workbox-core";
import { createHandlerBoundToURL, precacheAndRoute } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";
import { CacheFirst } from "workbox-strategies";

import { CACHE_RECOGNIZER_MESSAGE } from "./messages";

const RECOGNIZER_CACHE_PREFIX = "punchbook-recognizer-";
const RECOGNIZER_CACHE_NAME = RECOGNIZER_CACHE_PREFIX + RECOGNIZER_REVISION;

importScripts("/notificationClick.js");

// There is no `skipWaiting`: an update activates once every tab has closed, so a running page
// never loses its chunks or an open form.
clientsClaim();
precacheAndRoute(SHELL_ENTRIES);
// A path with an extension is a file, not a route.
registerRoute(
  new NavigationRoute(createHandlerBoundToURL("/index.html"), { denylist: [/^[^?]*\./] }),
);

// The recognizer files are not precached, because installation would wait for all of them.
const recognizerStrategy = new CacheFirst({
  cacheName: RECOGNIZER_CACHE_NAME,
  // Their URLs have no content hash, so the HTTP cache can hold an earlier release.
  fetchOptions: { cache: "no-cache" },
});
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && RECOGNIZER_URLS.includes(url.pathname),
  recognizerStrategy,
);

async function cacheRecognizerFiles(event) {
  for (const request of RECOGNIZER_URLS)
    await Promise.all(recognizerStrategy.handleAll({ event, request }));
}

async function removeOutdatedRecognizerCaches() {
  for (const name of await caches.keys()) {
    if (name.startsWith(RECOGNIZER_CACHE_PREFIX) && name !== RECOGNIZER_CACHE_NAME)
      await caches.delete(name);
  }
}

self.addEventListener("message", (event) => {
  if (event.data !== CACHE_RECOGNIZER_MESSAGE) return;
  // The next start of the app resumes an interrupted download.
  const logFailure = (error) => console.warn("Caching the recognizer files failed.", error);
  event.waitUntil(cacheRecognizerFiles(event).catch(logFailure));
});
self.addEventListener("activate", (event) => event.waitUntil(removeOutdatedRecognizerCaches()));
