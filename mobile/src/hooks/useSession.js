import { replaceEqualDeep } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import { useScope } from '@/api/scope';

const NONE = [];

/** The signed-in person, or null. */
export const useUser = () => useSelector((state) => state.session.user);

export const useMemberships = () => useSelector((state) => state.session.memberships ?? NONE);

const membershipIn = (state, orgId) => state.session.memberships?.find((each) => each.orgId === orgId);
const withoutCounts = ({ unread, unreadCount, ...membership }) => membership;
const isEqual = (a, b) => replaceEqualDeep(a, b) === a;

/** The membership in the active organization, or in the one named. Its counts are left out: they change all day. */
export function useMembership(chosenOrgId) {
  const { orgId } = useScope(chosenOrgId);
  return useSelector((state) => {
    const membership = membershipIn(state, orgId);
    return membership && withoutCounts(membership);
  }, isEqual);
}

/** How many `news`, `tasks` or `chat` items wait in the active organization. */
export function useUnread(kind) {
  const { orgId } = useScope();
  return useSelector((state) => membershipIn(state, orgId)?.unread?.[kind]);
}

export const useHasSeveralOrganizations = () => useSelector((state) => state.session.memberships?.length > 1);
