import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { KeyboardAvoidingView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii } from '@/theme/tokens';

const FILL = { flex: 1 };
const FULL_HEIGHT = ['100%'];
const BACKGROUND = { backgroundColor: colors.sheet, borderRadius: radii.sheet };
const HANDLE = { backgroundColor: colors.muted, width: 44 };

const Scrim = (props) => (
  <BottomSheetBackdrop
    {...props}
    accessible={false}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.7}
  />
);

/** A sheet as high as its content, or a `tall` one whose content scrolls by itself. It is dragged by its handle. */
export function SheetSurface({ tall, onClose, children }) {
  const insets = useSafeAreaInsets();
  const padding = { paddingBottom: insets.bottom, paddingHorizontal: Math.max(insets.left, insets.right) };
  return (
    <KeyboardAvoidingView behavior="padding" style={FILL}>
      <GestureHandlerRootView style={FILL}>
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          enableContentPanningGesture={!tall}
          enableDynamicSizing={!tall}
          snapPoints={tall ? FULL_HEIGHT : undefined}
          topInset={insets.top + 16}
          backdropComponent={Scrim}
          backgroundStyle={BACKGROUND}
          handleIndicatorStyle={HANDLE}
          onClose={onClose}
        >
          {tall ? (
            <View style={[FILL, padding]}>{children}</View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={padding}>
              {children}
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </GestureHandlerRootView>
    </KeyboardAvoidingView>
  );
}
