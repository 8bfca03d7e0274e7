import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { SettingsGroup, SettingsRow } from './SettingsRow';
import { Sheet } from './Sheet';

/** `actions` are `{ label, icon, destructive, onPress }`; false entries are left out. */
export function ActionSheet({ actions, title, visible, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} onClose={onClose} title={title ?? t('moreActions')}>
      <SettingsGroup>
        {actions.filter(Boolean).map((action) => (
          <SettingsRow
            key={action.label}
            {...action}
            chevron={false}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </SettingsGroup>
    </Sheet>
  );
}

/** A "…" button that opens an ActionSheet. With no actions it draws nothing. */
export function ActionMenu({ actions, title, label, icon = Ellipsis }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (!actions.some(Boolean)) return null;
  return (
    <>
      <IconButton icon={icon} label={label ?? t('moreActions')} onPress={() => setOpen(true)} />
      <ActionSheet actions={actions} title={title} visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
