import { memo } from 'react';
import { View } from 'react-native';
import { useDirection } from '@/i18n/direction';
import { icon as defaults } from '@/theme/tokens';
import { TONES } from '@/theme/tones';

const MIRRORED = { transform: [{ scaleX: -1 }] };

/** A Lucide icon. `directional` is for arrows and the like, which turn round in Arabic. */
export const Icon = memo(function Icon({
  icon: Glyph,
  tone = 'muted',
  size = defaults.size,
  directional,
  filled,
}) {
  const mirrored = useDirection() === 'rtl' && directional;
  const { color } = TONES[tone];
  return (
    <View aria-hidden style={mirrored ? MIRRORED : undefined}>
      <Glyph color={color} fill={filled ? color : 'none'} size={size} strokeWidth={defaults.strokeWidth} />
    </View>
  );
});
