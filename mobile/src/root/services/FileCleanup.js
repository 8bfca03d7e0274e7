import { cacheDropped } from '@/api/memberships';
import { signingOut } from '@/api/session';
import { dropAllKept } from '@/platform/files/kept';
import { forgetDownloads } from '@/platform/files/transfer';
import { currentUserId } from '@/redux/store';

// Phones are shared: neither what someone opened nor what they photographed stays for the next person.
cacheDropped.subscribe(forgetDownloads);
signingOut.subscribe(() => dropAllKept(currentUserId()));

export default function FileCleanup() {
  return null;
}
