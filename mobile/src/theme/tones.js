import { colors } from './tokens';

/** Each tone as a colour value, as a text class, and as the classes of a tinted, bordered box. */
export const TONES = {
  ink: { color: colors.ink, text: 'text-ink', box: 'border-line bg-card' },
  muted: { color: colors.muted, text: 'text-muted', box: 'border-line bg-input' },
  accent: { color: colors.accent.DEFAULT, text: 'text-accent', box: 'border-accent-tint bg-accent-row' },
  onAccent: { color: colors.accent.on, text: 'text-accent-on', box: 'border-accent bg-accent' },
  success: {
    color: colors.success.DEFAULT,
    text: 'text-success',
    box: 'border-success-line bg-success-fill',
  },
  warning: {
    color: colors.warning.DEFAULT,
    text: 'text-warning',
    box: 'border-warning-line bg-warning-fill',
  },
  danger: { color: colors.danger.DEFAULT, text: 'text-danger', box: 'border-danger-line bg-danger-fill' },
  draft: { color: colors.draft.DEFAULT, text: 'text-draft', box: 'border-draft-line bg-draft-fill' },
};
