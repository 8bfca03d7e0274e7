import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDraft } from '@/hooks/useDraft';
import { useOnline } from '@/hooks/useOnline';
import { showFieldErrors } from '@/i18n/validation';
import { changesBetween } from './articleValues';

const PAUSE_MS = 1500;

export const draftKeyOf = (id) => `article/${id ?? 'new'}`;

/**
 * Keeps each change on the device at once, and a draft also on the server once typing pauses.
 * Returns 'saved', 'saving', 'local' (on this device only) or 'untouched'.
 */
export function useAutosave(form, { base, save, conflict }) {
  const values = useWatch({ control: form.control });
  const online = useOnline();
  const local = useDraft(draftKeyOf(base.id));
  const [firstLocal] = useState(local);
  const [failedOn, setFailedOn] = useState(null);
  const changes = changesBetween(base.values, values);
  const isDirty = Object.keys(changes).length > 0;
  const isDue = isDirty && online && base.status === 'draft' && !conflict && values.title.trim() !== '';

  const keep = useEffectEvent(() => {
    local.save(isDirty ? { clientId: base.clientId, version: base.version, changes } : null);
    if (local !== firstLocal) firstLocal.clear();
  });
  useEffect(() => void keep(), [values, base]);

  const saveNow = useEffectEvent(async () => {
    if (!isDue) return false;
    try {
      return Boolean(await save());
    } catch (error) {
      showFieldErrors(form, error);
      setFailedOn(values);
      return false;
    }
  });
  useEffect(() => {
    const timer = setTimeout(saveNow, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [values, isDue]);

  const leave = useEffectEvent(async () => (await saveNow()) && local.clear());
  useEffect(() => () => void leave(), []);

  if (!isDirty) return base.id && base.status === 'draft' ? 'saved' : 'untouched';
  return isDue && failedOn !== values ? 'saving' : 'local';
}
