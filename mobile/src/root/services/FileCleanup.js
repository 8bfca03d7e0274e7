import { reviewCopiesSoon } from '@/api/fileCopies/holders';
import { dropCopies } from '@/api/fileCopies/store';
import { cacheDropped } from '@/api/memberships';
import { signingOut } from '@/api/session';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { dropAllKept } from '@/platform/files/kept';
import { forgetDownloads } from '@/platform/files/transfer';
import { currentUserId } from '@/redux/store';

// Phones are shared: neither what someone opened nor what they photographed stays for the next person.
cacheDropped.subscribe(dropCopies);
cacheDropped.subscribe(forgetDownloads);
signingOut.subscribe(() => dropAllKept(currentUserId()));

/** Takes files off the device when access to them ends. */
export default function FileCleanup() {
  useSocketEvent('changed', reviewCopiesSoon);
  return null;
}
