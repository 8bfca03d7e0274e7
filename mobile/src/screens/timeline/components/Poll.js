import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVote } from '@/api/posts';
import { IconText } from '@/components/IconText';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/i18n/format';
import { haptics } from '@/platform/haptics';
import { showToast } from '@/utils/toast';
import { toggled } from '@/utils/toggled';
import { PollOption } from './PollOption';

export function Poll({ post: { id, text, poll } }) {
  const { t } = useTranslation('timeline');
  const vote = useVote();
  const { multi, closed, myOptionIds, voterCount } = poll;
  const when = formatDateTime(poll.closesAt);

  function choose(optionId) {
    const optionIds = multi ? toggled(myOptionIds, optionId) : [optionId];
    if (!optionIds.length) return showToast({ message: t('poll.keepOne') });
    haptics.tick();
    vote(id, optionIds);
  }

  return (
    <View className="gap-2">
      {!closed && <Text variant="secondary">{t(multi ? 'poll.chooseMany' : 'poll.chooseOne')}</Text>}
      <View role={multi ? 'group' : 'radiogroup'} aria-label={text} className="gap-2">
        {poll.options.map((option, place) => (
          // By place, so that a recycled card keeps its rows.
          <PollOption key={place} option={option} poll={poll} onPress={() => choose(option.id)} />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-1">
        <IconText icon={closed ? Lock : Clock}>
          {closed ? t('poll.final') : t('poll.closes', { when })}
        </IconText>
        <Text variant="secondary">{t('poll.voters', { count: voterCount })}</Text>
      </View>
    </View>
  );
}
