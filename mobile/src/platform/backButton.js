import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

const always = () => true;

/** While `onBack` is given and `applies()`, Android's back button calls it in place of leaving the screen. */
export function useBackButton(onBack, applies = always) {
  const isWanted = Boolean(onBack);
  const handle = useEffectEvent(() => {
    if (!applies()) return false;
    onBack();
    return true;
  });

  useEffect(
    () => (isWanted ? BackHandler.addEventListener('hardwareBackPress', () => handle()).remove : undefined),
    [isWanted],
  );
}
