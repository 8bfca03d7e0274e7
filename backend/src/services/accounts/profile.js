import { readCursor, toPage } from '#core/paging.js';
import { updateUser } from '#repositories/accounts/users.js';
import { loadActors } from '../shared/callers.js';
import { askHooks } from '../shared/hooks.js';

export const presentUser = ({ id, email, displayName, avatarUrl, language, isOperator, createdAt }) => ({
  id,
  email,
  displayName,
  avatarUrl,
  language,
  isOperator,
  createdAt,
});

export const changeProfile = async (ctx, changes) =>
  presentUser(await updateUser(ctx.db, ctx.user.id, changes));

function describeMembership(actor, unread) {
  const { name, ...settings } = actor.organization;
  return {
    orgId: actor.orgId,
    orgName: name,
    role: actor.role,
    groupIds: actor.groupIds,
    ...settings,
    unread,
    unreadCount: unread.news + unread.tasks + unread.chat,
  };
}

export async function listMemberships(ctx, { cursor, limit }) {
  const actors = await loadActors(ctx, ctx.user.id, { after: readCursor(cursor, 'id'), limit: limit + 1 });
  const page = toPage(actors, limit, (actor) => [actor.orgId]);
  if (!page.items.length) return page;
  const { news, tasks, chat } = Object.assign({}, ...(await askHooks(ctx, 'countUnread', page.items)));
  const items = page.items.map((actor, n) =>
    describeMembership(actor, { news: news[n], tasks: tasks[n], chat: chat[n] }),
  );
  return { ...page, items };
}
