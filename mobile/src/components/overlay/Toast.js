import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSignal } from '@/utils/signal';
import { currentToast, hideToast } from '@/utils/toast';
import { Banner } from '../Banner';

const SHOWN_MS = 4000;
const SHOWN_LONG_MS = 10_000;

/** Stands at the top, clear of the keyboard and of the main action. */
export function Toast() {
  const toast = useSignal(currentToast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action || toast.tone === 'danger' ? SHOWN_LONG_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  // Good news needs no answer: it lies over the title, and leaves the page beneath in sight and in reach.
  if (toast.tone === 'success' && !toast.action) {
    return (
      <View
        pointerEvents="none"
        style={{ top: top + 10 }}
        className="absolute inset-x-0 items-center px-14 wide:items-end wide:px-28"
      >
        <Banner role="alert" tone="success" message={toast.message} className="w-full max-w-sm" />
      </View>
    );
  }
  const act = () => {
    hideToast();
    toast.action.onPress();
  };
  return (
    <View pointerEvents="box-none" style={{ top: top + 60 }} className="absolute inset-x-0 items-center px-4">
      <Banner
        role="alert"
        tone={toast.tone}
        message={toast.message}
        action={toast.action && { label: toast.action.label, onPress: act }}
        onDismiss={hideToast}
        className="w-full max-w-md"
      />
    </View>
  );
}
