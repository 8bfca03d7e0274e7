import { useRef, useState } from 'react';
import { missingTicks } from '#domain/tasks.js';

import { discardEntry } from '@/api/outbox';
import { locationIdOf, queueAnswer, queueTicks } from '@/api/taskWork';
import { useFormFill } from '@/hooks/useFormFill';
import { haptics } from '@/platform/haptics';
import { toggled } from '@/utils/toggled';

import { useUnsentWork } from './useUnsentWork';

const isToDo = ({ state } = {}) => state === 'open' || state === 'overdue';

/** The locations to answer for: the outstanding ones, or for extra evidence those that colleagues have settled. */
function choicesAmong(locations, onTheirWay) {
  const unsent = locations.filter(({ id }) => !onTheirWay.some((entry) => locationIdOf(entry) === id));
  const outstanding = unsent.filter(isToDo);
  if (outstanding.length) return outstanding;
  return onTheirWay.length || locations.some(({ answered }) => answered) ? [] : locations;
}

/**
 * Ticking, filling in and completing a task. `goTo` brings a part into view: a checklist item by its id,
 * 'location', or the 'top'.
 */
export function useTaskWork(task, goTo) {
  const { checklist, locations } = task;
  const assignment = task.assignment ?? {};
  const unsent = useUnsentWork(task.id);
  const [ticked, setTicked] = useState();
  const [chosenId, setChosenId] = useState();
  const [attempted, setAttempted] = useState(false);
  // Someone who is filling in the form goes on, even if a colleague finishes first.
  const [addsEvidence, setAddsEvidence] = useState(isToDo(assignment));
  const submitting = useRef(false);

  const choices = choicesAmong(locations, unsent.onTheirWay);
  // A colleague may have taken the last of the locations that an answer had left open.
  const completion = unsent.completion ?? (choices.length ? undefined : unsent.onTheirWay.at(-1));
  const running = task.status === 'sent' && !completion;
  const mayAddEvidence = running && Boolean(task.form) && assignment.state === 'done' && choices.length > 0;
  const canWork = (running && isToDo(assignment)) || (mayAddEvidence && addsEvidence);
  const fill = useFormFill({
    form: assignment.counted ? task.form : null,
    taskId: task.id,
    refused: canWork ? unsent.refused.findLast((entry) => entry.completes) : undefined,
  });
  const checkedIds = ticked ?? unsent.checkedIds ?? assignment.checkedIds ?? [];
  const missingIds = assignment.counted ? missingTicks(checklist, checkedIds) : [];
  const location = choices.length === 1 ? choices[0] : choices.find(({ id }) => id === chosenId);
  const needsLocation = choices.length > 0 && !location;

  function toggle(id) {
    const next = toggled(checkedIds, id);
    haptics.tick();
    setTicked(next);
    queueTicks(task, next);
  }

  function startAfresh() {
    setTicked(undefined);
    setAttempted(false);
    return fill.clear();
  }

  async function discardRefused() {
    await Promise.all(unsent.refused.map(({ id }) => discardEntry(id)));
    await startAfresh();
  }

  async function submit() {
    setAttempted(true);
    const formSteps = await fill.submitSteps();
    // The form has marked its own problems and gone to the first, but these stand above it.
    if (needsLocation || missingIds.length) {
      haptics.error();
      return goTo(needsLocation ? 'location' : missingIds[0]);
    }
    if (!formSteps) return;
    const leavesOpen = choices.some((other) => other !== location && isToDo(other));
    await queueAnswer(task, { checkedIds, location, leavesOpen, formSteps });
    haptics.success();
    await startAfresh();
    if (leavesOpen) goTo('top');
  }

  async function markDone() {
    if (submitting.current) return;
    submitting.current = true;
    await submit().finally(() => (submitting.current = false));
  }

  return {
    ...{ fill, checkedIds, choices, location, canWork, mayAddEvidence, toggle, markDone, discardRefused },
    unsent: { ...unsent, completion },
    missingIds: attempted ? missingIds : [],
    locationMissing: attempted && needsLocation,
    chooseLocation: setChosenId,
    addEvidence: () => setAddsEvidence(true),
  };
}
