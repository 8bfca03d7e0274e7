import { View } from 'react-native';
import { Avatar } from './Avatar';
import { PersonName } from './PersonName';
import { Text } from './Text';

/** Avatar, name and a line of `detail`, with `children` at the end. */
export function PersonRow({ person, detail, size, children }) {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar person={person} size={size} />
      <View className="flex-1">
        <PersonName person={person} />
        {detail ? (
          <Text variant="secondary" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
