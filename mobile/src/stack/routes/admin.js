import Building2 from 'lucide-react-native/icons/building-2';
import HousePlus from 'lucide-react-native/icons/house-plus';
import Network from 'lucide-react-native/icons/network';
import UsersRound from 'lucide-react-native/icons/users-round';
import { isAdmin } from '#domain/roles.js';

const list = { tab: 'More', allow: isAdmin };
const form = { ...list, hideTabs: true };
const row = (label, icon, order) => ({ section: 'admin', label, icon, order });

export default [
  {
    ...list,
    name: 'Members',
    path: 'admin/members',
    menu: row('admin:members.title', UsersRound, 1),
    load: () => import('@/screens/admin/MembersScreen'),
  },
  { ...form, name: 'Member', path: 'admin/members/:id', load: () => import('@/screens/admin/MemberScreen') },
  { ...form, name: 'Invite', path: 'admin/invite', load: () => import('@/screens/admin/InviteScreen') },
  {
    ...list,
    name: 'Groups',
    path: 'admin/groups',
    menu: row('admin:groups.title', Network, 2),
    load: () => import('@/screens/admin/GroupsScreen'),
  },
  {
    ...form,
    name: 'NewGroup',
    path: 'admin/groups/new',
    load: () => import('@/screens/admin/NewGroupScreen'),
  },
  { ...form, name: 'Group', path: 'admin/groups/:id', load: () => import('@/screens/admin/GroupScreen') },
  {
    ...form,
    name: 'OrganizationSettings',
    path: 'admin/organization',
    menu: row('admin:organization.title', Building2, 3),
    load: () => import('@/screens/admin/OrganizationScreen'),
  },
  {
    ...form,
    name: 'NewOrganization',
    path: 'admin/new-organization',
    allow: (_role, user) => user.isOperator,
    menu: row('admin:newOrganization.title', HousePlus, 99),
    load: () => import('@/screens/admin/NewOrganizationScreen'),
  },
];
