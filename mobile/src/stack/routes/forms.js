import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { isManager } from '#domain/roles.js';

const routes = [
  {
    name: 'Forms',
    path: 'forms',
    offline: true,
    menu: { section: 'main', label: 'forms:title', icon: ClipboardList, order: 2 },
    load: () => import('@/screens/forms/FormsScreen'),
  },
  {
    name: 'FormBuilder',
    path: 'forms/build',
    composer: true,
    allow: isManager,
    load: () => import('@/screens/forms/FormBuilderScreen'),
  },
  {
    name: 'FormFill',
    path: 'forms/:id',
    hideTabs: true,
    offline: true,
    load: () => import('@/screens/forms/FormFillScreen'),
  },
  {
    name: 'FormSent',
    path: 'forms/:id/sent',
    hideTabs: true,
    offline: true,
    load: () => import('@/screens/forms/FormSentScreen'),
  },
  {
    name: 'FormResponses',
    path: 'forms/:id/responses',
    wide: true,
    allow: isManager,
    load: () => import('@/screens/forms/FormResponsesScreen'),
  },
  { name: 'FormResponse', path: 'responses/:id', load: () => import('@/screens/forms/FormResponseScreen') },
];

export default routes.map((route) => ({ tab: 'Tasks', ...route }));
