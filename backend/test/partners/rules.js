/** The access rules, written again as plainly as possible and with none of the server's code. */
export function createModel() {
  const groups = new Map(); // id → { org, kind, parentId }
  const own = new Map(); // `${org} ${user}` → { role, active, groupIds }
  const links = []; // { id, host, groupId, guest, guestGroupId }
  const barred = new Set(); // `${org} ${user}`
  const items = []; // { id, kind, org, author, audience, comments: [{ id, author }] }

  const upwards = (id) => (id ? [id, ...upwards(groups.get(id).parentId)] : []);

  function isOnLink(link, user) {
    const home = own.get(`${link.guest} ${user}`);
    return (
      Boolean(home?.active) &&
      home.role !== 'partner' &&
      home.groupIds.flatMap(upwards).includes(link.guestGroupId)
    );
  }

  /** `{ role, groupIds }` if the user has access. */
  function standing(org, user) {
    const key = `${org} ${user}`;
    const byLink = barred.has(key)
      ? []
      : links.filter((link) => link.host === org && isOnLink(link, user)).map((link) => link.groupId);
    const membership = own.get(key) ?? { role: 'partner', active: byLink.length > 0, groupIds: [] };
    const groupIds = [...membership.groupIds.flatMap(upwards), ...byLink];
    return { role: membership.role, active: membership.active, groupIds };
  }

  function knows(org, user, other) {
    const { role, groupIds } = standing(org, user);
    return (
      role !== 'partner' ||
      user === other ||
      standing(org, other).groupIds.some((id) => groupIds.includes(id))
    );
  }

  function reads(user, { org, author, audience }) {
    const { role, active, groupIds } = standing(org, user);
    const named = audience.userIds.includes(user) || audience.groupIds.some((id) => groupIds.includes(id));
    return active && (author === user || named || (audience.allOrg && role !== 'partner'));
  }

  const commentsSeen = (user, post) =>
    post.comments.filter(({ author }) => author === post.author || knows(post.org, user, author));

  return { groups, own, links, barred, items, isOnLink, standing, knows, reads, commentsSeen };
}
