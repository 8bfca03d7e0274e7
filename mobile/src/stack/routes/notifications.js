import Bell from 'lucide-react-native/icons/bell';

export default [
  {
    name: 'NotificationSettings',
    tab: 'More',
    path: 'more/notifications',
    hideTabs: true,
    menu: { section: 'settings', label: 'notifications:title', icon: Bell, order: 0 },
    load: () => import('@/screens/notifications/NotificationSettingsScreen'),
  },
];
