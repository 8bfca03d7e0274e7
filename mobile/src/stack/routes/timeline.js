import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import { isManager } from '#domain/roles.js';

export default [
  {
    name: 'Timeline',
    tab: 'Timeline',
    path: 'timeline',
    offline: true,
    load: () => import('@/screens/timeline/TimelineScreen'),
  },
  {
    name: 'PostComposer',
    tab: 'Timeline',
    path: 'posts/new',
    composer: true,
    offline: true,
    load: () => import('@/screens/timeline/PostComposerScreen'),
  },
  {
    name: 'Post',
    tab: 'Timeline',
    path: 'posts/:id',
    hideTabs: true,
    offline: true,
    load: () => import('@/screens/timeline/PostScreen'),
  },
  {
    name: 'PostEditor',
    tab: 'Timeline',
    path: 'posts/:id/edit',
    composer: true,
    load: () => import('@/screens/timeline/PostEditorScreen'),
  },
  {
    name: 'Moderation',
    tab: 'More',
    path: 'moderation',
    allow: isManager,
    menu: { section: 'admin', label: 'timeline:moderation.title', icon: MessageSquareWarning, order: 40 },
    load: () => import('@/screens/timeline/ModerationScreen'),
  },
];
