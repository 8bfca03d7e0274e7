import { clsx } from 'clsx';
import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { layout } from '@/theme/tokens';

const ENTRANCE = { duration: 220, easing: 'cubic-bezier(0.2, 0.8, 0.2, 1)' };
const CLOSING_DRAG = 80;

/** The grip at the top, which pulls the `panel` down and past some way closes it. */
function Handle({ panel, onClose }) {
  const startY = useRef(null);
  const pulled = (event) => Math.max(0, event.clientY - startY.current);
  const moveTo = (y) => panel.current.style.setProperty('translate', `0 ${y}px`);

  function grab(event) {
    startY.current = event.clientY;
    event.currentTarget.setPointerCapture(event.pointerId);
  }
  function release(event) {
    if (pulled(event) > CLOSING_DRAG) onClose();
    startY.current = null;
    moveTo(0);
  }

  return (
    <div
      onPointerDown={grab}
      onPointerMove={(event) => startY.current !== null && moveTo(pulled(event))}
      onLostPointerCapture={release}
      className="flex h-7 shrink-0 cursor-grab touch-none items-center justify-center wide:invisible wide:h-4"
    >
      <div className="h-1 w-11 rounded-full bg-draft-line" />
    </div>
  );
}

/** Rises from the bottom on a phone's browser, and stands in the middle at a desk. It needs no gesture library. */
export function SheetSurface({ tall, onClose, children }) {
  const scrim = useRef(null);
  const panel = useRef(null);

  useEffect(() => {
    if (matchMedia('(prefers-reduced-motion)').matches) return;
    const rise = window.innerWidth < layout.wideFrom ? '100%' : '16px';
    scrim.current.animate({ opacity: [0, 1] }, ENTRANCE);
    panel.current.animate({ translate: [`0 ${rise}`, '0 0'] }, ENTRANCE);
  }, []);

  return (
    <View className="flex-1 items-center justify-end overflow-hidden pt-8 wide:justify-center wide:pb-8">
      <div ref={scrim} className="absolute inset-0 bg-scrim" onClick={onClose} />
      <View
        ref={panel}
        className={clsx(
          'w-full max-w-xl shrink overflow-hidden rounded-t-sheet border border-line bg-sheet wide:rounded-sheet',
          tall && 'h-[760px]',
        )}
      >
        <Handle panel={panel} onClose={onClose} />
        {tall ? children : <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>}
      </View>
    </View>
  );
}
