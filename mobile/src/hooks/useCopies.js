import { isManager } from '#domain/roles.js';

import { useCopyRecords } from '@/api/copies/records';

import { useOutbox } from './useOutbox';
import { useMemberships } from './useSession';

/**
 * The set that an item was sent in, as far as this person still manages there: the copies that are `made`, each
 * with its `orgName`, and the outbox entries of those that are `unsent`.
 */
export function useCopies(id) {
  const records = useCopyRecords(id);
  const memberships = useMemberships();
  const entries = useOutbox({ originalId: records?.[0]?.originalId ?? null });
  const named = (parts) =>
    parts.flatMap((part) => {
      const membership = memberships.find(({ orgId, role }) => orgId === part.orgId && isManager(role));
      return membership ? [{ ...part, orgName: membership.orgName }] : [];
    });
  const made = named(records ?? []);
  const unsent = named(entries).filter((entry) => !made.some(({ orgId }) => orgId === entry.orgId));
  return { isRead: Boolean(records), made, unsent };
}
