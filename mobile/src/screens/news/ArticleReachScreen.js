import EyeOff from 'lucide-react-native/icons/eye-off';
import Languages from 'lucide-react-native/icons/languages';
import Signature from 'lucide-react-native/icons/signature';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useArticle, useReach, useReachBreakdown } from '@/api/news';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { ExportButton } from '@/components/files/ExportButton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ProgressRing } from '@/components/progress/ProgressRing';
import { QueryView } from '@/components/query/QueryView';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { QueryScreen } from '@/components/screen/QueryScreen';
import { Section } from '@/components/Section';
import { SettingsGroup, SettingsRow } from '@/components/SettingsRow';
import { Text } from '@/components/Text';
import { useMembership } from '@/hooks/useSession';
import { languageName } from '@/i18n/format';
import { ReachBars } from './components/ReachBars';
import { ReachCurve } from './components/ReachCurve';
import { RemindButton } from './components/RemindButton';

function Total({ label, ...ring }) {
  return (
    <Card className="flex-1 items-center">
      <ProgressRing label={label} size={104} {...ring} />
      <Text variant="secondary" tone="ink" weight="semibold" className="text-center">
        {label}
      </Text>
    </Card>
  );
}

function Breakdown({ breakdown: { tracking, curve, locations, languages }, recipients }) {
  const { t } = useTranslation('news');
  const namesNow = useMembership().readTracking === 'named';
  return (
    <>
      <Section title={t('reach.overTime')}>
        <Card>
          <ReachCurve curve={curve} recipients={recipients} />
        </Card>
      </Section>
      <ReachBars
        title={t('reach.byLocation')}
        cells={locations}
        namesOf={({ groups }) => groups.map(({ name }) => name)}
      />
      <ReachBars
        title={t('reach.byLanguage')}
        cells={languages}
        namesOf={(cell) => cell.languages.map(languageName)}
      />
      {tracking === 'aggregate' && (
        <Banner tone="muted" icon={EyeOff} message={t(namesNow ? 'reach.staysUnnamed' : 'reach.unnamed')} />
      )}
    </>
  );
}

function Reach({ article, navigation }) {
  const { t } = useTranslation('news');
  const { id, requiresAck } = article;
  const reach = useReach(id);
  const breakdown = useReachBreakdown(id);
  const { recipients, read, acknowledged } = reach.data ?? {};
  const state = requiresAck ? 'pending' : 'unread';
  const isOutstanding = article.status === 'published' && (requiresAck ? acknowledged : read) < recipients;
  const links = [
    requiresAck && {
      icon: Signature,
      label: t('people.acknowledgements'),
      to: ['ArticlePeople', { id, state: 'pending' }],
    },
    article.readTracking === 'named' && {
      icon: Users,
      label: t('people.readers'),
      to: ['ArticlePeople', { id, state: 'unread' }],
    },
    article.canManage && { icon: Languages, label: t('languages.title'), to: ['ArticleLanguages', { id }] },
  ].filter(Boolean);

  return (
    <DetailScreen
      title={t('reach.title')}
      subtitle={article.title}
      actions={
        <ExportButton path={`/news/${id}/reach/export`} name={`${t('reach.title')} - ${article.title}`} />
      }
      footer={isOutstanding && <RemindButton id={id} state={state} size="large" />}
    >
      <OfflineBanner message={t('common:offlineCached')} />
      <QueryView query={reach} shimmerCount={1}>
        {(totals) => (
          <View className="flex-row gap-3">
            <Total label={t('reach.readOf', totals)} value={read} total={recipients} />
            {requiresAck && (
              <Total
                label={t('reach.confirmedOf', totals)}
                value={acknowledged}
                total={recipients}
                tone="success"
              />
            )}
          </View>
        )}
      </QueryView>
      {links.length > 0 && (
        <SettingsGroup>
          {links.map(({ to, ...row }) => (
            <SettingsRow key={row.label} {...row} onPress={() => navigation.navigate(...to)} />
          ))}
        </SettingsGroup>
      )}
      {reach.data && (
        <QueryView query={breakdown}>
          {(data) => <Breakdown breakdown={data} recipients={recipients} />}
        </QueryView>
      )}
    </DetailScreen>
  );
}

export default function ArticleReachScreen({ route, navigation }) {
  const { t } = useTranslation('news');
  return (
    <QueryScreen title={t('reach.title')} query={useArticle(route.params.id)}>
      {(article) => <Reach article={article} navigation={navigation} />}
    </QueryScreen>
  );
}
