import { useOrgList, useOrgQuery } from './resource';

export const usePeople = ({ q, managersOnly }) =>
  useOrgList({
    kind: 'member',
    path: '/people',
    params: { q, managers: managersOnly, limit: 30 },
    keepPrevious: true,
  });

export const usePeopleById = (userIds) =>
  useOrgQuery({
    kind: 'member',
    path: '/people',
    params: { ids: userIds.join() },
    enabled: userIds.length > 0,
    keepPrevious: true,
  });
