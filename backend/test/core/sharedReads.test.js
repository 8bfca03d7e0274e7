import assert from 'node:assert/strict';
import { it } from 'node:test';
import { sql } from 'kysely';
import { asCaller } from '#services/shared/callers.js';
import { useServer } from '#testing/server.js';

const server = await useServer();
const { runtime } = server;

const callerOf = async ({ session, orgId }) => ({
  identity: await runtime.accessTokens.identify(session.accessToken),
  orgId,
  languages: [],
});

/** Starts every `[person, work, access]` in one tick, and gives each one's result or error code. */
async function readTogether(reads) {
  const callers = await Promise.all(reads.map(([person]) => callerOf(person)));
  return Promise.all(
    reads.map(([, work, access = 'member'], n) =>
      asCaller(runtime, callers[n], access, work, { shared: true }).catch(({ code }) => code),
    ),
  );
}

const whoAndWhere = async ({ actor, db }) => [
  actor.userId,
  ...(await sql`select name from organizations`.execute(db)).rows.map(({ name }) => name),
];

it('gives each of the reads that arrive together its own actor, organization and refusal', async () => {
  const [shop, clinic] = [await server.addOrganization('Shop'), await server.addOrganization('Clinic')];
  const [mia, gone, signedOut] = await Promise.all(['Mia', 'Gus', 'Sol'].map((name) => shop.addPerson(name)));
  await shop.admin.patch(`/members/${gone.id}`, { status: 'deactivated' });
  await signedOut.post('/auth/sign-out', { refreshToken: signedOut.session.refreshToken });

  const expectations = [
    [[signedOut, whoAndWhere], 'NOT_SIGNED_IN'],
    [
      [mia, whoAndWhere],
      [mia.id, 'Shop'],
    ],
    [
      [clinic.admin, whoAndWhere],
      [clinic.admin.id, 'Clinic'],
    ],
    [[gone, whoAndWhere], 'NO_ACTIVE_MEMBERSHIP'],
    [[clinic.admin.inOrg(shop.id), whoAndWhere], 'NO_ACTIVE_MEMBERSHIP'],
    [[mia, whoAndWhere, 'admin'], 'FORBIDDEN'],
    [
      [shop.admin, whoAndWhere, 'admin'],
      [shop.admin.id, 'Shop'],
    ],
  ];
  // Three times over, to fill more than one transaction.
  const all = [...expectations, ...expectations, ...expectations];
  assert.deepEqual(
    await readTogether(all.map(([read]) => read)),
    all.map(([, expected]) => expected),
  );
});

it("does not let one read's failed statement fail the others", async () => {
  const { admin } = await server.addOrganization('Shop');
  const failing = (statement) => [admin, ({ db }) => statement.execute(db)];
  const sound = [admin, whoAndWhere];
  const answer = [admin.id, 'Shop'];
  assert.deepEqual(
    await readTogether([sound, failing(sql`select 1 / 0`), sound, failing(sql`delete from groups`), sound]),
    [answer, '22012', answer, '25006', answer],
  );
});

it('looks up the memberships of reads that arrive together in one statement', async () => {
  const org = await server.addOrganization();
  const people = [org.admin, await org.addPerson('Mia'), await org.addPerson('Sam')];
  const statements = await server.statementsDuring(() =>
    readTogether(people.map((one) => [one, whoAndWhere])),
  );
  assert.equal(statements.filter((text) => text.includes('from sessions')).length, 1);
});

it('retries the reads behind a failed one, also when their statement is new to the connection', async () => {
  const { admin } = await server.addOrganization();
  const sound = [admin, async ({ db }) => (await sql`select ${7}::integer as n`.execute(db)).rows[0].n];
  const failing = [admin, ({ db }) => sql`select 1 / 0`.execute(db)];
  assert.deepEqual(await readTogether([failing, sound, sound]), ['22012', 7, 7]);
});

it('runs a search alone, since it could hold up the others, and only where the route has one', async (t) => {
  const { admin } = await server.addOrganization();
  const { mock } = t.mock.method(runtime, 'readShared');
  async function isShared(path) {
    mock.resetCalls();
    await admin.get(path);
    return mock.callCount() > 0;
  }
  assert.equal(await isShared('/news'), true);
  assert.equal(await isShared('/news?q=hours'), false);
  assert.equal(await isShared('/posts?q=hours'), true);
  assert.equal(await isShared('/groups'), false);
});
