/** Imported by the service worker. Opens the route of a reminder that the worker displayed. */

async function openReminderPath(path) {
  const [client] = await self.clients.matchAll({ type: "window", includeUncontrolled: true });
  if (!client) return self.clients.openWindow(path);
  // A message lets the app navigate without a reload, which would discard an open form.
  client.postMessage({ type: "reminderClick", path });
  return client.focus();
}

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(openReminderPath(event.notification.data.path));
});
