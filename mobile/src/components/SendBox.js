import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sendOnEnter } from '@/platform/sendOnEnter';
import { TextField } from './fields/TextField';
import { IconButton } from './IconButton';

/** A growing text field with its Send button, after `leading`. Other props go to the field. */
export function SendBox({ leading, canSend, onSend, ...field }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-end gap-2">
      {leading && <View className="-me-1 -ms-2 pb-1">{leading}</View>}
      <TextField
        multiline
        hideLabel
        textAlignVertical="center"
        className="flex-1"
        inputClassName="max-h-32 web:[field-sizing:content]"
        {...sendOnEnter(() => canSend && onSend())}
        {...field}
      />
      <IconButton
        primary
        directional
        icon={SendHorizontal}
        label={t('send')}
        disabled={!canSend}
        onPress={onSend}
        className="mb-1"
      />
    </View>
  );
}
