import { isManager } from '#domain/roles.js';

const routes = [
  { name: 'Tasks', offline: true, load: () => import('@/screens/tasks/TasksScreen') },
  {
    name: 'TaskComposer',
    path: 'tasks/new',
    composer: true,
    offline: true,
    allow: isManager,
    load: () => import('@/screens/tasks/TaskComposerScreen'),
  },
  {
    name: 'Task',
    path: 'tasks/:id',
    hideTabs: true,
    offline: true,
    load: () => import('@/screens/tasks/TaskScreen'),
  },
  {
    name: 'TaskProgress',
    path: 'tasks/:id/progress',
    hideTabs: true,
    allow: isManager,
    load: () => import('@/screens/tasks/TaskProgressScreen'),
  },
  {
    name: 'Assignment',
    path: 'tasks/:id/people/:userId',
    hideTabs: true,
    load: () => import('@/screens/tasks/AssignmentScreen'),
  },
];

export default routes.map((route) => ({ tab: 'Tasks', ...route }));
