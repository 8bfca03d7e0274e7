import { randomInt } from 'node:crypto';
import { problem } from '#domain/validation.js';
import { invalid, Refusal } from '#core/errors.js';
import { hashSecret } from '#core/secrets.js';
import { findGroups } from '#repositories/members/groups.js';
import { findOffer, insertLink, listGuestLinks, updateLink } from '#repositories/partners/links.js';
import { checkFuture, lockRoster } from '../members/roster.js';
import { audit } from '../shared/audit.js';
import { switchScope } from '../shared/context.js';
import { createOnce } from '../shared/createOnce.js';
import { announceLinkChange, onOtherSide, syncLink } from './linkedRoster.js';
import { getLink } from './links.js';

const CODE_LIFETIME_MS = 14 * 24 * 3_600_000;
// Without letters that look like digits, since a code may be read out. Twenty of them hold 98 bits.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

const newCode = () =>
  Array.from({ length: 20 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)])
    .join('')
    .match(/.{5}/g)
    .join('-');

const hashCode = (code) => hashSecret(code.toUpperCase().replace(/[\s\p{Dash}]/gu, ''));

async function checkGroup(ctx, groupId, { partner }) {
  const [group] = await findGroups(ctx, [groupId]);
  if (group && !group.archived && (group.kind === 'partner') === partner) return;
  throw invalid({ groupId: problem(partner ? 'partners:needsPartnerGroup' : 'partners:needsStaffGroup') });
}

/** Only the code's hash is kept, so a repeat of the request gets a new code in place of the one that was lost. */
export async function offerGroup(ctx, { clientId, ...terms }) {
  const { db, orgId, now } = ctx;
  const id = await createOnce(ctx, 'link', clientId, async (id) => {
    await checkGroup(ctx, terms.groupId, { partner: true });
    checkFuture(ctx, 'endsAt', terms.endsAt);
    const codeExpiresAt = new Date(+now + CODE_LIFETIME_MS);
    await insertLink(db, { id, orgId, ...terms, status: 'offered', codeExpiresAt, createdAt: now });
    await audit(ctx, 'link.offered', id, terms);
  });
  const link = await getLink(ctx, id);
  const code = link.status === 'offered' ? newCode() : null;
  if (code) await updateLink(db, id, { codeHash: hashCode(code) });
  return { ...link, code };
}

async function readOffer(ctx, code) {
  const offer = await switchScope(ctx, null, (across) => findOffer(across, hashCode(code)));
  if (offer && offer.orgId !== ctx.orgId) return offer;
  throw new Refusal('LINK_CODE_INVALID', { fields: { code: problem('errors:LINK_CODE_INVALID') } });
}

export async function previewOffer(ctx, code) {
  const { hostName, requiresApproval, endsAt } = await readOffer(ctx, code);
  return { orgName: hostName, requiresApproval, endsAt };
}

export async function acceptOffer(ctx, { code, groupId }) {
  const { id, orgId: hostId } = await readOffer(ctx, code);
  await lockRoster(ctx, [hostId]);
  // Again under the lock, since another admin may have used the code meanwhile.
  const offer = await readOffer(ctx, code);
  await checkGroup(ctx, groupId, { partner: false });
  const twin = (link) => link.groupId === offer.groupId && link.guestGroupId === groupId;
  if ((await listGuestLinks(ctx)).some(twin)) throw new Refusal('ALREADY_LINKED');

  const link = await onOtherSide(ctx, hostId, async (host) => {
    await audit(host, 'link.accepted', id);
    announceLinkChange(host, id);
    return updateLink(host.db, id, {
      status: 'active',
      codeHash: null,
      guestOrgId: ctx.orgId,
      guestGroupId: groupId,
    });
  });
  await audit(ctx, 'link.accepted', id, { groupId });
  await syncLink(ctx, link);
  return getLink(ctx, id);
}
