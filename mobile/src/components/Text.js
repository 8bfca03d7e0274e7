import { clsx } from 'clsx';
import { Text as NativeText } from 'react-native';
import { hasRightToLeftLetter, isRightToLeft } from '#domain/languages.js';
import { TONES } from '@/theme/tones';

const VARIANTS = {
  title: { size: 'text-title', weight: 'bold', tone: 'ink', role: 'heading' },
  heading: { size: 'text-heading', weight: 'bold', tone: 'ink', role: 'heading' },
  strong: { size: 'text-body', weight: 'semibold', tone: 'ink' },
  body: { size: 'text-body', weight: 'regular', tone: 'ink' },
  secondary: { size: 'text-secondary', weight: 'regular', tone: 'muted' },
  caption: { size: 'text-caption', weight: 'regular', tone: 'muted' },
  label: { size: 'text-caption uppercase tracking-wider', weight: 'semibold', tone: 'muted' },
};
// Inter's weights are families. A script that it lacks, such as Arabic, is drawn in a font that must be told.
const WEIGHTS = {
  regular: 'font-regular',
  semibold: 'font-semibold web:[font-weight:600]',
  bold: 'font-bold web:[font-weight:700]',
};

// Phones mirror "left" by themselves. A browser would align each text by its own first letter.
const ALIGN_START = 'text-left web:rtl:text-right';

// A browser takes a line's direction from its first letter, even if that is in an isolated name.
const mayBeTurnedByName = (text) =>
  typeof text === 'string' && text[0] === '\u2068' && hasRightToLeftLetter(text);

/**
 * `language` marks content that is not in the interface's language, and gives it its own direction.
 * `alignStart` still lines it up with the interface, as a title among a card's other rows needs.
 */
export function Text({
  variant = 'body',
  tone,
  weight,
  language,
  alignStart,
  className = '',
  style,
  ...props
}) {
  const look = VARIANTS[variant];
  const aligned = (language && !alignStart) || /\btext-(center|left|right)\b/.test(className);
  return (
    <NativeText
      role={look.role}
      lang={language}
      accessibilityLanguage={language}
      style={language ? [{ writingDirection: isRightToLeft(language) ? 'rtl' : 'ltr' }, style] : style}
      className={clsx(
        look.size,
        WEIGHTS[weight ?? look.weight],
        TONES[tone ?? look.tone].text,
        !aligned && ALIGN_START,
        className.includes('text-center') && 'web:text-balance',
        !language && mayBeTurnedByName(props.children) && 'web:[direction:inherit]',
        className,
      )}
      {...props}
    />
  );
}
