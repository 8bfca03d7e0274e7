export default [
  { name: 'MyWork', path: 'my-work', offline: true, load: () => import('@/screens/work/MyWorkScreen') },
  { name: 'Copies', path: 'copies/:id', load: () => import('@/screens/work/CopiesScreen') },
  {
    name: 'OrgSwitcher',
    path: 'organizations',
    sheet: true,
    load: () => import('@/screens/work/OrgSwitcherScreen'),
  },
];
