import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { gunzipSync, gzipSync } from 'node:zlib';
import { ROLES } from '#domain/roles.js';
import { createTestDatabase, POSTGRES_URL, runOnPostgres } from '#testing/database.js';
import { startMailbox } from '#testing/mailbox.js';
import { runCrewline, scratchFolder, startCrewline } from '#testing/processes.js';
import { newAddress } from '#testing/world.js';
import { answersTo, rowsIn } from './archives.js';
import { allOf, eventually, keepWriting, startCable } from './support.js';

/** An empty PostgreSQL database whose owner is no superuser, as a hosted one would be. */
async function createOwnedDatabase() {
  const { name, url, drop } = await createTestDatabase();
  await runOnPostgres(
    `CREATE ROLE ${name} LOGIN PASSWORD '${name}'; ALTER DATABASE ${name} OWNER TO ${name}`,
  );
  return {
    url: Object.assign(new URL(url), { username: name, password: name }).href,
    drop: () => drop().then(() => runOnPostgres(`DROP ROLE ${name}`)),
  };
}

describe(`a backup of the running demo, restored into ${POSTGRES_URL ? 'PostgreSQL' : 'a new folder'}`, () => {
  const folder = scratchFolder();
  const archive = join(folder, 'backup.jsonl.gz');
  const source = { DATA_DIR: join(folder, 'source') };
  const target = { DATA_DIR: join(folder, 'target') };
  const invitee = newAddress();
  const photo = randomBytes(300_000);
  let mailbox, database, server, people, outsider, photoUrl, groupsBefore;
  const expected = [];

  async function succeeds(args, env) {
    const { code, output } = await runCrewline(args, env);
    assert.equal(code, 0, output);
  }

  async function refuses(args, env, reason) {
    const { code, output } = await runCrewline(args, env);
    assert.equal(code, 1, output);
    assert.match(output, reason);
  }

  before(async () => {
    mailbox = await startMailbox();
    if (POSTGRES_URL) target.DATABASE_URL = (database = await createOwnedDatabase()).url;
    server = await startCrewline({ DEMO_DATA_DIR: source.DATA_DIR }, { command: 'demo' });
    const signIns = [...server.output().matchAll(/'(\S+@\S+)' +│ '(\S+)'/g)];
    await server.stop();

    // With the mail server away, an invite stays a pending job.
    const cable = await startCable(mailbox.url);
    cable.cut();
    server = await startCrewline({ ...source, SMTP_URL: cable.url });
    async function signIn([, email, password]) {
      const session = await server.stranger.post('/auth/sign-in', { email, password });
      const { items } = await server.actAs(session).get('/me/memberships');
      return server.actAs(session, items[0].orgId);
    }
    people = await Promise.all(
      ROLES.flatMap((role) => signIns.filter(([, email]) => email === `${role}@retail.example`)).map(signIn),
    );
    outsider = await signIn(signIns.findLast(([, email]) => email.startsWith('admin@')));
    photoUrl = (await outsider.upload('photo.bin', photo)).url;
    await outsider.post('/invites', { email: invitee, role: 'member', groupIds: [] });
  });
  after(async () => {
    await server?.stop();
    await Promise.all([mailbox.close(), database?.drop()]);
  });

  test('the backup is made while people write, refuses none of them, and is private', async () => {
    const writing = keepWriting(outsider);
    await eventually(() => writing.acknowledged.length > 0);
    groupsBefore = [...writing.acknowledged];
    await succeeds(['backup', archive], source);
    assert.deepEqual(await writing.stop(), []);
    assert.equal(statSync(archive).mode & 0o777, 0o600);
    assert.deepEqual(readdirSync(join(source.DATA_DIR, 'snapshots')), []);

    for (const person of people) expected.push([await answersTo(person), await answersTo(person)]);
    await server.stop();
  });

  test('a backup overwrites nothing, and needs a database', async () => {
    await refuses(['backup', archive], source, /exists/);
    await refuses(['backup', join(folder, 'none')], target, /no Crewline database/);
    assert.deepEqual(
      readdirSync(folder).filter((name) => name.startsWith('none')),
      [],
    );
  });

  test('a damaged, foreign or newer archive is refused before the target is touched', async () => {
    const bytes = readFileSync(archive);
    const text = gunzipSync(bytes).toString();
    const middle = bytes.length >> 1;
    const cases = [
      [bytes.subarray(0, -9), /damaged/],
      [Buffer.from(bytes).fill(bytes[middle] ^ 1, middle, middle + 1), /damaged/],
      [gzipSync(text.replace(/^\{"table".*\n/m, '')), /damaged/],
      ['email,name', /not a Crewline backup/],
      [gzipSync(text.replace('"version":1', '"version":2')), /newer Crewline/],
      [gzipSync(text.replace(/("migrations":[^\]]*)/, '$1,"999_future"')), /newer Crewline/],
    ];
    await Promise.all(
      cases.map(([content, reason], index) => {
        writeFileSync(`${archive}.${index}`, content);
        return refuses(['restore', `${archive}.${index}`], target, reason);
      }),
    );
    assert.equal(existsSync(target.DATA_DIR), false);
  });

  test('a backup of what was restored holds the same rows and files', async () => {
    await succeeds(['restore', archive], target);
    await succeeds(['backup', `${archive}.again`], target);
    assert.deepEqual(await rowsIn(`${archive}.again`), await rowsIn(archive));
  });

  test('a target that holds data is refused', () =>
    refuses(['restore', archive], target, /already holds data/));

  test('the same tokens get the same answers, files and pending mail', async () => {
    server = await startCrewline({ ...target, SMTP_URL: mailbox.url });
    const moved = ({ session, orgId }) => server.actAs(session, orgId);

    assert.equal(people.length, ROLES.length);
    for (const [index, [once, twice]] of expected.entries()) {
      const restored = await answersTo(moved(people[index]));
      // An answer that holds the time of asking differs every time.
      const steady = Object.keys(once).filter((path) => isDeepStrictEqual(once[path], twice[path]));
      assert.ok(steady.filter((path) => once[path].status === 200).length >= 5);
      for (const path of steady) assert.deepEqual({ path, ...restored[path] }, { path, ...once[path] });
    }

    const groups = new Set((await allOf(moved(outsider), '/groups')).map(({ id }) => id));
    assert.ok(groupsBefore.every((id) => groups.has(id)));
    assert.ok(photo.equals(await moved(outsider).get(photoUrl)));
    assert.ok((await mailbox.next(invitee)).token);
  });
});
