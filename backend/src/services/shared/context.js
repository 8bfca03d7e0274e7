import { ALL_ORGANIZATIONS } from '#core/database/transact.js';

/**
 * Runs `work(ctx)` in one transaction. A context holds `db`, `orgId`, `now`, `runtime`, and:
 * - `afterCommit(effect)`, for what must not leave before the data is safe;
 * - `enqueue(name, data, { startAfter })` and `enqueueAll(name, dataList)`, for jobs that commit with the data.
 */
async function runUnit(runtime, scope, work, { readOnly } = {}) {
  const effects = [];
  const afterCommit = (effect) => void effects.push(effect);

  const result = await runtime.database.transact({ scope, readOnly }, ({ db, connection, setScope }) => {
    const addJobs = (name, jobs) => {
      afterCommit(() => runtime.jobs.wake(name));
      return runtime.jobs.add(connection, name, jobs);
    };
    return work({
      runtime,
      db,
      orgId: scope === ALL_ORGANIZATIONS ? null : scope,
      now: runtime.now(),
      setScope,
      afterCommit,
      enqueue: (name, data, options) => addJobs(name, [{ data, ...options }]),
      enqueueAll: (name, dataList) =>
        addJobs(
          name,
          dataList.map((data) => ({ data })),
        ),
    });
  });

  for (const effect of effects) {
    // The work is stored, so a failure here must not look like its failure.
    try {
      await effect();
    } catch (err) {
      runtime.log.error({ err }, 'effect after commit failed');
    }
  }
  return result;
}

export const inOrganization = (runtime, orgId, work, options) => runUnit(runtime, orgId, work, options);

/** For accounts, and for jobs that look for due work: the wall between organizations is down. */
export const acrossOrganizations = (runtime, work, options) =>
  runUnit(runtime, ALL_ORGANIZATIONS, work, options);

/**
 * Runs part of the same transaction in another organization, or across all when `orgId` is null. The scope belongs
 * to the connection, so nothing else may use the transaction meanwhile.
 */
export async function switchScope(ctx, orgId, work) {
  await ctx.setScope(orgId ?? ALL_ORGANIZATIONS);
  const result = await work({ ...ctx, orgId, actor: undefined });
  await ctx.setScope(ctx.orgId ?? ALL_ORGANIZATIONS);
  return result;
}
