import { sql } from 'kysely';
import { personOf } from '../members/people.js';
import { andIf, anyOf, firstOf, json, rowsOf } from '../shared/sql.js';
import { participantIds, takesPart } from './participants.js';

const columns = (
  ctx,
) => sql`x.id, x.org_id, x.conversation_id, x.seq, x.sender_id, x.client_id, x.text, x.attachments,
  x.sent_at, x.edited_at, x.deleted_at, ${personOf(ctx, 'x.sender_id')} as sender`;

/**
 * Checks that the actor is in the conversation, numbers the message and stores it, in one statement. The row lock
 * makes senders take turns. A repeated `clientId` gives the earlier message, with its own id, and uses no number.
 */
export const appendMessage = (ctx, { id, conversationId, clientId, text, attachments }) =>
  firstOf(
    ctx.db,
    sql`with turn as (
          select last_seq + 1 as seq from conversations
          where id = ${conversationId} and ${takesPart(ctx.actor.userId, conversationId)} for no key update
        ), stored as (
          insert into messages (id, org_id, conversation_id, seq, sender_id, client_id, text, attachments, sent_at)
          select ${id}, ${ctx.orgId}, ${conversationId}, seq, ${ctx.actor.userId}, ${clientId}, ${text},
            ${json(attachments)}, ${ctx.now} from turn
          on conflict (sender_id, org_id, client_id) do update set client_id = messages.client_id
          returning *
        ), counted as (
          update conversations c set last_seq = stored.seq, last_message_at = stored.sent_at from stored
          where stored.id = ${id} and c.id = stored.conversation_id
        )
        select ${columns(ctx)}, ${participantIds(conversationId)} as member_ids from stored x`,
  );

export const listMessages = (ctx, conversationId, { before, limit }) =>
  rowsOf(
    ctx.db,
    sql`select ${columns(ctx)} from messages x
        where x.conversation_id = ${conversationId} ${andIf(before, ([seq]) => sql`x.seq < ${seq}`)}
        order by x.seq desc limit ${limit}`,
  );

export const findMessageInOwnConversations = ({ db, actor }, ids) =>
  firstOf(
    db,
    sql`select x.id from messages x
        where x.id = ${anyOf(ids)} and ${takesPart(actor.userId, sql.ref('x.conversation_id'))} limit 1`,
  );

export const lockMessage = (ctx, conversationId, id) =>
  firstOf(
    ctx.db,
    sql`select ${columns(ctx)} from messages x
        where x.id = ${id} and x.conversation_id = ${conversationId} for no key update of x`,
  );

export const replaceMessage = (db, { id, text, attachments, editedAt, deletedAt }) =>
  db
    .updateTable('messages')
    .set({ text, attachments: json(attachments), editedAt, deletedAt })
    .where('id', '=', id)
    .execute();

export const listMessagesBy = ({ db, orgId }, userId) =>
  rowsOf(
    db,
    sql`select id, conversation_id, text, attachments, sent_at, edited_at from messages
        where org_id = ${orgId} and sender_id = ${userId} and deleted_at is null order by id`,
  );
