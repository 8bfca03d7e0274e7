import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { memo } from 'react';
import { View } from 'react-native';
import { useDirection } from '@/i18n/direction';
import { icon as defaults } from '@/theme/tokens';
import { TONES } from '@/theme/tones';

const MIRRORED = { transform: [{ scaleX: -1 }] };
// Rows and tiles take these without knowing that they point somewhere.
const DIRECTIONAL = new Set([LogIn, LogOut]);

/** A Lucide icon. `directional` is for arrows and the like, which turn round in Arabic. */
export const Icon = memo(function Icon({
  icon: Glyph,
  tone = 'muted',
  size = defaults.size,
  directional = DIRECTIONAL.has(Glyph),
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
