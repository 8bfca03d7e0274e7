import { useOrgQuery } from './resource';

/** All groups that this person may address, in one list. */
export const useGroups = () => useOrgQuery({ kind: 'group', path: '/groups/tree' });
