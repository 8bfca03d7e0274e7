import Paperclip from 'lucide-react-native/icons/paperclip';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '#domain/limits.js';
import { CHAT_LIMITS } from '#domain/schemas/chat.js';
import { ActionMenu } from '@/components/ActionMenu';
import { ChipCloud } from '@/components/ChipCloud';
import { TextField } from '@/components/fields/TextField';
import { usePickFile } from '@/components/files/usePickFile';
import { IconButton } from '@/components/IconButton';
import { hasKeyboard } from '@/platform/keyboard';
import { sendOnEnter } from '@/platform/sendOnEnter';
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
      <View className="-ms-2 flex-row items-end gap-1.5">
        <View className="pb-1">
          <ActionMenu
            icon={Paperclip}
            label={t('attach')}
            title={t('attach')}
            actions={room ? [camera, photos, documents] : []}
          />
        </View>
        <TextField
          multiline
          autoFocus={hasKeyboard()}
          hideLabel
          label={t('message')}
          placeholder={t('write')}
          textAlignVertical="center"
          className="flex-1"
          inputClassName="max-h-32 web:[field-sizing:content]"
          value={text}
          error={isTooLong && t('validation:maxLength', { max: CHAT_LIMITS.text })}
          onChange={(typed) => {
            setText(typed);
            if (typed) sayTyping();
          }}
          {...sendOnEnter(() => canSend && send())}
        />
        <IconButton
          primary
          directional
          icon={SendHorizontal}
          label={t('common:send')}
          disabled={!canSend}
          onPress={send}
          className="mb-1"
        />
      </View>
    </>
  );
}
