import { View } from 'react-native';
import { Button } from '../Button';

/** A row of buttons for `sources` from usePickFile. False entries are left out. */
export function SourceButtons({ sources, firstRef, disabled }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {sources.filter(Boolean).map((source, index) => (
        <Button
          key={source.label}
          ref={index === 0 ? firstRef : undefined}
          variant="secondary"
          size="small"
          className="grow"
          disabled={disabled}
          {...source}
        />
      ))}
    </View>
  );
}
