import { useEffect, useRef, useState } from 'react';
import { sayTyping } from '@/api/chat';
import { useSocketEvent } from '@/hooks/useSocketEvent';

const SAY_EVERY_MS = 3000;
const SHOWN_FOR_MS = 5000;

/** The people who are typing in a conversation now. */
export function useTypists({ id, others }) {
  const [userIds, setUserIds] = useState([]);
  const [timers] = useState(() => new Map());

  function note(userId, isTyping) {
    if (!isTyping && !timers.has(userId)) return;
    clearTimeout(timers.get(userId));
    if (isTyping)
      timers.set(
        userId,
        setTimeout(() => note(userId, false), SHOWN_FOR_MS),
      );
    else timers.delete(userId);
    setUserIds([...timers.keys()]);
  }

  useSocketEvent('typing', ({ conversationId, userId }) => conversationId === id && note(userId, true));
  useSocketEvent(
    'message:new',
    ({ conversationId, senderId }) => conversationId === id && note(senderId, false),
  );
  useEffect(() => () => timers.forEach((timer) => clearTimeout(timer)), [timers]);

  return others.map(({ person }) => person).filter(({ userId }) => userIds.includes(userId));
}

/** A function to call on each keystroke, which tells the others now and then. */
export function useSayTyping(conversationId) {
  const lastSaid = useRef(0);
  return () => {
    if (Date.now() - lastSaid.current < SAY_EVERY_MS) return;
    lastSaid.current = Date.now();
    sayTyping(conversationId);
  };
}
