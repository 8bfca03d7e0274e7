import Columns3 from 'lucide-react-native/icons/columns-3';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStandings } from '@/api/copies/standing';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ProgressBar } from '@/components/progress/ProgressBar';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { Text } from '@/components/Text';
import { useCopies } from '@/hooks/useCopies';

import { CopyCard, TONES } from './components/CopyCard';
import { UnsentCopy } from './components/UnsentCopy';

function Overall({ standings }) {
  const { t } = useTranslation('copies');
  const out = standings.filter(({ figures }) => figures);
  if (out.length < 2) return null;
  const [{ kind }] = out;
  const sum = (key) => out.reduce((total, { figures }) => total + figures[key], 0);
  const figures = { value: sum('value'), total: sum('total') };
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label">{t('overall')}</Text>
        <Text variant="strong">{t(`score.${kind}`, figures)}</Text>
      </View>
      <ProgressBar {...figures} tone={TONES[kind]} label={t('overall')} />
    </Card>
  );
}

/** One task or article in each organization that it was sent in. */
export default function CopiesScreen({ route }) {
  const { t } = useTranslation('copies');
  const { isRead, made, unsent } = useCopies(route.params.id);
  const standings = useStandings(made);
  const isEmpty = isRead && !made.length && !unsent.length;
  return (
    <DetailScreen title={t('title')} subtitle={standings.find(({ item }) => item)?.item.title}>
      {isEmpty ? (
        <EmptyState icon={Columns3} tone="muted" message={t('unknown')} />
      ) : (
        <>
          <OfflineBanner message={t('common:offlineCached')} />
          {unsent.map((entry) => (
            <UnsentCopy key={entry.id} entry={entry} />
          ))}
          <Overall standings={standings} />
          <View className="flex-row flex-wrap gap-3">
            {standings.map((standing) => (
              <CopyCard key={standing.id} {...standing} />
            ))}
          </View>
          <Banner tone="muted" icon={EyeOff} message={t('separate')} />
        </>
      )}
    </DetailScreen>
  );
}
