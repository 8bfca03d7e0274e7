import Bot from 'lucide-react-native/icons/bot';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCoverage, useImportXliff, useMachineDrafts } from '@/api/news';
import { useTranslatorEnabled } from '@/api/translator';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { usePickFile } from '@/components/files/usePickFile';
import { ProgressBar } from '@/components/progress/ProgressBar';
import { QueryView } from '@/components/query/QueryView';
import { SettingsGroup, SettingsRow } from '@/components/SettingsRow';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { AddLanguageSheet } from '@/components/translations/AddLanguageSheet';
import { reportDrafts } from '@/components/translations/reportDrafts';
import { languageName } from '@/i18n/format';
import { showToast } from '@/utils/toast';

const TONES = {
  original: 'muted',
  translated: 'success',
  machine: 'draft',
  outdated: 'warning',
  missing: 'danger',
};
const readersOf = (rows) => rows.reduce((sum, { readers }) => sum + readers, 0);

function Coverage({ languages, onTranslate }) {
  const { t } = useTranslation('news');
  const total = readersOf(languages);
  const covered = readersOf(languages.filter(({ state }) => state !== 'missing'));
  const summary = t('languages.covered', { covered, total });
  return (
    <>
      {total > 0 && (
        <View className="gap-2 pb-1">
          <Text variant="secondary">{summary}</Text>
          <ProgressBar
            value={covered}
            total={total}
            label={summary}
            tone={covered < total ? 'warning' : 'success'}
          />
        </View>
      )}
      <SettingsGroup>
        {languages.map(({ language, readers, state }) => (
          <SettingsRow
            key={language}
            label={languageName(language)}
            description={t('languages.readers', { count: readers })}
            trailing={<StatusPill label={t(`languages.${state}`)} tone={TONES[state]} />}
            onPress={state === 'original' ? undefined : () => onTranslate(language)}
          />
        ))}
      </SettingsGroup>
    </>
  );
}

function DraftMissingButton({ id }) {
  const { t } = useTranslation('news');
  const drafts = useMachineDrafts(id);
  return (
    <Button
      variant="secondary"
      icon={Bot}
      label={t('languages.draftMissing')}
      busy={drafts.isPending}
      onPress={() => drafts.mutate(undefined, { onSuccess: reportDrafts })}
    />
  );
}

/** Which of the audience's languages an article has, and the ways to add the others. */
export function CoveragePanel({ id, onTranslate }) {
  const { t } = useTranslation('news');
  const coverage = useCoverage(id);
  const [adding, setAdding] = useState(false);
  const importing = useImportXliff(id);
  const announce = ({ language }) =>
    showToast({ tone: 'success', message: t('languages.imported', { language: languageName(language) }) });
  const { documents } = usePickFile({
    onPicked: ([file]) => importing.mutate(file, { onSuccess: announce }),
  });
  const languages = coverage.data?.languages ?? [];
  const original = languages.find(({ state }) => state === 'original')?.language;
  const canDraft =
    useTranslatorEnabled() && languages.some(({ state }) => state === 'missing' || state === 'outdated');

  return (
    <View className="gap-2">
      <QueryView query={coverage} shimmerCount={1}>
        {() => <Coverage languages={languages} onTranslate={onTranslate} />}
      </QueryView>
      {canDraft && <DraftMissingButton id={id} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          size="small"
          className="grow"
          icon={Plus}
          label={t('translations:add')}
          onPress={() => setAdding(true)}
        />
        <Button
          variant="secondary"
          size="small"
          className="grow"
          icon={FileUp}
          label={t('languages.import')}
          busy={importing.isPending}
          onPress={documents.onPress}
        />
      </View>
      {importing.error && (
        <Banner
          tone="danger"
          message={importing.error.fields?.file ?? importing.error.message}
          onDismiss={importing.reset}
        />
      )}
      {adding && (
        <AddLanguageSheet original={original} onAdd={onTranslate} onClose={() => setAdding(false)} />
      )}
    </View>
  );
}
