import CheckCheck from 'lucide-react-native/icons/check-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isUnsentWork } from '@/api/outbox';
import { useMyWork } from '@/api/work';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ShimmerCards } from '@/components/query/Shimmer';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { Section } from '@/components/Section';
import { useOnline } from '@/hooks/useOnline';
import { useOutbox } from '@/hooks/useOutbox';
import { useMemberships, useUser } from '@/hooks/useSession';

import { UnsentCard } from './components/UnsentCard';
import { WorkCard } from './components/WorkCard';

const underHeading = (id, rows) => (rows.length ? [{ id, kind: 'heading' }, ...rows] : []);

function Row({ row }) {
  const { t } = useTranslation('work');
  if (row.kind === 'unsent') return <UnsentCard entry={row.entry} />;
  if (row.kind !== 'heading') return <WorkCard {...row} />;
  return (
    <View className="pt-2">
      <Section title={t(`sections.${row.id}`)} />
    </View>
  );
}

function Notices({ work, isEmpty }) {
  const { t } = useTranslation('work');
  const online = useOnline();
  if (!online && isEmpty && work.missingFrom.length) {
    return <EmptyState icon={WifiOff} tone="warning" message={t('common:offlineEmpty')} />;
  }
  const retry = online ? { label: t('common:retry'), onPress: work.refetch } : undefined;
  return (
    <View className="gap-2">
      <OfflineBanner />
      {work.missingFrom.length > 0 && (
        <Banner tone="warning" message={t('incomplete', { names: work.missingFrom })} action={retry} />
      )}
    </View>
  );
}

function Ending({ work, isEmpty }) {
  const { t } = useTranslation('work');
  if (work.moreIn.length) return <Banner className="mt-3" message={t('more', { names: work.moreIn })} />;
  if (!isEmpty || work.missingFrom.length) return null;
  if (work.isLoading) return <ShimmerCards />;
  return (
    <EmptyState icon={CheckCheck} tone="success" title={t('empty.title')} message={t('empty.message')} />
  );
}

export default function MyWorkScreen() {
  const { t } = useTranslation('work');
  const memberships = useMemberships();
  const work = useMyWork(useUser().id, memberships);
  const unsent = useOutbox()
    .filter(isUnsentWork)
    .map((entry) => ({ id: entry.id, kind: 'unsent', entry }));
  const rows = [
    ...underHeading('unsent', unsent),
    ...underHeading('tasks', work.tasks),
    ...underHeading('news', work.news),
  ];

  return (
    <DetailScreen
      scroll={false}
      title={t('common:myWork')}
      subtitle={memberships.length > 1 && t('subtitle')}
    >
      <List
        dense
        data={rows}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => <Row row={item} />}
        ListHeaderComponent={<Notices work={work} isEmpty={rows.length === 0} />}
        ListFooterComponent={<Ending work={work} isEmpty={rows.length === 0} />}
      />
    </DetailScreen>
  );
}
