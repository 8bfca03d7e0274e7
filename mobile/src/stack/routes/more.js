export default [{ name: 'More', tab: 'More', load: () => import('@/screens/more/MoreScreen') }];
