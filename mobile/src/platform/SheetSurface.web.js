import { clsx } from 'clsx';
import { ScrollView, View } from 'react-native';

/** Rises from the bottom on a phone's browser, and stands in the middle at a desk. It needs no gesture library. */
export function SheetSurface({ tall, onClose, children }) {
  return (
    <View className="flex-1 items-center justify-end pt-8 wide:justify-center wide:pb-8">
      <div className="absolute inset-0 bg-scrim" onClick={onClose} />
      <View
        className={clsx(
          'w-full max-w-xl shrink overflow-hidden rounded-t-sheet border border-line bg-sheet pt-3 wide:rounded-sheet',
          tall && 'h-[760px]',
        )}
      >
        {tall ? children : <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>}
      </View>
    </View>
  );
}
