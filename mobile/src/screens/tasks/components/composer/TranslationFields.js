import { hashKey } from '@tanstack/react-query';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { LanguageField } from '@/components/fields/LanguageField';
import { LanguageChips } from '@/components/translations/LanguageChips';
import { MachineDraftButton } from '@/components/translations/MachineDraftButton';
import { useMissingLanguages } from '@/components/translations/useMissingLanguages';
import { formatList, languageName } from '@/i18n/format';

import { FoldedFields } from './FoldedFields';
import { needsDraft, textsOf, withDrafts } from './taskTranslations';
import { TranslationEditor } from './TranslationEditor';

const WATCHED = ['language', 'audience', 'title', 'description', 'checklist'];

const sourceOf = (original) => JSON.stringify(textsOf(original));

function Translations({ form, original, translations, errors, tags, missing, onChange }) {
  const { t } = useTranslation('translations');
  const [chosen, setChosen] = useState();
  const tag = tags.includes(chosen) ? chosen : (tags.find((one) => errors?.[one]) ?? tags[0]);
  const { [tag]: wording, ...others } = translations;

  // What a person has written or corrected is no longer the machine's.
  const change = (parts) => onChange({ ...translations, [tag]: { ...wording, machine: false, ...parts } });

  function add(added) {
    onChange({ ...translations, [added]: translations[added] ?? { title: '' } });
    setChosen(added);
  }

  function takeDrafts(drafts) {
    // They arrive long after the render in which they were asked for.
    const latest = form.getValues('translations');
    const drafted = Object.keys(drafts).map((one) => [one, withDrafts(original, latest[one], drafts[one])]);
    onChange({ ...latest, ...Object.fromEntries(drafted) });
  }

  return (
    <>
      <LanguageField control={form.control} name="language" label={t('original')} />
      <LanguageChips
        {...{ tags, missing, original: original.language, chosen: tag }}
        markOf={(one) => (errors?.[one] ? 'problem' : translations[one].machine && 'machine')}
        onChoose={setChosen}
        onAdd={add}
      />
      <MachineDraftButton
        language={original.language}
        targets={[
          ...tags.filter((one) => needsDraft(original, translations[one])),
          ...missing.map(({ language }) => language),
        ]}
        texts={textsOf(original)}
        onDrafted={takeDrafts}
      />
      {tag && (
        <>
          <TranslationEditor
            key={tag}
            {...{ tag, original }}
            value={wording}
            errors={errors?.[tag]}
            onChange={change}
          />
          <Button
            variant="danger"
            label={t('common:removeNamed', { name: languageName(tag) })}
            onPress={() => onChange(others)}
          />
        </>
      )}
    </>
  );
}

export function TranslationFields({ form }) {
  const { t } = useTranslation('translations');
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'translations' });
  const [language, audience, title, description, checklist] = useWatch({ control, name: WATCHED });
  const original = { language, title, description, checklist };
  const tags = Object.keys(field.value).filter((tag) => tag !== language);
  const missing = useMissingLanguages(audience, [language, ...tags]);

  // The original as it stood when a translation was last touched.
  const source = sourceOf(original);
  const [translated, setTranslated] = useState(() => {
    // These fields are drawn late, so the original may have been changed before they appear.
    const saved = form.formState.defaultValues;
    const isUntouched = hashKey(saved.translations) === hashKey(field.value);
    return { source: isUntouched ? sourceOf(saved) : source, into: field.value };
  });
  if (translated.into !== field.value) setTranslated({ source, into: field.value });

  const summary = missing.length
    ? t('missing', { languages: missing.map((one) => languageName(one.language)) })
    : formatList([language, ...tags].map(languageName));
  return (
    <>
      {tags.length > 0 && translated.source !== source && <Banner tone="warning" message={t('outdated')} />}
      <FoldedFields
        control={control}
        names={['translations']}
        icon={Languages}
        title={t('title')}
        summary={summary}
      >
        <Translations
          {...{ form, original, tags, missing }}
          translations={field.value}
          errors={fieldState.error}
          onChange={field.onChange}
        />
      </FoldedFields>
    </>
  );
}
