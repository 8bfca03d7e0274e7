import { createEmitter } from '@/utils/emitter';

import { newId } from '../ids';

/** A PushChannel that needs no device: its token is made up, and `fire` plays a notification's arrival or tap. */
export function createLocalPushChannel(platform) {
  const token = `local-${newId()}`;
  const received = createEmitter();
  const channel = {
    platform,
    permission: 'granted',
    shown: [],
    badge: 0,
    fire: received.emit,

    permissionState: async () => channel.permission,
    register: async () => ((await channel.permissionState()) === 'granted' ? token : null),
    askPermission: async () => {},
    onReceive: received.subscribe,
    show: async (notification) => void channel.shown.push(notification),
    setBadge: async (count) => void (channel.badge = count),
    clear: async () => void Object.assign(channel, { shown: [], badge: 0 }),
  };
  return channel;
}
