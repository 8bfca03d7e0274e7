import { pushChannel } from '@/platform/push/channel';
import { storageOf } from '@/platform/storage';
import { currentUserId } from '@/redux/store';
import { createSignal } from '@/utils/signal';

import { apiFor } from '../client';

const VIA_GATEWAY = 'notifications/viaGateway';
const BANNER_SHOWN = 'notifications/bannerShown';

/** granted, denied, undetermined or unavailable; null until it has been read. */
export const pushPermission = createSignal(null);

export const settingsBannerIsUp = createSignal(false);

async function readPermission() {
  const storage = storageOf(currentUserId());
  const permission = await pushChannel.permissionState();
  pushPermission.set(permission);
  if (permission !== 'denied') return settingsBannerIsUp.set(false);
  if (await storage.read(BANNER_SHOWN)) return;
  await storage.write(BANNER_SHOWN, true);
  settingsBannerIsUp.set(true);
}

/** Gives the server this device's push token. It is safe to repeat, as a token or the permission can change. */
export async function registerDevice() {
  const userId = currentUserId();
  const pushToken = await pushChannel.register();
  if (userId !== currentUserId()) return;
  await readPermission();
  if (!pushToken) return;
  const { viaGateway } = await apiFor(null).post('/me/devices', {
    pushToken,
    platform: pushChannel.platform,
  });
  if (userId === currentUserId()) await storageOf(userId).write(VIA_GATEWAY, viaGateway);
}

export async function askPushPermission() {
  await pushChannel.askPermission();
  await registerDevice();
}

/** Whether it falls to the app to show notifications: it may, and the server does not push to this device. */
export const showsOwnNotices = async () =>
  (await pushChannel.permissionState()) === 'granted' &&
  !(await storageOf(currentUserId()).read(VIA_GATEWAY));
