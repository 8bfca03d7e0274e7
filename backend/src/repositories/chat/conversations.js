import { sql } from 'kysely';
import { isActive, personJson, personOf } from '../members/people.js';
import { andIf, firstOf, rowsOf } from '../shared/sql.js';
import { participantIds, unreadMessages } from './participants.js';

const PREVIEW_LENGTH = 140;

/** Returns the id of the conversation: for a pair that has one already, that one's. */
export async function insertConversation({ db, orgId, now }, { id, title, pair }) {
  const row = await firstOf(
    db,
    sql`insert into conversations (id, org_id, title, pair, last_message_at)
        values (${id}, ${orgId}, ${title}, ${pair}::uuid[], ${now})
        on conflict (org_id, pair) do update set title = conversations.title returning id`,
  );
  return row.id;
}

const otherSeats = sql`participants other join memberships m using (org_id, user_id)
  where other.conversation_id = p.id and other.user_id <> p.user_id`;

/** The conversations that the actor is in, as the actor sees them. A direct one keeps the name of whoever left. */
const seenByActor = (ctx, { where, limit = 1, othersLimit = null }) => sql`
  select p.id, p.org_id, p.title, p.pair is not null as direct, p.last_seq, p.last_message_at, p.read_seq,
    ${participantIds(sql.ref('p.id'))} as member_ids,
    (select count(*) from ${unreadMessages}) as unread_count,
    exists (select from ${otherSeats} and not other.has_left and m.role = 'partner' and ${isActive(ctx.now)})
      as has_partners,
    (select coalesce(json_agg(seat), '[]') from (
      select ${personJson(ctx.now)} as person, other.read_seq as "readSeq",
        not other.has_left and ${isActive(ctx.now)} as present
      from ${otherSeats} and (not other.has_left or p.pair is not null)
      order by present desc, m.sort_name, m.user_id limit ${othersLimit}) seat) as others,
    (select json_build_object('sender', ${personOf(ctx, 'latest.sender_id')},
        'text', left(latest.text, ${sql.lit(PREVIEW_LENGTH)}),
        'attachmentCount', jsonb_array_length(latest.attachments), 'deleted', latest.deleted_at is not null)
      from messages latest where latest.conversation_id = p.id and latest.seq = p.last_seq) as last_message
  from (
    select c.*, mine.conversation_id, mine.user_id, mine.read_seq
    from participants mine join conversations c on c.id = mine.conversation_id
    where mine.org_id = ${ctx.orgId} and mine.user_id = ${ctx.actor.userId} and not mine.has_left ${where}
    order by c.last_message_at desc, c.id desc limit ${limit}) p
  order by p.last_message_at desc, p.id desc`;

export const findOwnConversation = (ctx, id) =>
  firstOf(ctx.db, seenByActor(ctx, { where: sql`and c.id = ${id}` }));

export function listOwnConversations(ctx, { before, ...limits }) {
  const where = andIf(before, ([time, id]) => sql`(c.last_message_at, c.id) < (${time}, ${id})`);
  return rowsOf(ctx.db, seenByActor(ctx, { where, ...limits }));
}

export const listConversationsOf = ({ db, orgId }, userId) =>
  rowsOf(
    db,
    sql`select c.id, c.title, p.read_seq, p.has_left from participants p
        join conversations c on c.id = p.conversation_id
        where p.org_id = ${orgId} and p.user_id = ${userId} order by c.id`,
  );
