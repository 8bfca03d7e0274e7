import Building2 from 'lucide-react-native/icons/building-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openItem } from '@/api/openItem';
import { discardEntry, retryEntry } from '@/api/outbox';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconText } from '@/components/IconText';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { useOnline } from '@/hooks/useOnline';
import { useMembership } from '@/hooks/useSession';
import { confirm } from '@/utils/confirm';

const TONES = { refused: 'danger', waiting: 'warning', failing: 'warning', sending: 'draft' };

function stateOf(entry, online) {
  if (entry.status === 'refused') return 'refused';
  if (!online) return 'waiting';
  return entry.failures ? 'failing' : 'sending';
}

/** An entry of the outbox: why it has not left, and what can be done. A `heading` replaces its label and organization. */
export function UnsentCard({ entry, heading, onRetry = () => retryEntry(entry.id), children }) {
  const { t } = useTranslation('work');
  const online = useOnline();
  const membership = useMembership(entry.orgId);
  const state = stateOf(entry, online);

  async function discard() {
    const question = { title: t('unsent.discardTitle'), message: t('unsent.discardMessage') };
    if (await confirm({ ...question, confirmLabel: t('unsent.discard'), destructive: true })) {
      await discardEntry(entry.id);
    }
  }

  return (
    <Card>
      <Text variant="strong" numberOfLines={4}>
        {heading || entry.label || t('unsent.untitled')}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <StatusPill tone={TONES[state]} label={t(`unsent.${state}`)} />
        {membership && !heading && <IconText icon={Building2}>{membership.orgName}</IconText>}
      </View>
      {entry.error?.message && state !== 'waiting' && <Text variant="secondary">{entry.error.message}</Text>}
      {children}
      <View className="flex-row flex-wrap justify-end gap-2">
        {entry.item && membership && (
          <Button
            variant="text"
            size="small"
            label={t('unsent.open')}
            onPress={() => openItem({ orgId: entry.orgId, ...entry.item })}
          />
        )}
        <Button variant="danger" size="small" label={t('unsent.discard')} onPress={discard} />
        {entry.error && online && <Button size="small" label={t('common:retry')} onPress={onRetry} />}
      </View>
    </Card>
  );
}
