import { sql } from 'kysely';
import { countedLanguage } from '../members/people.js';
import { anyOf, firstOf, rowsOf } from '../shared/sql.js';
import { readersOf, withReads } from './readers.js';

/** Stand where a location's id or a language would: for people without a location, and for those who came later. */
export const NO_LOCATION = 'none';
export const ADDED_LATER = 'later';

const placements = (orgId) => sql`select gm.user_id, g.id, g.sort_name, gm.direct
  from group_members gm join groups g on g.id = gm.group_id
  where gm.org_id = ${orgId} and g.org_id = ${orgId} and g.kind = 'location' and not g.archived`;

/** Someone in several locations is put in one, as cells that overlap could be subtracted from each other. */
export const insertCohorts = (ctx, article, defaultLanguage) =>
  sql`insert into article_cohorts (org_id, article_id, location_id, language, user_ids)
      select ${ctx.orgId}, ${article.id}, location_id, language, array_agg(user_id) from (
        select distinct on (m.user_id) m.user_id, p.id as location_id, ${countedLanguage(defaultLanguage)} as language
        from ${readersOf(ctx, article)} m left join (${placements(ctx.orgId)}) p using (user_id)
        order by m.user_id, p.direct desc, p.sort_name, p.id) placed
      group by location_id, language`.execute(ctx.db);

// What follows counts the rows of `readers`: everyone whom the article is for now, with their language and read.

/** The parts that domain/news/cells.js takes. */
const cohortParts = (article) => sql`
  select case when c.language is null then ${ADDED_LATER} else coalesce(c.location_id::text, ${NO_LOCATION}) end
      as location, coalesce(c.language, ${ADDED_LATER}) as language,
    count(c.user_id) as size, count(readers.user_id) as recipients, count(read_at) as read
  from (select location_id, language, unnest(user_ids) as user_id from article_cohorts where article_id = ${article.id}) c
    full join readers on readers.user_id = c.user_id
  group by c.location_id, c.language order by c.location_id, c.language`;

/** By the groups as they are now. Someone in several locations counts in each. */
const byLocation = (orgId) => sql`
  select coalesce(p.id::text, ${NO_LOCATION}) as location, count(*) as recipients, count(read_at) as read
  from readers left join (${placements(orgId)}) p using (user_id) group by p.id`;

const byLanguage = sql`select language, count(*) as recipients, count(read_at) as read from readers group by language`;

/** Reads per period since publication. Periods are hours at first, and grow with the article's age. */
const byPeriod = ({ publishedAt }) => sql`
  select ${publishedAt}::timestamptz + hours * interval '1 hour' as "end", sum(read) as read from (
    select floor(date_part('epoch', read_at - ${publishedAt}::timestamptz) / 3600)::integer as age, count(*) as read
    from readers where read_at is not null group by age) hourly,
    lateral (select case when age < 48 then age + 1 when age < 24 * 30 then (age / 24 + 1) * 24
      else (age / 168 + 1) * 168 end) period (hours)
  group by hours order by hours`;

/**
 * Reads by period, and either by the `parts` of the audience at publication or, if readers are `named`, `byLocation`
 * and `byLanguage`. One statement, so that the readers are found once.
 */
export async function countReads(ctx, article, { named, defaultLanguage }) {
  const counts = named ? { byLocation: byLocation(ctx.orgId), byLanguage } : { parts: cohortParts(article) };
  const columns = Object.entries({ ...counts, periods: byPeriod(article) }).map(
    ([name, rows]) =>
      sql`(select coalesce(json_agg(counted), '[]') from (${rows}) counted) as ${sql.id(name)}`,
  );
  const { periods, ...cells } = await firstOf(
    ctx.db,
    sql`with readers as materialized (
          select m.user_id, ${countedLanguage(defaultLanguage)} as language, r.read_at
          from ${readersOf(ctx, article)} m ${withReads(article)})
        select ${sql.join(columns)}`,
  );
  return { ...cells, periods: periods.map(({ end, read }) => ({ end: new Date(end), read })) };
}

export const listLocations = ({ db, orgId }, ids) =>
  rowsOf(
    db,
    sql`select id, name, path from groups where org_id = ${orgId} and id = ${anyOf(ids)} order by sort_name`,
  );
