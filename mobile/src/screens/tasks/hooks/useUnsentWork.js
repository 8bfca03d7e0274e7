import { laneOfTask } from '@/api/taskWork';
import { useOutbox } from '@/hooks/useOutbox';

/** What this device holds of a task that the server's copy may not show yet. */
export function useUnsentWork(taskId) {
  const entries = useOutbox({ lane: laneOfTask(taskId) });
  const completion = entries.findLast((entry) => entry.completes);
  const refused = completion?.status === 'refused';
  return {
    checkedIds: entries.at(-1)?.checkedIds,
    completion: refused ? undefined : completion,
    refusal: refused ? completion.error : undefined,
  };
}
