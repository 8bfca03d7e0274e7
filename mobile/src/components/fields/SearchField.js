import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#domain/limits.js';
import { IconButton } from '../IconButton';
import { PlainTextField } from './PlainTextField';

export function SearchField({ label, value, onChange, ...props }) {
  const { t } = useTranslation();
  const name = label ?? t('search');
  return (
    <PlainTextField
      hideLabel
      round
      icon={Search}
      label={name}
      placeholder={name}
      value={value}
      onChange={onChange}
      maxLength={LIMITS.search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value ? (
          <IconButton icon={X} tone="muted" label={t('clearSearch')} onPress={() => onChange('')} />
        ) : null
      }
      {...props}
    />
  );
}
