import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CHAT_LIMITS } from '#domain/schemas/chat.js';
import { useDeleteMessage, useEditMessage } from '@/api/chat';
import { discardEntry } from '@/api/outbox';
import { ActionSheet } from '@/components/ActionMenu';
import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/Sheet';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import { confirm } from '@/utils/confirm';

function EditSheet({ message, onClose }) {
  const { t } = useTranslation('chat');
  const edit = useEditMessage();
  const [text, setText] = useState(message.text);

  async function leave() {
    if (text === message.text || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet visible title={t('editMessage')} onClose={leave}>
      <TextField
        multiline
        autoFocus
        hideLabel
        label={t('messageText')}
        value={text}
        onChange={setText}
        maxLength={CHAT_LIMITS.text}
        inputClassName="h-32"
      />
      <Button
        size="large"
        label={t('common:save')}
        busy={edit.isPending}
        disabled={!text.trim() && !message.attachments.length}
        onPress={() => edit.mutate({ ...message, text }, { onSuccess: onClose })}
      />
    </Sheet>
  );
}

/** Edit and delete for the chosen `row`. One that has not left the device is simply taken back. */
export function MessageActions({ row, onClose }) {
  const { t } = useTranslation('chat');
  const remove = useDeleteMessage();
  const [edited, setEdited] = useState(null);

  async function askToDelete({ message, entry }) {
    const question = { title: t('deleteQuestion'), message: t(entry ? 'deleteUnsent' : 'deleteForAll') };
    if (!(await confirm({ ...question, confirmLabel: t('common:delete'), destructive: true }))) return;
    if (entry) discardEntry(entry.id);
    else remove.mutate(message);
  }

  const actions = [
    !row?.entry && { label: t('common:edit'), icon: Pencil, onPress: () => setEdited(row.message) },
    { label: t('common:delete'), icon: Trash, destructive: true, onPress: () => askToDelete(row) },
  ];
  return (
    <>
      <ActionSheet visible={Boolean(row)} title={t('yourMessage')} actions={actions} onClose={onClose} />
      {edited && <EditSheet message={edited} onClose={() => setEdited(null)} />}
    </>
  );
}
