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
  const managed = useMemberships().filter(({ role }) => isManager(role));
  const entries = useOutbox({ originalId: records?.[0]?.originalId ?? null });
  const named = (parts) =>
    managed.flatMap(({ orgId, orgName }) =>
      parts.filter((part) => part.orgId === orgId).map((part) => ({ ...part, orgName })),
    );
  const made = named(records ?? []);
  const unsent = named(entries).filter((entry) => !made.some(({ orgId }) => orgId === entry.orgId));
  return { isRead: Boolean(records), made, unsent };
}
