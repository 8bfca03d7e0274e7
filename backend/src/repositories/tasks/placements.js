import { sql } from 'kysely';
import { isPerLocation } from '#domain/tasks.js';
import { isActive } from '../members/people.js';
import { json, plannedAnew } from '../shared/sql.js';

// `who` is a part of the organization: `{ userIds }`, or a range `{ after, upTo }` of user ids.
// A step is `{ task, userIds, adds, deadlines }`: what one task is to follow. Its `deadlines` are
// `{ zones, dueAts, fallback }`: the instant in each zone, and in the organization's own.

const FIRST_ID = '00000000-0000-0000-0000-000000000000';
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/**
 * The rows of a subquery whose `user_id` is among `who`. Each of a list is looked up by key, whatever the planner
 * believes about a task that has only just been sent.
 */
export const rowsAmong = (rows, { userIds, after, upTo }) =>
  userIds
    ? sql`(select r.* ${plannedAnew} from unnest(${userIds}::uuid[]) one,
        lateral (select * from ${rows} r where user_id = one offset 0) r)`
    : sql`(select * from ${rows} r where user_id > ${after ?? FIRST_ID} and user_id <= ${upTo ?? LAST_ID})`;

const stepRow = ({ task, userIds, adds, deadlines }) => ({
  task_id: task.id,
  per_location: isPerLocation(task),
  all_org: task.audience.allOrg,
  group_ids: task.audience.groupIds,
  named_ids: task.audience.userIds,
  user_ids: userIds,
  adds,
  zones: deadlines.zones,
  due_ats: deadlines.dueAts,
  fallback: deadlines.fallback,
});

/** The steps as a table, so that one statement serves any number of tasks. The SQL here expects it as `s`. */
export const stepsTable = (steps) => sql`jsonb_to_recordset(${json(steps.map(stepRow))}) s (
  task_id uuid, per_location boolean, all_org boolean, group_ids uuid[], named_ids uuid[], user_ids uuid[],
  adds boolean, zones text[], due_ats timestamptz[], fallback timestamptz)`;

/** The step's deadline in the group aliased `g`. */
export const dueInGroup = sql`coalesce(s.due_ats[array_position(s.zones, g.inherited_time_zone)], s.fallback)`;

// IS TRUE keeps the list a hash that is built once for the step. As a join, it is read again for every row.
const isIn = (id, ids) => sql`(${id} in (select unnest(${ids}))) is true`;

const isAddressed = (id) => isIn(id, sql`s.group_ids`);

/** A location is targeted if the audience names it, or a group above or inside it. */
const isTargeted = sql`(s.all_org
  or g.id in (select unnest((select path from groups where id = addressed)) from unnest(s.group_ids) addressed)
  or exists (select from unnest(g.path) above where ${isAddressed(sql`above`)}))`;

/**
 * What each person's groups say. Someone reached by no location stands for all of theirs. Sorted, since a hash with
 * two arrays for each person spills to disk.
 */
const groupsOf = (orgId, who) => sql`
  select user_id, bool_or(addressed) as addressed, min(due_at) as due_at,
    coalesce(array_agg(id) filter (where targeted), array_agg(id) filter (where not targeted)) as location_ids
  from (
    select gm.user_id, g.id, ${isAddressed(sql`g.id`)} as addressed, case when gm.direct then ${dueInGroup} end as due_at,
      case when g.kind = 'location' and not g.archived then ${isTargeted} end as targeted
    from ${rowsAmong(sql`(select * from group_members where org_id = ${orgId})`, who)} gm
      join groups g on g.org_id = ${orgId} and g.id = gm.group_id order by gm.user_id offset 0) placement
  where addressed or due_at is not null or targeted is not null group by user_id`;

/** The assignment that each of the step's recipients among `who` should have now. */
export const placed = ({ orgId, now }, who) => sql`
  select user_id, location_ids, counted, case when counted then due_at end as due_at from (
    select user_id, coalesce(location_ids, '{}') as location_ids, coalesce(due_at, s.fallback) as due_at,
      not s.per_location or location_ids is not null or named or role = 'partner' as counted
    from (
      select m.user_id, m.role, ${isIn(sql`m.user_id`, sql`s.named_ids`)} as named
      from ${rowsAmong(sql`(select * from memberships where org_id = ${orgId})`, who)} m where ${isActive(now)}) people
    full join (${groupsOf(orgId, who)}) groups using (user_id)
    where coalesce(role is not null and (named or addressed or s.all_org and role <> 'partner'), false)
  ) recipients`;
