import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EMPTY_AUDIENCE, isEmptyAudience } from '#domain/audiences.js';
import { isManager } from '#domain/roles.js';

import { sendCopies } from '@/api/copies/sending';
import { readDraft, writeDraft } from '@/api/drafts';
import { useScope } from '@/api/scope';

import { useCopies } from './useCopies';
import { useMembership, useMemberships } from './useSession';

const draftKeyOf = (id) => `alsoSend/${id}`;

/**
 * The other organizations that a composer's task or article goes to, with an audience in each. This stays out of
 * the composer's form, whose values reach its own organization. `id` is that of the draft being edited, and
 * `enabled` is false once the item has left its owner's hands.
 */
export function useAlsoSend(kind, id, enabled) {
  const { t } = useTranslation('copies');
  const scope = useScope();
  const home = useMembership();
  const { made, unsent } = useCopies(id);
  const [audiences, setAudiences] = useState(() => readDraft(scope.orgId, draftKeyOf(id)) ?? {});
  const [counts, setCounts] = useState({});
  const [wasChecked, setWasChecked] = useState(false);

  const hasIt = (orgId) => orgId === home.orgId || [...made, ...unsent].some((copy) => copy.orgId === orgId);
  const candidates = useMemberships().filter(
    ({ orgId, role }) => enabled && isManager(role) && !hasIt(orgId),
  );
  const chosen = candidates
    .filter(({ orgId }) => audiences[orgId])
    .map(({ orgId, orgName }) => {
      const audience = audiences[orgId];
      const reachesNobody = isEmptyAudience(audience) || counts[orgId] === 0;
      const error = wasChecked && reachesNobody ? t('validation:audienceEmpty') : undefined;
      return { orgId, orgName, audience, reachesNobody, error };
    });
  const choice = Object.fromEntries(chosen.map(({ orgId, audience }) => [orgId, audience]));
  const names = [home, ...chosen].map(({ orgName }) => orgName);
  const forget = () => writeDraft(scope, draftKeyOf(id), null);

  return {
    candidates,
    chosen,
    hasProblem: chosen.some(({ error }) => error),
    audiences,
    header: chosen.length > 0 && { subtitle: t('sendingIn', { names }) },
    sendLabel: chosen.length > 0 ? t('send', { number: names.length }) : undefined,
    choose: (orgIds) =>
      setAudiences(Object.fromEntries(orgIds.map((orgId) => [orgId, audiences[orgId] ?? EMPTY_AUDIENCE]))),
    address: (orgId, audience) => setAudiences({ ...audiences, [orgId]: audience }),
    noteReach: (orgId, reach) => setCounts((before) => ({ ...before, [orgId]: reach?.count })),
    /** Whether every copy would reach someone. From then on, the fields say which would not. */
    check() {
      setWasChecked(true);
      return !chosen.some(({ reachesNobody }) => reachesNobody);
    },
    /** Keeps the choice on this device, for when that draft is opened again. */
    keepFor: (draftId) => writeDraft(scope, draftKeyOf(draftId), chosen.length ? choice : null),
    forget,
    /** Sends the copies of an item that has just gone out here. Tells whether there were any. */
    async send(saved) {
      if (chosen.length) await sendCopies(kind, saved, choice);
      forget();
      return chosen.length > 0;
    },
  };
}
