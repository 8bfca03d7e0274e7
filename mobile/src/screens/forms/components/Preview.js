import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { wordForm } from '#domain/forms/wording.js';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FilterChips } from '@/components/FilterChips';
import { FormFields } from '@/components/forms/FormFields';
import { Text } from '@/components/Text';
import { useAnswers } from '@/hooks/useAnswers';
import { languageName } from '@/i18n/format';
import { showToast } from '@/utils/toast';
import { toForm } from './builderValues';

/** A form that is half built still draws: what could not be saved yet is left out. */
const asFarAsBuilt = ({ label, options, min, max, ...field }, untitled) => ({
  ...field,
  label: label.trim() || untitled,
  options: options && [...new Set(options.map((option) => option.trim()).filter(Boolean))],
  min: Number.isFinite(min) ? min : undefined,
  max: Number.isFinite(max) ? max : undefined,
});

const leaveInMemory = async (file) => file;

/** The builder's form in the renderer that members use. */
export function Preview({ form: { getValues }, scrollRef }) {
  const { t } = useTranslation('forms');
  const [written] = useState(() => toForm(getValues()));
  const [language, setLanguage] = useState(written.language);
  const form = useMemo(
    () =>
      wordForm(
        { ...written, fields: written.fields.map((field) => asFarAsBuilt(field, t('builder.untitled'))) },
        language,
      ),
    [written, language, t],
  );
  const answers = useAnswers(form);
  const languages = [written.language, ...Object.keys(written.translations)];
  const check = async () =>
    (await answers.check()) && showToast({ message: t('preview.valid'), tone: 'success' });
  return (
    <>
      <Banner message={t('preview.notice')} />
      {languages.length > 1 && (
        <FilterChips
          label={t('builder.tabs.translations')}
          options={languages.map((value) => ({ value, label: languageName(value) }))}
          value={language}
          onChange={setLanguage}
        />
      )}
      {form.title ? (
        <Text variant="heading" language={language} alignStart>
          {form.title}
        </Text>
      ) : null}
      {form.description ? (
        <Text language={language} alignStart>
          {form.description}
        </Text>
      ) : null}
      <FormFields fill={{ ...answers, keepFile: leaveInMemory }} scrollRef={scrollRef} />
      {form.fields.length > 0 && <Button variant="secondary" label={t('preview.check')} onPress={check} />}
    </>
  );
}
