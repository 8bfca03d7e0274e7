import { useRef, useState } from 'react';
import { missingTicks } from '#domain/tasks.js';

import { queueCompletion, queueTicks } from '@/api/taskWork';
import { useFormFill } from '@/hooks/useFormFill';
import { haptics } from '@/platform/haptics';
import { toggled } from '@/utils/toggled';

import { useUnsentWork } from './useUnsentWork';

const isToDo = (assignment) => assignment?.state === 'open' || assignment?.state === 'overdue';

/** The locations to answer for: the outstanding ones, or for extra evidence those that colleagues have settled. */
function choicesAmong(locations) {
  const outstanding = locations.filter(({ state }) => state !== 'done');
  if (outstanding.length) return outstanding;
  return locations.some(({ answered }) => answered) ? [] : locations;
}

/** Ticking, filling in and completing a task. `onMissing` gets the id of a checklist item, or 'location'. */
export function useTaskWork(task, onMissing) {
  const { assignment, checklist } = task;
  const unsent = useUnsentWork(task.id);
  const fill = useFormFill({ form: assignment?.counted ? task.form : null, taskId: task.id });
  const [ticked, setTicked] = useState();
  const [chosenId, setChosenId] = useState();
  const [attempted, setAttempted] = useState(false);
  // Someone who is filling in the form goes on, even if a colleague finishes first.
  const [addsEvidence, setAddsEvidence] = useState(isToDo(assignment));
  const submitting = useRef(false);

  const running = task.status === 'sent' && !unsent.completion;
  const choices = choicesAmong(task.locations);
  const mayAddEvidence = running && Boolean(task.form) && assignment?.state === 'done' && choices.length > 0;
  const checkedIds = ticked ?? unsent.checkedIds ?? assignment?.checkedIds ?? [];
  const missingIds = assignment?.counted ? missingTicks(checklist, checkedIds) : [];
  const locationId = (choices.length === 1 ? choices[0] : choices.find(({ id }) => id === chosenId))?.id;
  const needsLocation = choices.length > 0 && !locationId;

  function toggle(id) {
    const next = toggled(checkedIds, id);
    haptics.tick();
    setTicked(next);
    queueTicks(task, next);
  }

  async function submit() {
    setAttempted(true);
    const formSteps = await fill.submitSteps();
    // The form has marked its own problems and gone to the first, but these stand above it.
    if (needsLocation || missingIds.length) {
      haptics.error();
      return onMissing(needsLocation ? 'location' : missingIds[0]);
    }
    if (!formSteps) return;
    await queueCompletion(task, { checkedIds, locationId, formSteps });
    await fill.queued();
    haptics.success();
    setTicked(undefined);
    setAttempted(false);
  }

  async function markDone() {
    if (submitting.current) return;
    submitting.current = true;
    await submit().finally(() => (submitting.current = false));
  }

  return {
    ...{ fill, unsent, checkedIds, choices, locationId, mayAddEvidence, toggle, markDone },
    canWork: (running && isToDo(assignment)) || (mayAddEvidence && addsEvidence),
    missingIds: attempted ? missingIds : [],
    locationMissing: attempted && needsLocation,
    chooseLocation: setChosenId,
    addEvidence: () => setAddsEvidence(true),
  };
}
