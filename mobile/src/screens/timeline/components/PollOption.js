import { clsx } from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { shareOf } from '@/components/progress/share';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatPercent } from '@/i18n/format';

const markOf = (multi, chosen) => (multi ? (chosen ? SquareCheck : Square) : chosen ? CircleCheck : Circle);

/** One answer, filled as far as its share of the voters. */
export function PollOption({ option, poll: { multi, closed, voterCount, myOptionIds }, onPress }) {
  const chosen = myOptionIds.includes(option.id);
  const share = shareOf(option.votes, voterCount);
  const percent = formatPercent(share);
  const Row = closed ? View : Touchable;
  return (
    <Row
      accessible
      role={multi ? 'checkbox' : 'radio'}
      aria-label={`${option.text} ${percent}`}
      aria-checked={chosen}
      {...(closed ? { 'aria-disabled': true } : { onPress })}
      className={clsx(
        'overflow-hidden rounded-input border bg-page',
        chosen ? 'border-accent' : 'border-line',
      )}
    >
      <View
        className={clsx(
          'absolute inset-y-0 start-0 web:transition-[width] web:duration-300',
          chosen ? 'bg-accent-tint' : 'bg-line',
        )}
        style={{ width: `${share * 100}%` }}
      />
      <View className="min-h-12 flex-row items-center gap-3 px-3 py-2">
        {(chosen || !closed) && <Icon icon={markOf(multi, chosen)} tone={chosen ? 'accent' : 'muted'} />}
        <Text className="flex-1">{option.text}</Text>
        <Text variant="secondary" weight="semibold" tone="ink">
          {percent}
        </Text>
      </View>
    </Row>
  );
}
