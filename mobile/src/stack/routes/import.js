import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { isAdmin } from '#domain/roles.js';

export default [
  {
    name: 'StaffImport',
    tab: 'More',
    path: 'admin/import',
    allow: isAdmin,
    hideTabs: true,
    menu: { section: 'admin', label: 'import:title', icon: FileSpreadsheet, order: 6 },
    load: () => import('@/screens/import/StaffImportScreen'),
  },
];
