import { useEffect, useState } from 'react';

import { usePrefetchedTasks, useTasks } from '@/api/tasks';
import { useUnread } from '@/hooks/useSession';

// The first screen has the connection to itself.
const HEAD_START_MS = 2000;

function Copies({ state }) {
  usePrefetchedTasks(useTasks({ state }).items);
  return null;
}

/** Keeps what is to be done on the device, whichever tab is open, for the stockroom where there is no signal. */
export default function TaskCopies() {
  const hasWork = useUnread('tasks') > 0;
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDue && hasWork && ['open', 'overdue'].map((state) => <Copies key={state} state={state} />);
}
