import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { cacheDropped } from '@/api/memberships';
import { registerDevice, settingsBannerIsUp } from '@/api/notifications/device';
import { receiveNotice, showNotice } from '@/api/notifications/notices';
import { noteUnread } from '@/api/notifications/unread';
import { useOnline } from '@/hooks/useOnline';
import { useMemberships, useUser } from '@/hooks/useSession';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { reportError } from '@/platform/crashReports';
import { scheduleBackgroundRefresh } from '@/platform/push/backgroundRefresh';
import { pushChannel } from '@/platform/push/channel';

// Phones are shared: the next person must not find the last one's notifications.
cacheDropped.subscribe(({ orgId }) => !orgId && pushChannel.clear());

// A request that failed has been reported already, and the badges tell the same news.
const quietly = (work) => void work.catch((error) => error.name !== 'ApiError' && reportError(error));

/** Registers the device, turns the socket's news into notifications, and follows taps on them. */
export default function Notifications() {
  const userId = useUser().id;
  const memberships = useMemberships();
  const online = useOnline();
  const isMember = memberships.length > 0;

  useEffect(() => {
    if (!isMember) return undefined;
    quietly(scheduleBackgroundRefresh());
    const stopReceiving = pushChannel.onReceive(receiveNotice);
    return () => {
      stopReceiving();
      settingsBannerIsUp.set(false);
    };
  }, [isMember]);

  useEffect(() => {
    if (!isMember) return undefined;
    quietly(registerDevice());
    // The permission may have been changed in the system's settings.
    return focusManager.subscribe((isInFront) => isInFront && quietly(registerDevice()));
  }, [isMember, online]);

  useEffect(() => quietly(noteUnread(userId, memberships)), [userId, memberships]);

  useSocketEvent('inbox:new', (subject) => quietly(showNotice(subject)));
  useSocketEvent('message:new', ({ orgId, conversationId: id, senderId }) => {
    if (senderId !== userId) quietly(showNotice({ orgId, kind: 'conversation', id }));
  });

  return null;
}
