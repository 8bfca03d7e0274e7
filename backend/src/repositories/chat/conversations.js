import { sql } from 'kysely';
import { CHAT_LIMITS } from '#domain/schemas/chat.js';
import { isActive, personJson } from '../members/people.js';
import { andIf, firstOf, rowsOf } from '../shared/sql.js';
import { unreadMessages } from './participants.js';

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

/** The people in the conversation aliased `p`, in one pass. A direct one keeps the name of whoever left. */
const seats = ({ orgId, now }, othersLimit) => sql`(
  select array_agg(user_id order by user_id) filter (where not has_left) as member_ids,
    bool_or(is_other and present and role = 'partner') as has_partners,
    (array_agg(json_build_object('person', person, 'readSeq', read_seq, 'present', present)
      order by present desc, sort_name, user_id) filter (where is_other and (not has_left or p.pair is not null))
    )[:${othersLimit}::integer] as others,
    (array_agg(person) filter (where user_id = latest.sender_id))[1] as sender
  from (
    select seat.user_id, seat.has_left, seat.read_seq, seat.user_id <> p.user_id as is_other, m.*
    from participants seat, lateral (
      select m.role, m.sort_name, not seat.has_left and ${isActive(now)} as present,
        case when seat.user_id <> p.user_id or seat.user_id = latest.sender_id then ${personJson(now)} end as person
      from memberships m where m.org_id = ${orgId} and m.user_id = seat.user_id offset 0) m
    where seat.conversation_id = p.id) seated)`;

/** The conversations that the actor is in, as the actor sees them. */
const seenByActor = (ctx, { where, limit = 1, othersLimit = CHAT_LIMITS.others }) => sql`
  select p.id, p.org_id, p.title, p.pair is not null as direct, p.last_seq, p.last_message_at, p.read_seq,
    seats.member_ids, seats.has_partners, coalesce(to_json(seats.others), '[]') as others,
    case when p.read_seq < p.last_seq then (select count(*) from ${unreadMessages}) else 0 end as unread_count,
    case when latest.sender_id is not null then json_build_object('sender', seats.sender,
      'text', left(latest.text, ${sql.lit(PREVIEW_LENGTH)}),
      'attachmentCount', jsonb_array_length(latest.attachments), 'deleted', latest.deleted_at is not null)
    end as last_message
  from (
    select c.*, mine.conversation_id, mine.user_id, mine.read_seq
    from participants mine join conversations c on c.id = mine.conversation_id
    where mine.org_id = ${ctx.orgId} and mine.user_id = ${ctx.actor.userId} and not mine.has_left ${where}
    order by c.last_message_at desc, c.id desc limit ${limit}) p
    left join lateral (select * from messages where conversation_id = p.id and seq = p.last_seq offset 0) latest on true,
    lateral ${seats(ctx, othersLimit)} seats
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
