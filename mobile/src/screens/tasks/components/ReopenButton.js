import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TASK_LIMITS } from '#domain/tasks.js';

import { useReopen } from '@/api/tasks';
import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/Sheet';

/** Asks for a reason, then reopens a person's work or that of one of their locations. */
export function ReopenButton({ assignment: { taskId, userId }, location }) {
  const { t } = useTranslation('tasks');
  const [open, setOpen] = useState(false);
  const [reason, setReason] = useState('');
  const reopen = useReopen(taskId, userId);
  const label = location ? t('reopen.location', { name: location.name }) : t('reopen.action');
  const submit = () =>
    reopen.mutate({ reason, locationId: location?.id }, { onSuccess: () => setOpen(false) });
  return (
    <>
      <Button variant="secondary" size="large" icon={RotateCcw} label={label} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={label} subtitle={t('reopen.explanation')} onClose={() => setOpen(false)}>
        <TextField
          multiline
          label={t('reopen.reason')}
          value={reason}
          onChange={setReason}
          maxLength={TASK_LIMITS.reason}
          error={reopen.error?.fields?.reason}
        />
        <Button size="large" label={t('reopen.confirm')} busy={reopen.isPending} onPress={submit} />
      </Sheet>
    </>
  );
}
