import { problem } from '#domain/validation.js';
import { invalid } from '#core/errors.js';
import { readCursor, toPage } from '#core/paging.js';
import { loadHostedLink } from '#policies/links.js';
import * as people from '#repositories/partners/linkPeople.js';
import { audit } from '../shared/audit.js';
import { announceLinkChange, applyLinks } from './linkedRoster.js';
import { getLink, lockOpenLink } from './links.js';

export async function listLinkPeople(ctx, id, { state, q, cursor, limit }) {
  await loadHostedLink(ctx, id);
  const rows = await people.listLinkPeople(ctx, id, {
    state,
    q,
    after: readCursor(cursor, 'text', 'id'),
    limit: limit + 1,
  });
  return toPage(
    rows,
    limit,
    (row) => [row.sortName, row.userId],
    ({ sortName, ...person }) => person,
  );
}

/** A bar holds for all of the host's links, also after the person has left and rejoined. Approving lifts it. */
export async function decideOnPeople(ctx, id, { userIds, decision }) {
  await lockOpenLink(ctx, id);
  if ((await people.listLinkUserIds(ctx, id, userIds)).length < userIds.length) {
    throw invalid({ userIds: problem('validation:unknownPerson') });
  }
  if (decision === 'approve') await people.approveLinkPeople(ctx, id, userIds);
  await people.barPeople(ctx, userIds, decision === 'bar');
  await applyLinks(ctx, userIds);
  await audit(ctx, decision === 'bar' ? 'link.peopleBarred' : 'link.peopleApproved', id, { userIds });
  announceLinkChange(ctx, id);
  return getLink(ctx, id);
}
