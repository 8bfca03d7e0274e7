import { sql } from 'kysely';
import { searchWords } from '#domain/text.js';
import { PLAN_ANEW } from '#core/database/planner.js';

/** pg would send a JavaScript array as a PostgreSQL one, so JSON goes as text. */
export const json = (value) => sql`${JSON.stringify(value)}::jsonb`;

/** One parameter however many ids there are, so that the statement stays the same. */
export const anyOf = (ids) => sql`any(${ids}::uuid[])`;

/** Whether a column of folded text holds every word of the query. */
export const holdsWords = (column, query) =>
  sql`${column} like all(${searchWords(query).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`)}::text[])`;

/** Whether a language tag could be the one that `matchLanguage` picks for the actor. */
export const suitsReader = ({ language }, tag) => sql`split_part(${tag}, '-', 1) = ${language.split('-')[0]}`;

/**
 * For SQL that no one plan suits: its values decide between a store and the whole organization, or it looks up many
 * rows in a table that one request can grow from a page, where a scan is best, to 100,000 rows.
 */
export const plannedAnew = sql.raw(PLAN_ANEW);

/** A condition that applies only when `value` is given. */
export const andIf = (value, condition) => (value ? sql`and ${condition(value)}` : sql``);

export const rowsOf = async (db, query) => (await query.execute(db)).rows;
export const userIdsOf = async (db, query) => (await rowsOf(db, query)).map(({ userId }) => userId);
export const firstOf = async (db, query) => (await rowsOf(db, query))[0];

/** The number that `countOf` selects for each of the actors, in one statement however many there are. */
export async function countForEach(db, actors, countOf) {
  const counts = actors.map((actor) => sql`(${countOf(actor)})`);
  return (await firstOf(db, sql`select array[${sql.join(counts)}]::integer[] as counts`)).counts;
}
