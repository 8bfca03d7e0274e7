import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { describe, it } from 'node:test';
import { sql } from 'kysely';
import { acrossOrganizations, inOrganization } from '#services/shared/context.js';
import { createTestDatabase, POSTGRES_URL, runOnPostgres } from '#testing/database.js';
import { startServer, useServer } from '#testing/server.js';

async function assertWallHolds(server) {
  const [ours, theirs] = [await server.addOrganization(), await server.addOrganization()];
  await ours.addGroup('Our store');
  const { id } = await theirs.addGroup('Their store');
  const inOurs = (query) => inOrganization(server.runtime, ours.id, ({ db }) => query.execute(db));

  assert.deepEqual((await inOurs(sql`select name from groups`)).rows, [{ name: 'Our store' }]);
  assert.deepEqual((await inOurs(sql`select user_id from memberships`)).rows, [{ userId: ours.admin.id }]);
  assert.deepEqual((await inOurs(sql`select email from users`)).rows, []);
  assert.deepEqual(
    (await inOurs(sql`update groups set name = 'Taken' where id = ${id} returning id`)).rows,
    [],
  );
  await assert.rejects(inOurs(sql`update groups set org_id = ${theirs.id}`), { code: '42501' });
  assert.equal((await theirs.admin.get(`/groups/${id}`)).name, 'Their store');
}

const server = await useServer();

describe('a query without its organization filter', () => {
  it('finds nothing of another organization when the server connects as a superuser', async () => {
    assert.ok(server.runtime.database.needsRestrictedRole);
    await assertWallHolds(server);
  });

  const skip = !POSTGRES_URL && 'needs TEST_DATABASE_URL';
  it('finds nothing of another organization when a plain role owns the tables', { skip }, async () => {
    const role = `owner_${randomBytes(6).toString('hex')}`;
    const database = await createTestDatabase();
    await runOnPostgres(
      `CREATE ROLE ${role} LOGIN PASSWORD '${role}'; ALTER DATABASE ${database.name} OWNER TO ${role}`,
    );
    const url = Object.assign(new URL(database.url), { username: role, password: role });
    const owned = await startServer({ DATABASE_URL: url.href });
    try {
      assert.equal(owned.runtime.database.needsRestrictedRole, false);
      await assertWallHolds(owned);
    } finally {
      await owned.close();
      await database.drop();
      await runOnPostgres(`DROP ROLE ${role}`);
    }
  });
});

it('forces row-level security on every table that names an organization', async () => {
  const { rows } = await server.runtime.database.pool.query(`
    select relname, relforcerowsecurity as forced from pg_class c join pg_attribute a on a.attrelid = c.oid
    where relkind = 'r' and attname = 'org_id'`);
  assert.ok(rows.length > 5);
  assert.deepEqual(
    rows.filter(({ forced }) => !forced),
    [],
  );
});

it('keeps the audit log append-only', async () => {
  for (const change of [sql`update audit_entries set action = 'x'`, sql`delete from audit_entries`]) {
    await assert.rejects(
      acrossOrganizations(server.runtime, ({ db }) => change.execute(db)),
      /append-only/,
    );
  }
});

it('sends no job and no event for work that is undone', async () => {
  const effects = [];
  const undone = acrossOrganizations(server.runtime, async (ctx) => {
    await ctx.enqueue('mail-account-link', { purpose: 'undone' });
    ctx.afterCommit(() => effects.push('left'));
    throw new Error('undo');
  });
  await assert.rejects(undone, /undo/);
  const { rows } = await server.runtime.database.pool.query(
    `select id from pgboss.job where data->>'purpose' = 'undone'`,
  );
  assert.deepEqual([rows, effects], [[], []]);
});

it('answers a list for who the caller is now, and not for who they were last time', async () => {
  const org = await server.addOrganization();
  const [north, south] = [await org.addGroup('North'), await org.addGroup('South')];
  const mia = await org.addPerson('Mia', { groupIds: [north.id] });
  await org.addPerson('Sam', { groupIds: [south.id] });
  for (const { id, name } of [north, south]) {
    await org.admin.post('/posts', { text: name, audience: { groupIds: [id] } });
  }
  const feed = async () => (await mia.get('/posts')).items.map(({ text }) => text);

  assert.deepEqual([await feed(), await feed()], [['North'], ['North']]);
  await org.admin.patch(`/members/${mia.id}`, { groupIds: [south.id] });
  assert.deepEqual(await feed(), ['South']);
  await org.admin.patch(`/members/${mia.id}`, { status: 'deactivated' });
  await assert.rejects(feed(), { code: 'NO_ACTIVE_MEMBERSHIP' });
});
