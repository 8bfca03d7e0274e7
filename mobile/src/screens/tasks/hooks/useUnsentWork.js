import { laneOfTask } from '@/api/taskWork';
import { useOutbox } from '@/hooks/useOutbox';

const isRefused = (entry) => entry.status === 'refused';

/**
 * What this device holds of a task that the server's copy may not show yet. There is one of `answers` for each
 * "Mark done", and `completion` is the one on its way that finishes the task.
 */
export function useUnsentWork(taskId) {
  const entries = useOutbox({ lane: laneOfTask(taskId) });
  const answers = entries.filter((entry) => entry.completes);
  const onTheirWay = answers.filter((entry) => !isRefused(entry));
  const refused = entries.filter(isRefused);
  const latest = entries.at(-1);
  return {
    answers,
    onTheirWay,
    completion: onTheirWay.find((entry) => !entry.leavesOpen),
    refused,
    refusal: refused.at(-1)?.error,
    // The next location starts with nothing ticked.
    checkedIds: latest?.leavesOpen && !isRefused(latest) ? [] : latest?.checkedIds,
    hasLooseTicks: Boolean(latest) && !latest.completes,
  };
}
