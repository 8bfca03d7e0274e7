import { clsx } from 'clsx';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const FILL = { flex: 1 };

/**
 * A page clear of the system's bars and the keyboard, with a pinned `header` and `footer`. With `scroll` its
 * children get gutters and gaps; without, they fill the page, as a list does. `wide` lifts the reading width, and
 * `narrow` is that of a feed.
 */
export function Screen({ header, footer, scroll, scrollRef, wide, narrow, transparent, children }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const side = Math.max(left, right);
  const column = clsx('w-full self-center', !wide && (narrow ? 'max-w-[620px]' : 'max-w-content'));
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={FILL}>
      <View
        className={clsx('flex-1', !transparent && 'bg-page')}
        style={{ paddingTop: top, paddingBottom: bottom, paddingHorizontal: side }}
      >
        {header && <View className={column}>{header}</View>}
        {scroll ? (
          <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
            <View className={clsx(column, 'grow gap-4 px-4 pb-6 pt-2')}>{children}</View>
          </ScrollView>
        ) : (
          <View className={clsx(column, 'flex-1')}>{children}</View>
        )}
        {footer && (
          <View className="border-t border-line">
            <View className={clsx(column, 'gap-2 px-4 py-3')}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
