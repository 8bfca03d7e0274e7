import { useEffect, useEffectEvent } from 'react';

import { socketEvent } from '@/api/socket';

/** Calls `handler` with each such event from the server. `connect` fires after every (re)connection. */
export function useSocketEvent(name, handler) {
  const handle = useEffectEvent(handler);
  useEffect(() => socketEvent.subscribe((event, payload) => event === name && handle(payload)), [name]);
}
