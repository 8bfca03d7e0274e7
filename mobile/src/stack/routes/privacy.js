import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { isAdmin } from '#domain/roles.js';

// Routes whose names start with "Privacy" are also open to someone who has no membership left.
export default [
  {
    name: 'Privacy',
    tab: 'More',
    path: 'more/privacy',
    menu: { section: 'settings', label: 'privacy:title', icon: ShieldCheck, order: 10 },
    load: () => import('@/screens/privacy/PrivacyScreen'),
  },
  {
    name: 'PrivacyDeletion',
    tab: 'More',
    path: 'more/privacy/delete',
    hideTabs: true,
    load: () => import('@/screens/privacy/DeleteAccountScreen'),
  },
  {
    name: 'AuditLog',
    tab: 'More',
    path: 'admin/audit',
    allow: isAdmin,
    menu: { section: 'admin', label: 'privacy:audit.title', icon: ScrollText, order: 7 },
    load: () => import('@/screens/privacy/AuditLogScreen'),
  },
];
