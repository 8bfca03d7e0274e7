import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAuditLog } from '@/api/privacy';
import { Card } from '@/components/Card';
import { ExportButton } from '@/components/files/ExportButton';
import { FilterChips } from '@/components/FilterChips';
import { QueryList } from '@/components/query/QueryList';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/i18n/format';
import { personName } from '@/i18n/people';

const AREAS = ['member', 'invite', 'group', 'link'];
const ABOUT_TITLED_ITEM = /^(task|article|form)\./;

/** Each is a text of its own, so that a name in another script cannot reorder the line. */
function Facts({ facts, variant }) {
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {facts.map((fact, index) => (
        <Text key={index} variant={variant} className="shrink">
          {fact}
        </Text>
      ))}
    </View>
  );
}

function Entry({ entry: { action, actor, targetName, relatedName, details, createdAt } }) {
  const { t } = useTranslation('privacy');
  const facts = [
    targetName,
    details.role && t(`common:roles.${details.role}`),
    details.status && t(`admin:status.${details.status}`),
  ].filter(Boolean);
  return (
    <Card flush className="gap-1 p-3">
      <Text variant="strong">{t(`audit.actions.${action}`)}</Text>
      {targetName === null && ABOUT_TITLED_ITEM.test(action) && (
        <Text tone="muted">{t('audit.hiddenItem')}</Text>
      )}
      {facts.length > 0 && <Facts facts={facts} />}
      {relatedName ? <Facts facts={[relatedName]} /> : null}
      <Facts
        variant="secondary"
        facts={[actor ? personName(actor) : t('audit.automatic'), formatDateTime(createdAt)]}
      />
    </Card>
  );
}

export default function AuditLogScreen() {
  const { t } = useTranslation('privacy');
  const [area, setArea] = useState('');
  const options = [
    { value: '', label: t('common:all') },
    ...AREAS.map((value) => ({ value, label: t(`audit.areas.${value}`) })),
  ];
  return (
    <DetailScreen
      title={t('audit.title')}
      scroll={false}
      actions={<ExportButton path="/audit/export" name={t('audit.title')} />}
    >
      <View className="px-4 pb-1">
        <FilterChips options={options} value={area} onChange={setArea} />
      </View>
      <QueryList
        dense
        query={useAuditLog(area || undefined)}
        empty={{ icon: ScrollText, message: t('audit.empty') }}
        renderItem={({ item }) => <Entry entry={item} />}
      />
    </DetailScreen>
  );
}
