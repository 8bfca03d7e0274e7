import { isAdmin, isPartner } from '#domain/roles.js';
import { GROUP_LIMITS } from '#domain/schemas/members.js';
import { problem } from '#domain/validation.js';
import { listAddressed } from '#repositories/imports/roster.js';
import { listGroupTree } from '#repositories/members/groups.js';
import { listAdminIds } from '#repositories/members/memberships.js';
import { createGroupFinder } from './groupNames.js';

const sameSet = (a, b) => a.length === b.length && a.every((id) => b.includes(id));

/** A blank cell changes nothing. HR does not know who is a partner's contact, so staff keep their partner groups. */
function placeRow(finder, { groups, role, known }) {
  const isPartnerGroup = (id) => finder.byId.get(id).kind === 'partner';
  const found = groups.map((name) => finder.find(name, { forPartner: isPartner(role) }));
  const why = found.find((outcome) => outcome.why)?.why;
  if (why) return { why };
  const named = found.map(({ group }) => group.id);
  if (isPartner(role) && !named.every(isPartnerGroup)) return { why: problem('groups:partnerGroupsOnly') };
  const keeps = (id) =>
    isPartner(role) ? !named.length && isPartnerGroup(id) : !named.length || isPartnerGroup(id);
  return { groupIds: [...new Set([...named, ...(known?.groupIds ?? []).filter(keeps)])] };
}

function actionFor({ known, role, groupIds, displayName, language }) {
  if (!known) return 'invite';
  const prefills =
    !known.userId &&
    ((displayName ?? known.displayName) !== known.displayName ||
      (language ?? known.language) !== known.language);
  return prefills || role !== known.role || !sameSet(groupIds, known.groupIds) ? 'change' : 'none';
}

async function checkAdminRemains(ctx, rows) {
  const adminIds = await listAdminIds(ctx);
  const demoted = rows.filter(({ known, role }) => adminIds.includes(known?.userId) && !isAdmin(role));
  if (demoted.length < adminIds.length) return [];
  return demoted.map(({ row }) => ({ row, column: 'role', why: problem('errors:LAST_ADMIN') }));
}

/** What importing `people` would do to each of them, and the groups that it would make. */
export async function planImport(ctx, people, { newGroupKind }) {
  const groups = await listGroupTree(ctx, null);
  const finder = createGroupFinder(groups, newGroupKind);
  const emails = people.map(({ email }) => email);
  const knownBy = new Map((await listAddressed(ctx, emails)).map((known) => [known.email, known]));
  const rows = people.map((person) => {
    const known = knownBy.get(person.email);
    return { ...person, known, role: person.role ?? known?.role ?? 'member' };
  });

  const problems = await checkAdminRemains(ctx, rows);
  const max = GROUP_LIMITS.perOrganization;
  for (const row of rows.toSorted((a, b) => isPartner(b.role) - isPartner(a.role))) {
    // An import never lets back in someone whom an admin has deactivated.
    if (row.known?.deactivated) {
      row.action = 'skip';
      continue;
    }
    const planned = finder.planned.length;
    const { groupIds, why } = placeRow(finder, row);
    const tooMany =
      finder.planned.length > Math.max(planned, max - groups.length) && problem('groups:tooMany', { max });
    if (why || tooMany) problems.push({ row: row.row, column: 'groups', why: why ?? tooMany });
    Object.assign(row, { groupIds, action: why ? 'skip' : actionFor({ ...row, groupIds }) });
  }
  return { rows, problems, newGroups: finder.planned };
}
