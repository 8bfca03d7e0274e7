import { createLocalPushChannel } from './local';

const { Notification } = globalThis;
const shown = new Set();

/** A browser has no push token of its own. While the page is open but out of sight, it shows what the socket says. */
export const pushChannel = Object.assign(createLocalPushChannel('web'), {
  async permissionState() {
    if (!Notification) return 'unavailable';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },

  // Browsers ask only after a tap, so register() leaves this to the settings screen.
  askPermission: () => Notification.requestPermission(),

  async show({ title, body, subject }) {
    if (document.hasFocus()) return;
    const notification = new Notification(title, { body, tag: subject.id });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      pushChannel.fire({ ...subject, opened: true });
    };
  },

  setBadge: async (count) => navigator.setAppBadge?.(count).catch(() => {}),

  async clear() {
    shown.forEach((notification) => notification.close());
    await pushChannel.setBadge(0);
  },
});
