import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#domain/limits.js';
import { CHAT_LIMITS } from '#domain/schemas/chat.js';
import { ActionMenu } from '@/components/ActionMenu';
import { ChipCloud } from '@/components/ChipCloud';
import { usePickFile } from '@/components/files/usePickFile';
import { SendBox } from '@/components/SendBox';
import { hasKeyboard } from '@/platform/keyboard';
import { useMessageDraft } from '../hooks/useMessageDraft';
import { useSayTyping } from '../hooks/useTyping';

export function MessageComposer({ conversationId }) {
  const { t } = useTranslation('chat');
  const { text, files, setText, addFiles, removeFile, send } = useMessageDraft(conversationId);
  const sayTyping = useSayTyping(conversationId);
  const room = LIMITS.attachments - files.length;
  const { camera, photos, documents } = usePickFile({ limit: room, onPicked: addFiles });
  const isTooLong = text.length > CHAT_LIMITS.text;
  const canSend = !isTooLong && Boolean(text.trim() || files.length);

  const chips = files.map((file) => ({
    id: file.keptKey,
    label: file.name,
    icon: Paperclip,
    onRemove: () => removeFile(file),
  }));
  return (
    <>
      {chips.length > 0 && <ChipCloud oneLine chips={chips} />}
      <SendBox
        autoFocus={hasKeyboard()}
        leading={
          <ActionMenu
            icon={Paperclip}
            label={t('attach')}
            title={t('attach')}
            actions={room ? [camera, photos, documents] : []}
          />
        }
        label={t('message')}
        placeholder={t('write')}
        value={text}
        error={isTooLong && t('validation:maxLength', { max: CHAT_LIMITS.text })}
        onChange={(typed) => {
          setText(typed);
          if (typed) sayTyping();
        }}
        canSend={canSend}
        onSend={send}
      />
    </>
  );
}
