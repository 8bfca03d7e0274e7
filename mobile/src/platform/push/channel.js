import * as Notifications from 'expo-notifications';
import i18next from 'i18next';
import { Linking, Platform } from 'react-native';

import { rawStorage } from '../storage';
import { isInView } from './inView';

const ASKED = 'push/asked';
const ANDROID_CHANNEL = 'default';

const subjectOf = (notification) => notification.request.content.data ?? {};

Notifications.setNotificationHandler({
  async handleNotification(notification) {
    const isNews = !isInView(subjectOf(notification));
    return {
      shouldShowBanner: isNews,
      shouldShowList: isNews,
      shouldPlaySound: isNews,
      shouldSetBadge: false,
    };
  },
});

/** Android reports "denied" before it has ever asked, so the app remembers whether it has. */
async function askOnce() {
  if (Platform.OS === 'android') {
    const channel = {
      name: i18next.t('notifications:title'),
      importance: Notifications.AndroidImportance.HIGH,
    };
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, channel);
  }
  if (await rawStorage.getItem(ASKED)) return;
  await Notifications.requestPermissionsAsync();
  await rawStorage.setItem(ASKED, 'true');
}

let asking = null;

/** The PushChannel of a phone. docs/notifications.md describes the interface. */
export const pushChannel = {
  platform: Platform.OS,

  permissionState: async () => (await Notifications.getPermissionsAsync()).status,

  async register() {
    await (asking ??= askOnce().finally(() => (asking = null)));
    if ((await pushChannel.permissionState()) !== 'granted') return null;
    // A build without Apple's or Google's push credentials has no token, and lives on its socket.
    const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
    return token?.data ?? null;
  },

  askPermission: () => Notifications.requestPermissionsAsync(),

  onReceive(handler) {
    function open(response) {
      Notifications.clearLastNotificationResponse();
      handler({ ...subjectOf(response.notification), opened: true });
    }
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) => handler(subjectOf(notification))),
      Notifications.addNotificationResponseReceivedListener(open),
    ];
    // The tap that started the app came before anything listened.
    const launch = Notifications.getLastNotificationResponse();
    if (launch) open(launch);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  show: ({ title, body, subject }) =>
    Notifications.scheduleNotificationAsync({
      identifier: subject.id ?? `${subject.orgId}/${subject.kind}`,
      content: { title, body, data: subject, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL } : null,
    }),

  setBadge: (count) => Notifications.setBadgeCountAsync(count),

  clear: () =>
    Promise.all([Notifications.dismissAllNotificationsAsync(), Notifications.setBadgeCountAsync(0)]),

  openSettings: () => Linking.openSettings(),
};
