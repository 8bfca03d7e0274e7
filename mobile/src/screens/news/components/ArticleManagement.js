import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileClock from 'lucide-react-native/icons/file-clock';
import Languages from 'lucide-react-native/icons/languages';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';
import { useChangeArticle } from '@/api/news';
import { ActionMenu } from '@/components/ActionMenu';
import { IconButton } from '@/components/IconButton';
import { SettingsGroup, SettingsRow } from '@/components/SettingsRow';
import { confirm } from '@/utils/confirm';
import { readShare } from './ArticlePills';

export function ArticleActions({ article: { id, status, pinned, publishedAt } }) {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  const { mutate: change } = useChangeArticle(id);
  const opening = (screen) => () => navigation.navigate(screen, { id });

  async function archive() {
    const question = {
      title: t('action.archiveQuestion'),
      message: t('action.archiveEffect'),
      confirmLabel: t('action.archive'),
    };
    if (await confirm(question)) change({ status: 'archived' });
  }

  const actions = [
    { label: t('languages.title'), icon: Languages, onPress: opening('ArticleLanguages') },
    publishedAt && { label: t('revisions.title'), icon: FileClock, onPress: opening('ArticleRevisions') },
    {
      label: t(pinned ? 'action.unpin' : 'action.pin'),
      icon: Pin,
      onPress: () => change({ pinned: !pinned }),
    },
    status === 'scheduled' && {
      label: t('action.unschedule'),
      icon: CalendarX,
      onPress: () => change({ status: 'draft' }),
    },
    status === 'published' && { label: t('action.archive'), icon: Archive, onPress: archive },
    status === 'archived' && {
      label: t('action.restore'),
      icon: ArchiveRestore,
      onPress: () => change({ status: 'published' }),
    },
  ];
  return (
    <>
      <IconButton icon={Pencil} label={t('common:edit')} onPress={opening('ArticleComposer')} />
      <ActionMenu actions={actions} />
    </>
  );
}

export function ReachRow({ article: { id, reach, requiresAck } }) {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  return (
    <SettingsGroup>
      <SettingsRow
        icon={ChartLine}
        label={t('readShare', { percent: readShare(reach) })}
        description={t(requiresAck ? 'reach.confirmedOf' : 'reach.readOf', reach)}
        value={t('reach.title')}
        onPress={() => navigation.navigate('ArticleReach', { id })}
      />
    </SettingsGroup>
  );
}
