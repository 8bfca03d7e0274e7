import Languages from 'lucide-react-native/icons/languages';
import { useMemo } from 'react';
import { languageOptionFor, languageOptions } from '@/i18n/languageOptions';
import { SelectField } from './SelectField';

/** Any BCP-47 language. */
export function LanguageField(props) {
  const options = useMemo(() => languageOptions(), []);
  return <SelectField icon={Languages} options={options} optionFor={languageOptionFor} {...props} />;
}
