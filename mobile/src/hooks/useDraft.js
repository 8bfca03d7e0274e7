import { useMemo } from 'react';

import { readDraft, writeDraft } from '@/api/drafts';
import { useScope } from '@/api/scope';

/**
 * What this person was typing for an item (`form/<id>`) in this organization.
 * `initial` is what was there when the screen opened. Call `save` on each change and `clear` once it is sent.
 */
export function useDraft(item) {
  const { userId, orgId } = useScope();
  return useMemo(
    () => ({
      initial: readDraft(orgId, item),
      save: (value) => writeDraft({ userId, orgId }, item, value),
      clear: () => writeDraft({ userId, orgId }, item, null),
    }),
    [userId, orgId, item],
  );
}
