import i18next from 'i18next';

import { pushChannel } from '@/platform/push/channel';
import { isInView } from '@/platform/push/inView';
import { currentSession } from '@/redux/store';

import { refreshSoon } from '../cache/refresh';
import { openItem, openScreen } from '../openItem';
import { showsOwnNotices } from './device';
import { wantsNotice } from './preferences';

// A subject is `{ orgId, kind, id }`. One from the background refresh has no id, and leads to its tab.
const TAB_OF_KIND = { article: 'News', task: 'Tasks', conversation: 'Chat' };

const membershipIn = (orgId) =>
  currentSession().memberships?.find((membership) => membership.orgId === orgId);

/** Shows a notification that names the organization and the kind of item, as a push from the server would. */
export async function showNotice(subject) {
  if (isInView(subject) || !(await showsOwnNotices()) || !(await wantsNotice(subject))) return;
  const title = membershipIn(subject.orgId)?.orgName;
  if (title) await pushChannel.show({ title, body: i18next.t(`notifications:new.${subject.kind}`), subject });
}

export function receiveNotice({ opened, ...subject }) {
  // On a shared phone it may have been meant for the person before.
  if (!membershipIn(subject.orgId)) return;
  refreshSoon(subject);
  if (!opened) return;
  if (subject.id) openItem(subject);
  else openScreen(subject.orgId, TAB_OF_KIND[subject.kind]);
}
