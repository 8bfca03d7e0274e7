export default [
  { name: 'MyWork', path: 'my-work', offline: true, load: () => import('@/screens/work/MyWorkScreen') },
  {
    name: 'OrgSwitcher',
    path: 'organizations',
    sheet: true,
    load: () => import('@/screens/work/OrgSwitcherScreen'),
  },
];
