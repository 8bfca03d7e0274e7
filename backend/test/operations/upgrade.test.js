import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { readArchive } from '#adapters/backupArchive.js';
import { createTestDatabase } from '#testing/database.js';
import { startMailbox } from '#testing/mailbox.js';
import { runCrewline, scratchFolder, startCrewline } from '#testing/processes.js';
import { answersTo, OLD_ARCHIVE } from './archives.js';
import { needsPostgres } from './support.js';

const PATH_OF_KIND = { post: 'posts', article: 'news', task: 'tasks', form: 'forms', document: 'documents' };

/** The archive's rows as objects by table, and its files' bytes by key. */
async function contentOf(archive) {
  const content = {};
  for await (const { table, columns, rows, file, base64 } of readArchive(archive)) {
    if (file) content[file] = Buffer.from(base64, 'base64');
    if (table)
      content[table] = rows.map((row) => Object.fromEntries(columns.map((name, n) => [name, row[n]])));
  }
  return content;
}

describe('an archive from an older schema, restored and started', needsPostgres, () => {
  const env = { DATA_DIR: scratchFolder() };
  const signIns = {};
  let database, mailbox, server, old, named, unknown;

  async function signIn(userId) {
    const { email } = old['public.users'].find(({ id }) => id === userId);
    await server.stranger.post('/auth/magic-link', { email });
    let mail;
    // Reminders that have fallen due since may come first.
    while (!(mail = await mailbox.next(email)).token);
    return server.stranger.post('/auth/magic-link/redeem', { token: mail.token });
  }
  const actAs = async (userId, orgId) => server.actAs(await (signIns[userId] ??= signIn(userId)), orgId);

  function person(email) {
    const { user_id, org_id } = old['public.memberships'].find((membership) => membership.email === email);
    return actAs(user_id, org_id);
  }

  before(async () => {
    [old, mailbox] = await Promise.all([contentOf(OLD_ARCHIVE), startMailbox()]);
    env.DATABASE_URL = (database = await createTestDatabase()).url;
    const { code, output } = await runCrewline(['restore', OLD_ARCHIVE], env);
    assert.equal(code, 0, output);
    named = await runCrewline(['operator', ' Admin@Hospital.example'], env);
    unknown = await runCrewline(['operator', 'nobody@retail.example'], env);
    server = await startCrewline({ ...env, SMTP_URL: mailbox.url });
  });
  after(async () => {
    await server?.stop();
    await Promise.all([mailbox.close(), database.drop()]);
  });

  test('each item opens for its author, and each conversation has its messages', async () => {
    for (const { id, kind, author_id, org_id } of old['public.items']) {
      const item = await (await actAs(author_id, org_id)).get(`/${PATH_OF_KIND[kind]}/${id}`);
      assert.equal(item.id, id);
    }
    for (const { id, org_id, conversation_id, sender_id, text } of old['public.messages']) {
      const { items } = await (
        await actAs(sender_id, org_id)
      ).get(`/conversations/${conversation_id}/messages`);
      assert.equal(items.find((message) => message.id === id).text, text);
    }
  });

  test('each file comes back byte for byte', async () => {
    for (const { id, org_id, uploader_id } of old['public.files'])
      assert.ok(old[`file-${id}`].equals(await (await actAs(uploader_id, org_id)).get(`/files/${id}`)));
  });

  test('lists are filled, and no route fails', async () => {
    for (const role of ['member', 'manager', 'admin']) {
      const client = await person(`${role}@retail.example`);
      const answers = await answersTo(client);
      assert.deepEqual(
        Object.keys(answers).filter((path) => answers[path].status >= 500),
        [],
      );
      for (const list of ['/posts', '/news', '/documents'])
        assert.ok((await client.get(list)).items.length, list);
    }
    const member = await person('member@retail.example');
    assert.ok((await member.get('/tasks?state=overdue')).items.length);
  });

  test('its audit entries for links and reopened tasks name what they concern', async () => {
    const admin = await person('admin@retail.example');
    for (const action of ['link.accepted', 'task.reopened']) {
      const { items } = await admin.get(`/audit?area=${action.split('.')[0]}`);
      assert.ok(items.find((entry) => entry.action === action).relatedName, action);
    }
  });

  test('`crewline operator` has handed the role over, and refused an unknown address', async () => {
    assert.deepEqual([named.code, unknown.code], [0, 1]);
    assert.match(unknown.output, /No account has the address/);
    const body = { name: 'New', defaultLanguage: 'en', sector: 'other', adminEmail: 'new@example.test' };
    await (await person('admin@hospital.example')).post('/organizations', body);
    await assert.rejects((await person('admin@retail.example')).post('/organizations', body), {
      status: 403,
    });
  });
});
