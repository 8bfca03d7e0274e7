import { clsx } from 'clsx';
import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';
import { TONES } from '@/theme/tones';
import { AuthorizedImage } from './files/AuthorizedImage';
import { Icon } from './Icon';
import { Text } from './Text';

// Yellow is left out: on a person it means "external".
const TINTS = ['accent', 'success', 'draft'];

const tintOf = (name) =>
  TINTS[[...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % TINTS.length];

const initialsOf = (name) =>
  name
    .trim()
    .split(/\s+/)
    .filter((_word, index, words) => index === 0 || index === words.length - 1)
    .map(([letter]) => letter)
    // The non-joiner keeps two Arabic initials from forming a word.
    .join('\u200C')
    .toUpperCase();

/** A person's photo or initials; or, for a group, an `icon`. */
export function Avatar({ person, icon, size = 40, ringed }) {
  const name = person?.former ? undefined : person?.displayName;
  const tone = name ? tintOf(name) : icon ? 'accent' : 'muted';
  return (
    <View
      aria-hidden
      style={{ width: size, height: size }}
      className={clsx(
        'items-center justify-center overflow-hidden rounded-full',
        ringed ? 'border-2 border-accent bg-accent-row' : ['border', TONES[tone].box],
      )}
    >
      {name ? (
        <Text
          weight="semibold"
          tone={ringed ? 'accent' : tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {initialsOf(name)}
        </Text>
      ) : (
        <Icon icon={icon ?? User} tone={tone} size={size / 2} />
      )}
      {name && person.avatarUrl ? <AuthorizedImage url={person.avatarUrl} /> : null}
    </View>
  );
}
