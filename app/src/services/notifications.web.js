// Safari on an iPhone has no Notification.
const permission = () => globalThis.Notification?.permission ?? 'denied';

export const askNotificationPermission = async () =>
  (permission() === 'default' ? await Notification.requestPermission() : permission()) ===
  'granted';

export async function notify({ title, body }) {
  new Notification(title, { body });
}
