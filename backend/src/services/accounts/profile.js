import { readCursor, toPage } from '#core/paging.js';
import { updateUser } from '#repositories/accounts/users.js';
import { loadActors } from '../shared/callers.js';
import { switchScope } from '../shared/context.js';
import { callHooks } from '../shared/hooks.js';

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

async function describeMembership(ctx, actor) {
  const counts = await switchScope(ctx, actor.orgId, (inside) =>
    callHooks({ ...inside, actor }, 'countUnread'),
  );
  const unread = Object.assign({ news: 0, tasks: 0, chat: 0 }, ...counts);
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
  const items = [];
  for (const actor of page.items) items.push(await describeMembership(ctx, actor));
  return { ...page, items };
}
