import { sql } from 'kysely';
import { personOf } from '../members/people.js';
import { firstOf, json } from '../shared/sql.js';

/** Returns the author as others see them, which spares a new post from being read back. */
export const insertPost = (ctx, { id, text, media, poll }) =>
  firstOf(
    ctx.db,
    sql`insert into posts (id, org_id, text, media, poll)
        values (${id}, ${ctx.orgId}, ${text}, ${json(media)}, ${poll ? json(poll) : null})
        returning (select ${personOf(ctx, 'own.id')} from (select ${ctx.actor.userId}::uuid as id) own) as author`,
  );

export const findContent = ({ db }, id) =>
  db.selectFrom('posts').select(['text', 'media', 'poll']).where('id', '=', id).executeTakeFirst();

export const updateContent = ({ db, now }, id, { text, media }) =>
  db
    .updateTable('posts')
    .set({ text, media: json(media), editedAt: now })
    .where('id', '=', id)
    .execute();

export const listPostsBy = ({ db, orgId }, userId) =>
  db
    .selectFrom('items as i')
    .innerJoin('posts as p', 'p.id', 'i.id')
    .select(['i.id', 'p.text', 'p.media', 'p.poll', 'i.createdAt', 'p.editedAt'])
    .where('i.orgId', '=', orgId)
    .where('i.authorId', '=', userId)
    .orderBy('i.createdAt')
    .execute();
