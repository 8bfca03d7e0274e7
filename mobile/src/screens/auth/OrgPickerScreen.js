import { useQuery } from '@tanstack/react-query';
import Building2 from 'lucide-react-native/icons/building-2';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { membershipsQuery } from '@/api/memberships';
import { switchOrganization } from '@/api/openItem';
import { Button } from '@/components/Button';
import { OrganizationList } from '@/components/OrganizationList';
import { QueryFallback } from '@/components/query/QueryFallback';
import { useSignOut } from '@/hooks/useSignOut';

import { AuthPage } from './components/AuthPage';

/** For someone who is signed in and has no active organization: several to choose from, or none. */
export function OrgPickerScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { user, memberships } = useSelector((state) => state.session);
  const query = useQuery(membershipsQuery(user.id));
  const signOut = useSignOut();
  const signOutButton = <Button variant="text" label={t('signOut')} onPress={signOut} />;

  if (memberships?.length === 0) {
    return (
      <AuthPage icon={UserX} title={t('noMembership.title')} subtitle={t('noMembership.subtitle')}>
        <Button
          variant="secondary"
          label={t('noMembership.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
        {signOutButton}
      </AuthPage>
    );
  }
  return (
    <AuthPage icon={Building2} title={t('picker.title')} subtitle={t('picker.subtitle')}>
      {memberships ? (
        <OrganizationList onChoose={switchOrganization} />
      ) : (
        <QueryFallback query={query} shimmerCount={2} />
      )}
      {signOutButton}
    </AuthPage>
  );
}
