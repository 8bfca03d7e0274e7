import { dropCopies, reviewCopy } from '@/api/documentCopies';
import { cacheDropped } from '@/api/memberships';
import { useUser } from '@/hooks/useSession';
import { useSocketEvent } from '@/hooks/useSocketEvent';

cacheDropped.subscribe(dropCopies);

/** Takes opened documents off the device when access to them ends. */
export default function DocumentCleanup() {
  const userId = useUser().id;
  useSocketEvent('changed', (change) => change.kind === 'document' && reviewCopy(userId, change));
  return null;
}
