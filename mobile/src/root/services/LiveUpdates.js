import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { refreshEverything, refreshSoon } from '@/api/cache/refresh';
import { membershipRefused } from '@/api/client';
import { dropHiddenData, membershipsQuery } from '@/api/memberships';
import { sendWaitingNow } from '@/api/outbox/runner';
import { connectSocket } from '@/api/socket';
import { useMembership, useMemberships, useUser } from '@/hooks/useSession';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { recheckReachability } from '@/platform/network';

/** Keeps the socket open, and the cache and the unread counts in step with what it says. */
export default function LiveUpdates() {
  const userId = useUser().id;
  const [anyMembership] = useMemberships();
  // Changes in all of a person's organizations arrive on one socket, so the picker's counts are live too.
  const orgId = (useMembership() ?? anyMembership)?.orgId;

  useQuery(membershipsQuery(userId));
  useEffect(sendWaitingNow, []);
  useEffect(() => (orgId ? connectSocket(userId, orgId) : undefined), [userId, orgId]);
  useEffect(() => membershipRefused.subscribe(() => refreshSoon({ kind: 'membership' })), []);

  useSocketEvent('changed', refreshSoon);
  useSocketEvent('inbox:new', refreshSoon);
  useSocketEvent('access:changed', (change) => {
    dropHiddenData(change.orgId);
    refreshEverything();
  });
  useSocketEvent('connect', () => {
    recheckReachability();
    refreshEverything();
    sendWaitingNow();
  });

  return null;
}
