import KeyRound from 'lucide-react-native/icons/key-round';
import UserRound from 'lucide-react-native/icons/user-round';

export default [
  { name: 'More', tab: 'More', load: () => import('@/screens/more/MoreScreen') },
  {
    name: 'Profile',
    tab: 'More',
    path: 'more/profile',
    hideTabs: true,
    menu: { section: 'settings', label: 'more:profile.title', icon: UserRound, order: -2 },
    load: () => import('@/screens/more/ProfileScreen'),
  },
  {
    name: 'ChangePassword',
    tab: 'More',
    path: 'more/password',
    hideTabs: true,
    menu: { section: 'settings', label: 'more:password.title', icon: KeyRound, order: -1 },
    load: () => import('@/screens/more/PasswordScreen'),
  },
];
