import { useEffect, useEffectEvent, useState } from 'react';
import { isBlank } from '#domain/forms/answers.js';

import { readDraft } from '@/api/drafts';
import { keepFile } from '@/api/files';
import { dropUnusedFiles, keptFilesIn, responseStepOf } from '@/api/formFiles';
import { discardEntry } from '@/api/outbox';
import { useScope } from '@/api/scope';

import { inputNameOf, useAnswers } from './useAnswers';
import { useDraft } from './useDraft';

const NO_FORM = { fields: [] };

const draftNameOf = (formId, taskId) => ['form', formId, taskId].filter(Boolean).join('/');

/**
 * Filling in a form, alone or for a task. What is entered is saved as a draft while typing. To send it, queue
 * `await submitSteps()` (null if something is missing) and then call `clear()`. From then on the outbox holds the
 * answers. Those of the `refused` entry come back into the fields, unless something else is being typed there.
 */
export function useFormFill({ form, taskId, refused }) {
  const { orgId } = useScope();
  const draftName = draftNameOf(form?.id, taskId);
  const slot = { orgId, draftName };
  const draft = useDraft(draftName);
  const { check, ...answers } = useAnswers(form ?? NO_FORM, draft.initial?.values);
  const { inputs } = answers;
  const [round, setRound] = useState(0);

  function saveDraft() {
    const before = readDraft(orgId, draftName);
    const values = Object.fromEntries(
      Object.entries(inputs.getValues()).filter(([, value]) => !isBlank(value)),
    );
    const correctsId = before ? before.correctsId : refused?.id;
    draft.save(Object.keys(values).length ? { values, correctsId } : null);
    dropUnusedFiles(slot, keptFilesIn(before?.values));
  }

  const onInput = useEffectEvent(({ type }) => type === 'change' && saveDraft());
  useEffect(() => inputs.subscribe({ formState: { values: true }, callback: onInput }), [inputs]);

  const showSaved = useEffectEvent(() => {
    const typed = readDraft(orgId, draftName);
    // Every input is named, because a reset leaves out what it is not told of.
    const blank = Object.fromEntries(Object.keys(inputs.getValues()).map((name) => [name, null]));
    inputs.reset({ ...blank, ...(typed ?? responseStepOf(refused))?.values });
    for (const field of typed ? [] : answers.form.fields) {
      const message = refused?.error.fields?.[field.id];
      if (message) inputs.setError(inputNameOf(field), { type: 'server', message });
    }
  });
  useEffect(() => showSaved(), [draftName, refused?.id, round]);

  async function submitSteps() {
    if (!form) return [];
    const given = await check();
    if (!given) return null;
    saveDraft();
    const body = { formVersion: form.version, answers: given, taskId, filledAt: new Date().toISOString() };
    return [
      ...keptFilesIn(given).map((file) => ({ type: 'upload', file, borrowed: true })),
      { type: 'response', formId: form.id, body, values: readDraft(orgId, draftName)?.values, ...slot },
    ];
  }

  /** Empties the fields, once the outbox holds what was in them or the person has given it up. */
  async function clear() {
    const typed = readDraft(orgId, draftName);
    draft.clear();
    if (typed?.correctsId) await discardEntry(typed.correctsId);
    setRound(round + 1);
    await dropUnusedFiles(slot, keptFilesIn(typed?.values));
  }

  return { ...answers, keepFile, hasDraft: Boolean(readDraft(orgId, draftName)), submitSteps, clear };
}
