import { useSelector } from 'react-redux';

import { useScope } from '@/api/scope';

const NONE = [];

/** The signed-in person, or null. */
export const useUser = () => useSelector((state) => state.session.user);

export const useMemberships = () => useSelector((state) => state.session.memberships ?? NONE);

/** The membership in the active organization, or in the one named. */
export function useMembership(chosenOrgId) {
  const { orgId } = useScope(chosenOrgId);
  return useSelector((state) => state.session.memberships?.find((membership) => membership.orgId === orgId));
}
