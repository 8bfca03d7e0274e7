import ChartBar from 'lucide-react-native/icons/chart-bar';
import Inbox from 'lucide-react-native/icons/inbox';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormToFill, useResponseSummary } from '@/api/forms';
import { ActionMenu } from '@/components/ActionMenu';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { ExportButton } from '@/components/files/ExportButton';
import { FilterChips } from '@/components/FilterChips';
import { QueryFallback } from '@/components/query/QueryFallback';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { ResponseTable } from './components/ResponseTable';
import { Tallies } from './components/Tallies';
import { useFormActions } from './hooks/useFormActions';

const VIEWS = { table: Table, summary: ChartBar };

function Results({ id, selection, summary, onVersion }) {
  const { t } = useTranslation('forms');
  const [view, setView] = useState('table');
  const views = Object.entries(VIEWS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`responses.${value}`),
  }));
  const versions = summary.versions.map(({ version }) => ({
    value: version,
    label: t('version', { version }),
  }));
  return (
    <>
      <View className="gap-1 px-4 pb-2">
        <FilterChips label={t('responses.title')} options={views} value={view} onChange={setView} />
        {versions.length > 1 && (
          <FilterChips
            label={t('responses.version')}
            options={[{ label: t('common:all') }, ...versions]}
            value={selection.version}
            onChange={onVersion}
          />
        )}
        {summary.visible < summary.total && (
          <Banner message={t('responses.ownGroups', { visible: summary.visible })} />
        )}
      </View>
      {view === 'table' ? (
        <ResponseTable formId={id} selection={selection} fields={summary.fields} />
      ) : (
        <Tallies summary={summary} />
      )}
    </>
  );
}

export default function FormResponsesScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('forms');
  const { id, taskId } = params;
  const [version, setVersion] = useState();
  const selection = { taskId, version };
  const query = useResponseSummary(id, selection);
  const summary = query.data;
  const actions = useFormActions(useFormToFill(id).data, { onDeleted: () => navigation.goBack() });
  return (
    <DetailScreen
      wide
      scroll={false}
      title={summary ? t('responseCount', { count: summary.total }) : t('responses.title')}
      subtitle={summary?.title}
      actions={
        <>
          {summary?.visible > 0 && (
            <ExportButton path={`/forms/${id}/export`} params={selection} name={summary.title} />
          )}
          <ActionMenu actions={actions} />
        </>
      }
    >
      {!summary && (
        <View className="flex-1 px-4">
          <QueryFallback query={query} />
        </View>
      )}
      {summary?.visible === 0 && (
        <EmptyState
          icon={Inbox}
          message={t(summary.total ? 'responses.ownGroups' : 'responses.empty', { visible: 0 })}
        />
      )}
      {summary?.visible > 0 && (
        <Results id={id} selection={selection} summary={summary} onVersion={setVersion} />
      )}
    </DetailScreen>
  );
}
