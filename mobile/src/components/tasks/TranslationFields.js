import Languages from 'lucide-react-native/icons/languages';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useRef, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isEmptyAudience } from '#domain/audiences.js';
import { matchLanguage } from '#domain/languages.js';

import { useAudienceBreakdown } from '@/api/audiences';
import { formatList, formatNumber, languageName } from '@/i18n/format';
import { languageOptionFor, languageOptions } from '@/i18n/languageOptions';

import { Button } from '../Button';
import { Chip, ChipRow } from '../Chip';
import { LanguageField } from '../fields/LanguageField';
import { OptionSheet } from '../OptionSheet';
import { FoldedFields } from './FoldedFields';
import { TranslationEditor } from './TranslationEditor';

/** The recipients' languages that none of `tags` serves, each with its number of readers. */
function useMissingLanguages(audience, tags) {
  const { data } = useAudienceBreakdown(audience);
  const languages = isEmptyAudience(audience) ? [] : (data?.languages ?? []);
  return languages.filter(({ language }) => !matchLanguage(language, tags));
}

function Translations({ control, field, errors, tags, missing }) {
  const { t } = useTranslation('tasks');
  const [language, title, description, checklist] = useWatch({
    control,
    name: ['language', 'title', 'description', 'checklist'],
  });
  const [chosen, setChosen] = useState();
  const [picking, setPicking] = useState(false);
  const tag = tags.includes(chosen) ? chosen : (tags.find((one) => errors?.[one]) ?? tags[0]);

  // A machine draft arrives long after the render in which it was asked for.
  const latest = useRef();
  useEffect(() => {
    latest.current = field.value;
  });
  const change = (target, parts) =>
    field.onChange({ ...latest.current, [target]: { title: '', ...latest.current[target], ...parts } });

  function add(target) {
    if (target !== language) change(target, {});
    setChosen(target);
  }

  function remove() {
    const { [tag]: removed, ...others } = field.value;
    field.onChange(others);
  }

  return (
    <>
      <LanguageField control={control} name="language" label={t('translations.original')} />
      <ChipRow>
        {tags.map((one) => (
          <Chip
            key={one}
            aria-pressed={one === tag}
            label={languageName(one)}
            icon={errors?.[one] && TriangleAlert}
            tone={one === tag ? 'onAccent' : errors?.[one] ? 'danger' : 'accent'}
            onPress={() => setChosen(one)}
          />
        ))}
        {missing.map(({ language: one, count }) => (
          <Chip
            key={one}
            icon={Plus}
            tone="warning"
            label={`${languageName(one)} · ${formatNumber(count)}`}
            onPress={() => add(one)}
          />
        ))}
        <Chip icon={Plus} tone="muted" label={t('translations.add')} onPress={() => setPicking(true)} />
      </ChipRow>
      {tag && (
        <>
          <TranslationEditor
            key={tag}
            tag={tag}
            original={{ language, title, description, checklist }}
            value={field.value[tag]}
            errors={errors?.[tag]}
            onChange={(parts) => change(tag, parts)}
          />
          <Button
            variant="danger"
            label={t('common:removeNamed', { name: languageName(tag) })}
            onPress={remove}
          />
        </>
      )}
      {picking && (
        <OptionSheet
          title={t('translations.add')}
          options={languageOptions().filter(({ value }) => value !== language)}
          optionFor={languageOptionFor}
          onChange={add}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export function TranslationFields({ control }) {
  const { t } = useTranslation('tasks');
  const { field, fieldState } = useController({ control, name: 'translations' });
  const [language, audience] = useWatch({ control, name: ['language', 'audience'] });
  const tags = Object.keys(field.value).filter((tag) => tag !== language);
  const missing = useMissingLanguages(audience, [language, ...tags]);
  const summary = missing.length
    ? t('translations.missing', { languages: missing.map((one) => languageName(one.language)) })
    : formatList([language, ...tags].map(languageName));
  return (
    <FoldedFields
      control={control}
      names={['translations']}
      icon={Languages}
      title={t('translations.label')}
      summary={summary}
    >
      <Translations control={control} field={field} errors={fieldState.error} tags={tags} missing={missing} />
    </FoldedFields>
  );
}
