import { found, notFound } from '#core/errors.js';
import { findLink } from '#repositories/partners/links.js';

export const isHost = (orgId, link) => link.orgId === orgId;

/** A link that the context's organization is either side of. */
export const loadLink = async (ctx, id) => found(await findLink(ctx, id));

/** Its terms, and what the host decided about its people, are the host's alone. */
export async function loadHostedLink(ctx, id) {
  const link = await loadLink(ctx, id);
  if (!isHost(ctx.orgId, link)) throw notFound();
  return link;
}
