import Bot from 'lucide-react-native/icons/bot';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { languageName } from '@/i18n/format';
import { Chip, ChipRow } from '../Chip';
import { AddLanguageSheet } from './AddLanguageSheet';

const MARKS = { problem: { icon: TriangleAlert, tone: 'danger' }, machine: { icon: Bot, tone: 'draft' } };

/**
 * Chooses which of the `tags` is being edited, or adds one: a `missing` one with a tap, or any other.
 * `markOf(tag)` can give 'problem' or 'machine'.
 */
export function LanguageChips({ original, tags, missing, chosen, markOf, onChoose, onAdd }) {
  const { t } = useTranslation('translations');
  const [picking, setPicking] = useState(false);
  return (
    <ChipRow>
      {tags.map((tag) => (
        <Chip
          key={tag}
          aria-pressed={tag === chosen}
          label={languageName(tag)}
          {...MARKS[markOf?.(tag)]}
          {...(tag === chosen && { tone: 'onAccent' })}
          onPress={() => onChoose(tag)}
        />
      ))}
      {missing.map(({ language, count }) => (
        <Chip
          key={language}
          icon={Plus}
          tone="warning"
          label={`${languageName(language)} · ${t('news:languages.readers', { count })}`}
          onPress={() => onAdd(language)}
        />
      ))}
      <Chip icon={Plus} tone="muted" label={t('add')} onPress={() => setPicking(true)} />
      {picking && <AddLanguageSheet original={original} onAdd={onAdd} onClose={() => setPicking(false)} />}
    </ChipRow>
  );
}
