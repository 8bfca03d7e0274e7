import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CHAT_LIMITS } from '#domain/schemas/chat.js';
import { useDeleteMessage, useEditMessage } from '@/api/chat';
import { discardEntry } from '@/api/outbox';
import { ActionSheet } from '@/components/ActionMenu';
import { EditTextSheet } from '@/components/EditTextSheet';
import { confirm } from '@/utils/confirm';

function EditSheet({ message, onClose }) {
  const { t } = useTranslation('chat');
  const edit = useEditMessage();
  return (
    <EditTextSheet
      title={t('editMessage')}
      label={t('messageText')}
      text={message.text}
      maxLength={CHAT_LIMITS.text}
      mayBeEmpty={message.attachments.length > 0}
      busy={edit.isPending}
      onSave={(text) => edit.mutate({ ...message, text }, { onSuccess: onClose })}
      onClose={onClose}
    />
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
