import { useQuery } from '@tanstack/react-query';

import { storageOf } from '@/platform/storage';

import { queryKeyOf } from '../cache/keys';
import { queryClient } from '../cache/queryClient';
import { useScope } from '../scope';

// Which items are copies of each other is known to this device alone, so that no organization learns of another.
// A record is `{ originalId, kind, orgId, id }`; the original has one too.

const PREFIX = 'copy/';

const keyOf = (userId) => queryKeyOf(userId, null, { kind: 'copies' });

export async function recordCopy(userId, record) {
  await storageOf(userId).write(PREFIX + record.id, record);
  await queryClient.invalidateQueries({ queryKey: keyOf(userId) });
}

/** The records of the set that an item belongs to. Undefined while they are being read. */
export function useCopyRecords(id) {
  const { userId } = useScope();
  const { data: records } = useQuery({
    queryKey: keyOf(userId),
    queryFn: async () => (await storageOf(userId).readAll(PREFIX)).map(([, record]) => record),
    networkMode: 'always',
    meta: { persist: false },
  });
  const originalId = records?.find((record) => record.id === id)?.originalId;
  return records?.filter((record) => record.originalId === originalId);
}
