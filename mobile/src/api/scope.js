import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';

/** `<InOrganization value={orgId}>` makes the hooks below it work in that organization, not the active one. */
export const InOrganization = createContext(null);

/** Whose data a hook reads. An `orgId` of null asks for the person's own account, outside any organization. */
export function useScope(orgId) {
  const enclosingOrgId = useContext(InOrganization);
  const userId = useSelector((state) => state.session.user?.id);
  const activeOrgId = useSelector((state) => state.session.activeOrgId);
  return { userId, orgId: orgId === undefined ? (enclosingOrgId ?? activeOrgId) : orgId };
}
