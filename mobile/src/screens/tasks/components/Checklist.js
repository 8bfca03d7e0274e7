import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckboxField } from '@/components/fields/CheckboxField';
import { Section } from '@/components/Section';
import { SettingsGroup, SettingsRow } from '@/components/SettingsRow';

/** `anchor(id)` gives the ref by which an item is scrolled to. */
export function Checklist({ items, work: { checkedIds, missingIds, toggle }, anchor }) {
  const { t } = useTranslation('tasks');
  if (!items.length) return null;
  return (
    <Section title={t('checklist')}>
      {items.map(({ id, text, required }) => (
        <View key={id} ref={anchor(id)} collapsable={false}>
          <CheckboxField
            label={text}
            hint={required ? t('required') : undefined}
            value={checkedIds.includes(id)}
            onChange={() => toggle(id)}
            error={missingIds.includes(id) ? t('problems.tickMissing') : undefined}
          />
        </View>
      ))}
    </Section>
  );
}

/** A checklist to read. Disabled boxes would be too dim for that. */
export function FixedChecklist({ items, checkedIds }) {
  const { t } = useTranslation('tasks');
  if (!items.length) return null;
  return (
    <Section title={t('checklist')}>
      <SettingsGroup>
        {items.map(({ id, text }) => (
          <SettingsRow
            key={id}
            accessible
            role="checkbox"
            aria-disabled
            aria-checked={checkedIds.includes(id)}
            icon={checkedIds.includes(id) ? SquareCheck : Square}
            label={text}
          />
        ))}
      </SettingsGroup>
    </Section>
  );
}
