import { useEffect, useState } from 'react';

import { useArticles } from '@/api/news';
import { usePrefetchedTasks, useTasks } from '@/api/tasks';
import { useUnread } from '@/hooks/useSession';
import { usePrefetchedArticles } from '@/screens/news/hooks/usePrefetchedArticles';

// The first screen has the connection to itself.
const HEAD_START_MS = 2000;

function TaskCopies({ state }) {
  usePrefetchedTasks(useTasks({ state }).items);
  return null;
}

function ArticleCopies() {
  // An error that the News tab is showing must not give way under the reader's finger.
  usePrefetchedArticles(useArticles({}, { retryOnMount: false }).items);
  return null;
}

/** Keeps what is to be done or read on the device, whichever tab is open, for the stockroom where there is no signal. */
export default function OfflineCopies() {
  const hasWork = useUnread('tasks') > 0;
  const hasNews = useUnread('news') > 0;
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isDue) return null;
  return (
    <>
      {hasWork && ['open', 'overdue'].map((state) => <TaskCopies key={state} state={state} />)}
      {hasNews && <ArticleCopies />}
    </>
  );
}
