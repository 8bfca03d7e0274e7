import { View } from 'react-native';
import { personName } from '@/i18n/people';
import { ExternalMark } from './ExternalMark';
import { Text } from './Text';

/** A person's name, "Former member" once they have left, and the External mark for a partner, which gives way to the name. */
export function PersonName({ person, variant = 'strong', ...textProps }) {
  return (
    <View className="shrink flex-row flex-wrap items-center gap-x-2">
      <Text
        variant={variant}
        tone={person?.former ? 'muted' : undefined}
        numberOfLines={1}
        className="max-w-full shrink"
        {...textProps}
      >
        {personName(person)}
      </Text>
      {person?.external && <ExternalMark />}
    </View>
  );
}
