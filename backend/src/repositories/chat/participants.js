import { sql } from 'kysely';
import { isActive } from '../members/people.js';
import { anyOf, countForEach, firstOf, rowsOf, userIdsOf } from '../shared/sql.js';

// `conversation` is an id, or a reference to a column that holds one.

export const takesPart = (userId, conversation) => sql`exists (select from participants seat
  where seat.conversation_id = ${conversation} and seat.user_id = ${userId} and not seat.has_left)`;

export const participantIds = (conversation) => sql`array(select seat.user_id from participants seat
  where seat.conversation_id = ${conversation} and not seat.has_left order by seat.user_id)`;

/** Everyone in the conversation, or nothing unless the actor is one of them. */
export async function findParticipantIds({ db, actor }, conversationId) {
  const row = await firstOf(
    db,
    sql`select ${participantIds(conversationId)} as ids where ${takesPart(actor.userId, conversationId)}`,
  );
  return row?.ids;
}

/** Someone who had left a direct conversation comes back to it. */
export const seatParticipants = ({ db, orgId }, conversationId, userIds) =>
  sql`insert into participants (org_id, conversation_id, user_id)
      select ${orgId}, ${conversationId}, unnest(${userIds}::uuid[])
      on conflict (conversation_id, user_id) do update set has_left = false`.execute(db);

/** Moves the actor's read mark forward, never back. Returns the new mark if it moved. */
export const advanceReadMark = ({ db, actor }, conversationId, seq = null) =>
  firstOf(
    db,
    sql`update participants p set read_seq = least(${seq}::integer, c.last_seq) from conversations c
        where c.id = ${conversationId} and p.conversation_id = c.id and p.user_id = ${actor.userId}
          and p.read_seq < least(${seq}::integer, c.last_seq)
        returning p.read_seq as seq`,
  );

/** Whether two memberships may not be in one conversation: one is a partner, and they share no partner group. */
const keptApart = (one, other) => {
  const [a, b] = [sql.ref(one), sql.ref(other)];
  return sql`(${a}.user_id <> ${b}.user_id and 'partner' in (${a}.role, ${b}.role) and not exists (
    select from group_members mine join group_members theirs using (org_id, group_id)
    where mine.org_id = ${a}.org_id and mine.user_id = ${a}.user_id and theirs.user_id = ${b}.user_id))`;
};

export const anyKeptApart = async ({ db, orgId }, userIds) =>
  Boolean(
    await firstOf(
      db,
      sql`select 1 from memberships guest join memberships m using (org_id)
          where org_id = ${orgId} and guest.role = 'partner' and guest.user_id = ${anyOf(userIds)}
            and m.user_id = ${anyOf(userIds)} and ${keptApart('guest', 'm')} limit 1`,
    ),
  );

const unseat = ({ db, orgId }, userIds, condition) =>
  rowsOf(
    db,
    sql`update participants p set has_left = true from memberships leaver
        where p.org_id = ${orgId} and p.user_id = ${anyOf(userIds)} and not p.has_left
          and leaver.org_id = p.org_id and leaver.user_id = p.user_id and ${condition}
        returning p.conversation_id, ${participantIds(sql.ref('p.conversation_id'))} as member_ids`,
  );

/**
 * Takes these people, either the partners or the staff among them, out of each conversation with an active person
 * from whom they are kept apart. Returns those conversations, with who was in them until now.
 */
export const unseatKeptApart = (ctx, userIds, { partners }) =>
  unseat(
    ctx,
    userIds,
    sql`(leaver.role = 'partner') = ${partners} and exists (
      select from participants other join memberships m using (org_id, user_id)
      where other.conversation_id = p.conversation_id and not other.has_left and ${isActive(ctx.now)}
        and ${keptApart('leaver', 'm')})`,
  );

export const unseatEverywhere = (ctx, userId) => unseat(ctx, [userId], sql`true`);

/** The messages that await the participant aliased `p`. */
export const unreadMessages = sql`messages unread where unread.conversation_id = p.conversation_id
  and unread.seq > p.read_seq and unread.sender_id <> p.user_id and unread.deleted_at is null`;

export const countUnreadMessages = ({ db }, actors) =>
  countForEach(
    db,
    actors,
    ({
      orgId,
      userId,
    }) => sql`select coalesce(sum((select count(*) from ${unreadMessages})), 0) from participants p
      where p.org_id = ${orgId} and p.user_id = ${userId} and not p.has_left`,
  );

export function listWithUnread({ db }, conversationId) {
  return userIdsOf(
    db,
    sql`select p.user_id from participants p
        where p.conversation_id = ${conversationId} and not p.has_left and exists (select from ${unreadMessages})`,
  );
}
