import { sql } from 'kysely';
import { countedLanguage } from '../members/people.js';
import { anyOf, rowsOf } from '../shared/sql.js';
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

/** The current readers, as the parts that domain/news/cells.js takes. */
export const listCohortParts = (ctx, article) =>
  rowsOf(
    ctx.db,
    sql`select case when c.language is null then ${ADDED_LATER} else coalesce(c.location_id::text, ${NO_LOCATION}) end
            as location, coalesce(c.language, ${ADDED_LATER}) as language,
          count(c.user_id) as size, count(now.user_id) as recipients, count(now.read_at) as read
        from (select location_id, language, unnest(user_ids) as user_id from article_cohorts
            where article_id = ${article.id}) c
          full join (select m.user_id, r.read_at from ${readersOf(ctx, article)} m ${withReads(article)}) now
            on now.user_id = c.user_id
        group by c.location_id, c.language order by 1, 2`,
  );

/** By the groups as they are now. Someone in several locations counts in each. */
export const countReadsByLocation = (ctx, article) =>
  rowsOf(
    ctx.db,
    sql`select coalesce(p.id::text, ${NO_LOCATION}) as location, count(*) as recipients, count(r.user_id) as read
        from ${readersOf(ctx, article)} m ${withReads(article)}
          left join (${placements(ctx.orgId)}) p on p.user_id = m.user_id
        group by p.id`,
  );

export const countReadsByLanguage = (ctx, article, defaultLanguage) =>
  rowsOf(
    ctx.db,
    sql`select ${countedLanguage(defaultLanguage)} as language, count(*) as recipients, count(r.user_id) as read
        from ${readersOf(ctx, article)} m ${withReads(article)} group by 1`,
  );

/** Reads per period since publication. Periods are hours at first, and grow with the article's age. */
export const countReadsOverTime = (ctx, article) =>
  rowsOf(
    ctx.db,
    sql`select ${article.publishedAt}::timestamptz + hours * interval '1 hour' as "end", count(*) as read from (
          select case when age < 48 then age + 1 when age < 24 * 30 then (age / 24 + 1) * 24
            else (age / 168 + 1) * 168 end as hours
          from ${readersOf(ctx, article)} m join article_reads r on r.article_id = ${article.id} and r.user_id = m.user_id,
            lateral (select floor(date_part('epoch', r.read_at - ${article.publishedAt}::timestamptz) / 3600)::integer) a (age)
        ) reads group by hours order by hours`,
  );

export const listLocations = ({ db, orgId }, ids) =>
  rowsOf(
    db,
    sql`select id, name, path from groups where org_id = ${orgId} and id = ${anyOf(ids)} order by sort_name`,
  );
