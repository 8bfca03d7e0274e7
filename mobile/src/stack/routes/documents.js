import FolderOpen from 'lucide-react-native/icons/folder-open';
import { isAdmin } from '#domain/roles.js';

const library = { tab: 'More', offline: true, load: () => import('@/screens/documents/DocumentsScreen') };

export default [
  {
    ...library,
    name: 'Documents',
    path: 'documents',
    menu: { section: 'main', label: 'documents:title', icon: FolderOpen, order: 0 },
  },
  { ...library, name: 'DocumentFolder', path: 'documents/folder' },
  {
    name: 'DocumentComposer',
    tab: 'More',
    path: 'documents/edit',
    composer: true,
    allow: isAdmin,
    load: () => import('@/screens/documents/DocumentComposerScreen'),
  },
  {
    name: 'Document',
    tab: 'More',
    path: 'documents/:id',
    hideTabs: true,
    offline: true,
    load: () => import('@/screens/documents/DocumentScreen'),
  },
];
