import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Eye from 'lucide-react-native/icons/eye';
import LogOut from 'lucide-react-native/icons/log-out';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { isAdmin } from '#domain/roles.js';
import { FirstSteps } from '@/components/FirstSteps';
import { TabScreen } from '@/components/screen/TabScreen';
import { Section } from '@/components/Section';
import { SettingsGroup, SettingsRow } from '@/components/SettingsRow';
import { MenuContext } from '@/context/MenuContext';
import { useOpenItemId } from '@/context/OpenItemContext';
import { useHasSeveralOrganizations, useMembership } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';
import { LanguageRow } from './components/LanguageRow';
import { ProfileSummary } from './components/ProfileSummary';

const orderOf = ({ menu }) => menu.order ?? 0;

export default function MoreScreen({ navigation }) {
  const { t } = useTranslation('more');
  const routes = useContext(MenuContext);
  const { orgName, readTracking, role } = useMembership();
  const hasOtherOrganizations = useHasSeveralOrganizations();
  const openName = useOpenItemId();
  const signOut = useSignOut();

  const rowsOf = (section) =>
    routes
      .filter(({ menu }) => menu.section === section)
      .sort((a, b) => orderOf(a) - orderOf(b))
      .map(({ name, menu }) => (
        <SettingsRow
          key={name}
          icon={menu.icon}
          label={t(menu.label)}
          selected={name === openName}
          onPress={() => navigation.navigate(name)}
        />
      ));
  const [mainRows, adminRows] = [rowsOf('main'), rowsOf('admin')];

  return (
    <TabScreen title={t('common:tabs.More')} scroll>
      <ProfileSummary onPress={() => navigation.navigate('Profile')} />
      {isAdmin(role) && <FirstSteps />}
      {mainRows.length > 0 && <SettingsGroup>{mainRows}</SettingsGroup>}
      {adminRows.length > 0 && (
        <Section title={t('administration')}>
          <SettingsGroup>{adminRows}</SettingsGroup>
        </Section>
      )}
      <Section title={t('settings')}>
        <SettingsGroup>
          <LanguageRow />
          {rowsOf('settings')}
        </SettingsGroup>
      </Section>
      <Section title={orgName}>
        <SettingsGroup>
          {hasOtherOrganizations && (
            <SettingsRow
              icon={ArrowLeftRight}
              label={t('switchOrganization')}
              onPress={() => navigation.navigate('OrgSwitcher')}
            />
          )}
          <SettingsRow
            icon={Eye}
            label={t('readTracking.title')}
            description={t(`readTracking.${readTracking}`)}
          />
        </SettingsGroup>
      </Section>
      <SettingsGroup>
        <SettingsRow destructive chevron={false} icon={LogOut} label={t('signOut')} onPress={signOut} />
      </SettingsGroup>
    </TabScreen>
  );
}
