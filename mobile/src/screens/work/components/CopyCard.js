import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';

import { openItem, openScreen } from '@/api/openItem';
import { Card } from '@/components/Card';
import { ProgressRing } from '@/components/progress/ProgressRing';
import { QueryFallback } from '@/components/query/QueryFallback';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';

export const TONES = { task: 'success', article: 'accent' };
const DETAILS = { task: 'TaskProgress', article: 'ArticleReach' };
const COLUMN = 'min-w-36 flex-1 basis-36';

function Figures({ kind, item, figures, orgName }) {
  const { t } = useTranslation('copies');
  const { value, total, overdue, acknowledged } = figures;
  return (
    <>
      <ProgressRing size={96} value={value} total={total} tone={TONES[kind]} label={orgName} />
      <Text variant="secondary" tone="ink" className="text-center">
        {t(`score.${kind}`, figures)}
      </Text>
      {overdue > 0 && (
        <StatusPill tone="danger" icon={ClockAlert} label={t('overdue', { number: overdue })} />
      )}
      {item.requiresAck && (
        <StatusPill tone="success" icon={Signature} label={t('confirmed', { number: acknowledged })} />
      )}
    </>
  );
}

/** How far one organization is with its copy. A tap goes there. */
export function CopyCard(standing) {
  const { t } = useTranslation('copies');
  const { kind, orgId, orgName, id, item, figures, pending } = standing;
  const open = () => (figures ? openScreen(orgId, DETAILS[kind], { id }) : openItem({ orgId, kind, id }));
  return (
    <Card className={pending ? COLUMN : `${COLUMN} items-center`} onPress={pending ? undefined : open}>
      <Text variant="strong" className="grow text-center">
        {orgName}
      </Text>
      {pending && <QueryFallback query={pending} shimmerCount={1} />}
      {figures && <Figures {...standing} />}
      {item && !['sent', 'published'].includes(item.status) && (
        <StatusPill
          tone="draft"
          icon={item.status === 'scheduled' ? CalendarClock : undefined}
          label={t(item.status === 'archived' ? 'news:pill.archived' : `tasks:states.${item.status}`)}
        />
      )}
    </Card>
  );
}
