import { refreshEverything } from '@/api/cache/refresh';
import { storeMessage, storeReadMark } from '@/api/chat/live';
import { useSocketEvent } from '@/hooks/useSocketEvent';

/** Keeps cached conversations in step with the socket, also while none of them is open. */
export default function ChatUpdates() {
  useSocketEvent('message:new', storeMessage);
  useSocketEvent('message:changed', storeMessage);
  useSocketEvent('read', storeReadMark);
  useSocketEvent('resumed', refreshEverything);
  return null;
}
