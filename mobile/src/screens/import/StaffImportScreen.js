import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { STAFF_LIST_ENCODINGS, STAFF_LIST_LIMITS } from '#domain/staffList.js';
import { useDownload } from '@/api/files';
import { useStaffImport } from '@/api/staffImport';
import { Banner } from '@/components/Banner';
import { SelectField } from '@/components/fields/SelectField';
import { usePickFile } from '@/components/files/usePickFile';
import { ProgressBar } from '@/components/progress/ProgressBar';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { SettingsGroup, SettingsRow } from '@/components/SettingsRow';
import { Text } from '@/components/Text';
import { useFinish } from '@/hooks/useDiscardGuard';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { showToast } from '@/utils/toast';
import { ImportPreview } from './components/ImportPreview';

const GROUP_KINDS = ['location', 'team', 'region'];

export default function StaffImportScreen() {
  const { t } = useTranslation('import');
  const finish = useFinish();
  const download = useDownload();
  const [dryRun, importing] = [useStaffImport(), useStaffImport()];
  const [choice, setChoice] = useState({ file: null, encoding: 'utf-8', newGroupKind: 'location' });
  const [progress, setProgress] = useState(null);
  useSocketEvent('import:progress', setProgress);

  function choose(change) {
    const next = { ...choice, ...change };
    setChoice(next);
    importing.reset();
    dryRun.mutate({ ...next, dryRun: true });
  }
  const { documents } = usePickFile({
    maxBytes: STAFF_LIST_LIMITS.bytes,
    onPicked: ([file]) => choose({ file, encoding: 'utf-8' }),
  });

  function apply() {
    setProgress({ done: 0, total: 1 });
    importing.mutate(choice, {
      onSuccess({ summary }) {
        showToast({
          tone: 'success',
          message: t('done', { invited: summary.invite, changed: summary.change }),
        });
        finish('Members');
      },
    });
  }

  const report = dryRun.data;
  const error = importing.error ?? dryRun.error;
  const isReady = report && !report.summary.problems && report.summary.invite + report.summary.change > 0;
  return (
    <ComposerScreen
      title={t('title')}
      notice={
        importing.isPending && (
          <ProgressBar label={t('submit')} value={progress.done} total={progress.total} />
        )
      }
      submit={
        isReady
          ? { label: t('submit'), busy: importing.isPending, onPress: apply }
          : { label: t('choose'), busy: dryRun.isPending, onPress: documents.onPress }
      }
    >
      {!choice.file && <Text tone="muted">{t('intro', { rows: STAFF_LIST_LIMITS.rows })}</Text>}
      <SettingsGroup>
        {choice.file && (
          <SettingsRow
            icon={FileSpreadsheet}
            label={choice.file.name}
            description={t('chooseOther')}
            disabled={importing.isPending}
            onPress={documents.onPress}
          />
        )}
        <SettingsRow
          chevron={false}
          icon={Download}
          label={t('template')}
          onPress={() => download.mutate({ path: '/members/import/template', name: `${t('title')}.csv` })}
        />
      </SettingsGroup>
      {error && <Banner tone="danger" message={error.message} />}
      {(error?.code === 'IMPORT_ENCODING' || choice.encoding !== 'utf-8') && (
        <SelectField
          label={t('encoding')}
          hint={t('encodingHint')}
          options={STAFF_LIST_ENCODINGS.map((value) => ({ value, label: t(`encodings.${value}`) }))}
          value={choice.encoding}
          onChange={(encoding) => choose({ encoding })}
        />
      )}
      {isReady && report.newGroups.length > 0 && (
        <SelectField
          label={t('newGroupKind')}
          options={GROUP_KINDS.map((value) => ({ value, label: t(`common:groupKinds.${value}`) }))}
          value={choice.newGroupKind}
          onChange={(newGroupKind) => setChoice({ ...choice, newGroupKind })}
        />
      )}
      {report && <ImportPreview report={report} />}
    </ComposerScreen>
  );
}
