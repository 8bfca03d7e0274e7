import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pin from 'lucide-react-native/icons/pin';
import Signature from 'lucide-react-native/icons/signature';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shareOf, wholePercent } from '@/components/progress/share';
import { StatusPill } from '@/components/StatusPill';
import { formatDateTime, formatPercent } from '@/i18n/format';
import { useAcknowledgement } from '../hooks/useAcknowledgement';

export const readShare = ({ read, recipients }) =>
  formatPercent(wholePercent(shareOf(read, recipients)) / 100);

export function ArticlePills({ article }) {
  const { t } = useTranslation('news');
  const { status, publishAt } = article;
  const { state } = useAcknowledgement(article);
  const pills = [
    article.unread && { label: t('pill.new'), tone: 'onAccent' },
    state === 'asked' && { label: t('pill.toConfirm'), tone: 'warning', icon: Signature },
    state === 'waiting' && { label: t('pill.confirmationWaiting'), tone: 'warning', icon: CloudUpload },
    state === 'refused' && { label: t('pill.notConfirmed'), tone: 'danger', icon: TriangleAlert },
    state === 'given' && { label: t('pill.confirmed'), tone: 'success', icon: Check },
    article.pinned && { label: t('pill.pinned'), tone: 'accent', icon: Pin },
    status === 'draft' && { label: t('pill.draft'), tone: 'draft' },
    status === 'scheduled' && {
      label: t('pill.scheduled', { time: formatDateTime(publishAt) }),
      tone: 'draft',
      icon: Clock,
    },
    status === 'archived' && { label: t('pill.archived'), icon: Archive },
  ].filter(Boolean);
  if (!pills.length) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {pills.map((pill) => (
        <StatusPill key={pill.label} {...pill} />
      ))}
    </View>
  );
}
