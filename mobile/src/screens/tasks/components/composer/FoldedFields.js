import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SettingsRow } from '@/components/SettingsRow';

/** Fields that most tasks leave alone, behind a row that sums them up. A problem in one of `names` opens it. */
export function FoldedFields({ control, names, icon, title, summary, children }) {
  const [open, setOpen] = useState(false);
  const { errors } = useFormState({ control, name: names });
  if (!open && names.some((name) => errors[name])) setOpen(true);
  return (
    <Card flush>
      <SettingsRow
        icon={icon}
        label={title}
        description={summary}
        aria-expanded={open}
        chevron={false}
        trailing={<Icon icon={open ? ChevronUp : ChevronDown} size={18} />}
        onPress={() => setOpen(!open)}
      />
      {open && <View className="gap-4 px-4 pb-4">{children}</View>}
    </Card>
  );
}
