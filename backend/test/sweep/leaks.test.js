import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { validate } from '#core/validate.js';
import { useServer } from '#testing/server.js';
import { loadRoutes } from '../../src/api/v1/routes.js';
import { bodiesNaming, PARTNER_ROUTES, SELF_SERVICE } from './calls.js';
import { plantWorld } from './plantedWorld.js';
import { SECRET, SHARED } from './planting.js';
import { allOperations, assertUnmarked, sweep } from './sweeping.js';

const server = await useServer();
const world = await plantWorld(server);
const { host, author, intruders, sockets, secret, shared } = world;
// Left to its schedule, this job's first look at a new task would change a row in the middle of a sweep.
await server.runJob('advance-tasks');
const operations = await allOperations(server);

const everyId = { ...secret };
for (const [kind, ids] of Object.entries(shared)) everyId[kind] = [...ids, ...secret[kind]];
const secretBodies = bodiesNaming(secret, world.options.secret);
const sharedBodies = bodiesNaming(shared, world.options.shared);

const SECRET_WORDS = [SECRET, ...Object.values(secret).flat()];
const ALL_WORDS = [...SECRET_WORDS, SHARED, ...Object.values(shared).flat(), author.id];

/** Every row of the host, read as the database's superuser. */
async function hostRows() {
  await server.jobsFinished();
  const { pool } = server.runtime.database;
  const { rows: tables } = await pool.query(
    `select table_name from information_schema.columns where column_name = 'org_id'`,
  );
  const dumps = tables.map(
    ({ table_name: table }) => `select '${table} ' || t::text as row from ${table} t where org_id = $1`,
  );
  const sql = `${dumps.join(' union all ')} union all select t::text from organizations t where id = $1 order by 1`;
  return (await pool.query(sql, [host.id])).rows.map(({ row }) => row);
}

async function assertShutOut(person, ids, words) {
  const ownAffairs = ({ route }) => SELF_SERVICE.includes(route);
  await sweep(person, operations.filter(ownAffairs), ids, secretBodies, words);
  const before = await hostRows();
  await sweep(
    person,
    operations.filter((operation) => !ownAffairs(operation)),
    ids,
    secretBodies,
    words,
  );
  assert.deepEqual(await hostRows(), before);
}

describe('the sweep', () => {
  it('sends bodies that are valid, so that no route refuses it for that', async () => {
    for (const { route, body } of (await loadRoutes()).filter((candidate) => candidate.body)) {
      assert.doesNotThrow(() => validate(body, secretBodies[route.replace(/:(\w+)/g, '{$1}')]), route);
    }
  });

  it('aims at real records: an insider reads them on every route, and trips its alarm', async () => {
    const reads = operations.filter(({ method }) => method === 'GET');
    assert.deepEqual(
      await sweep(author, reads, everyId, secretBodies, []),
      reads.map(({ route }) => route).sort(),
    );
    await assert.rejects(sweep(author, reads, secret, secretBodies, SECRET_WORDS), /gave away/);
  });
});

describe('no marker appears and nothing changes for', () => {
  it('a partner', () => assertShutOut(intruders.partner, secret, SECRET_WORDS));

  it('a deactivated member', () => {
    // Their own export rightly names the groups that they were in.
    const words = ALL_WORDS.filter((word) => word !== SECRET);
    return assertShutOut(intruders.former, everyId, [
      ...words,
      `"${SECRET}"`,
      `${SECRET} staff`,
      `${SECRET}.`,
    ]);
  });

  it("another organization's admin, naming the host", () =>
    assertShutOut(intruders.outsider.inOrg(host.id), everyId, ALL_WORDS));

  it("another organization's admin, at home with the host's ids", () =>
    assertShutOut(intruders.outsider, everyId, ALL_WORDS));
});

it('lets a partner use what is meant for it, learning nothing more and running nothing', async () => {
  const inside = operations.filter(({ parameters }) => parameters.some(({ name }) => name === 'X-Org-Id'));
  const aimed = { ...everyId, tasks: shared.tasks, forms: shared.forms };
  const answered = await sweep(intruders.partner, inside, aimed, sharedBodies, SECRET_WORDS);
  assert.deepEqual(answered, PARTNER_ROUTES.toSorted());

  const post = await intruders.partner.get(`/posts/${shared.posts[0]}`);
  assert.deepEqual([post.text, post.commentCount, post.likeCount], [SHARED, 1, post.liked ? 1 : 0]);
  for (const kind of ['tasks', 'news', 'posts', 'forms', 'documents']) {
    const item = JSON.stringify(await intruders.partner.get(`/${kind}/${shared[kind][0]}`));
    assert.doesNotMatch(item, /"(audience|coOwnerIds|progress|reach|recipients)":[^n]/, kind);
  }
});

it('tells their sockets and mailboxes nothing either', async () => {
  for (const [who, socket] of Object.entries(sockets)) {
    const words = who === 'partner' ? SECRET_WORDS : ALL_WORDS;
    for (const event of ['message:send', 'typing', 'read']) {
      const reply = await socket.emitWithAck(event, {
        conversationId: secret.conversations[0],
        text: 'Hi',
        clientId: who,
      });
      assert.equal(reply.error.code, 'NOT_FOUND');
    }
    assertUnmarked(JSON.stringify(socket.events), words, `The ${who}'s socket`);
    // The former member was an admin when the link was made, and was rightly told of it.
    const mail = server.mailbox.unread.filter(
      ({ to, text }) => to.includes(intruders[who].email) && !text.includes(world.linkId),
    );
    assertUnmarked(JSON.stringify(mail), words, `The ${who}'s mail`);
  }
  assert.ok(sockets.partner.events.some(({ payload }) => payload.id === shared.tasks[0]));
});
