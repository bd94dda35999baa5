/* eslint-env serviceworker */
// The service worker. It only handles taps: the page shows the notifications.

self.addEventListener('install', () => self.skipWaiting());

async function openApp(tagId) {
  const [tab] = await self.clients.matchAll({
    type: 'window',
    includeUncontrolled: true,
  });
  if (!tab) {
    return self.clients.openWindow(
      tagId ? `/?screen=TagDetail&tagId=${encodeURIComponent(tagId)}` : '/',
    );
  }
  if (tagId) {
    tab.postMessage({ tagId });
  }
  return tab.focus();
}

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openApp(event.notification.data.tagId));
});
