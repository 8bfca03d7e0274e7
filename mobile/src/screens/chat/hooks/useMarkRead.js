import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { queueReadMark } from '@/api/chat';
import { useUser } from '@/hooks/useSession';

const isAppInFront = () => focusManager.isFocused();

/** Marks what others wrote as read, for as long as the conversation is really in view. */
export function useMarkRead({ id, readSeq }, messages) {
  const userId = useUser().id;
  const isOnScreen = useIsFocused();
  const isInFront = useSyncExternalStore(focusManager.subscribe, isAppInFront);
  const newest = messages.find(({ senderId }) => senderId !== userId)?.seq ?? 0;
  const isDue = isOnScreen && isInFront && newest > readSeq;

  useEffect(() => {
    if (isDue) queueReadMark(id, newest).catch(() => {});
  }, [id, newest, isDue]);
}
