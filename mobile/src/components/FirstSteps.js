import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Network from 'lucide-react-native/icons/network';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { useGroups } from '@/api/groups';
import { useIsAlone } from '@/api/members';
import { Section } from './Section';
import { SettingsGroup, SettingsRow } from './SettingsRow';
import { StatusPill } from './StatusPill';

function Steps() {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const hasGroups = useGroups().data?.groups.length > 0;
  const step = (name, icon, screen) => ({
    icon,
    label: t(`firstSteps.${name}`),
    onPress: () => navigation.navigate(screen),
  });
  return (
    <Section title={t('firstSteps.title')}>
      <SettingsGroup>
        <SettingsRow
          {...step('groups', Network, 'NewGroup')}
          trailing={hasGroups && <StatusPill tone="success" icon={CircleCheck} label={t('common:done')} />}
        />
        <SettingsRow {...step('invite', UserPlus, 'Invite')} />
        <SettingsRow {...step('import', FileSpreadsheet, 'StaffImport')} />
      </SettingsGroup>
    </Section>
  );
}

/** For an admin: what to do first, until someone else has been invited. */
export function FirstSteps() {
  return useIsAlone() && <Steps />;
}
