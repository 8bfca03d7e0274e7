import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { InputBox } from './Field';

/** Looks like an input, shows what is chosen, and opens a sheet. */
export function SelectBox({ label, text, placeholder, inputRef, ...props }) {
  const { t } = useTranslation();
  const shown = text || placeholder || t('choose');
  return (
    <InputBox as={Touchable} ref={inputRef} label={`${label}: ${shown}`} aria-haspopup="dialog" {...props}>
      <Text tone={text ? 'ink' : 'muted'} numberOfLines={2} className="flex-1 py-2">
        {shown}
      </Text>
      <Icon icon={ChevronDown} size={18} />
    </InputBox>
  );
}
