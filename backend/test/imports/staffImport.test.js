import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { useServer } from '#testing/server.js';
import { workbook } from '#testing/workbook.js';
import { newAddress, PASSWORD } from '#testing/world.js';

const server = await useServer();
const org = await server.addOrganization();

const send = ({ admin }, file, query = '') =>
  admin.post(`/members/import?${query}`, Buffer.from(file), { 'content-type': 'text/csv' });
const tryOut = (file, query = '') => send(org, file, `dryRun=true&${query}`);
const csv = (rows, separator = ',', end = '\n') =>
  rows
    .map((cells) => cells.map((cell) => (cell.includes(separator) ? `"${cell}"` : cell)).join(separator))
    .join(end);

const SHEET = [
  ['email', 'name', 'role', 'groups', 'language'],
  ['zoe@example.test', 'Müller, Zoë', 'manager', 'Store 12|Bakery', 'de-AT'],
  ['pat@example.test', 'José Peña', 'partner', 'Cleaning', ''],
];
const PEOPLE = [
  {
    email: 'zoe@example.test',
    displayName: 'Müller, Zoë',
    role: 'manager',
    groups: ['Store 12', 'Bakery'],
    language: 'de-AT',
  },
  {
    email: 'pat@example.test',
    displayName: 'José Peña',
    role: 'partner',
    groups: ['Cleaning'],
    language: null,
  },
];
const UNTIDY = [
  ['Staff list, January'],
  [],
  ['Language', 'Staff no.', ' E-Mail ', 'DisplayName', 'ROLE', 'Groups'],
  ['DE_at', '7', ' Zoe@Example.Test', ' Müller,\u00A0Zoë ', 'Manager', 'Store 12 | Bakery|'],
  ['', '', '', '', '', ''],
  ['', '8', 'PAT@example.test ', 'José  Peña'.normalize('NFD'), 'PARTNER', 'Cleaning'],
];

describe('a staff list reads like a clean one', () => {
  const variants = {
    'when it is clean': [csv(SHEET)],
    'with semicolons and Windows line ends': [csv(SHEET, ';', '\r\n')],
    'with tabs in UTF-16': [Buffer.from(`\uFEFF${csv(SHEET, '\t')}`, 'utf16le')],
    'with a byte-order mark and a separator line': [`\uFEFFsep=;\n${csv(SHEET, ';')}`],
    'with a title, empty rows, other case and order, and stray spaces': [csv(UNTIDY, ';')],
    'in a Windows code page that is named': [Buffer.from(csv(SHEET), 'latin1'), 'encoding=windows-1252'],
    'as xlsx': [workbook(SHEET)],
    'as untidy xlsx behind a cover sheet': [workbook([['Read me']], UNTIDY)],
  };
  for (const [name, [file, query]] of Object.entries(variants)) {
    it(name, async () => {
      const { rows, problems } = await tryOut(await file, query);
      assert.deepEqual([rows.map(({ row, action, ...person }) => person), problems], [PEOPLE, []]);
    });
  }
});

it('names the cause when a file cannot be read', async () => {
  const cases = [
    [Buffer.from(csv(SHEET), 'latin1'), /Row 2 .* encoding/],
    ['name,role\nZoe,member', /column named "email"/],
    ['', /column named "email"/],
    ['email,name,displayName', /More than one column/],
    ['email,name\na@example.test,"Zoe\nb@example.test,Pat', /row 2 is never closed/],
    [(await workbook(SHEET)).subarray(0, 400), /damaged/],
  ];
  for (const [file, reason] of cases) await assert.rejects(tryOut(file), { status: 400, reason });
  await assert.rejects(tryOut(`email\n${'a\n'.repeat(200_001)}`), { status: 413, reason: /200,000 rows/ });
});

it('names each problem by row, and then imports nothing', async () => {
  const own = await server.addOrganization();
  for (const region of ['North', 'South'])
    await own.addGroup('Till', { parentId: (await own.addGroup(region)).id });
  const file = [
    'email,name,role,groups,language',
    'fine@example.test,Fine,,north > till,',
    'no-address,,,,',
    'a@example.test,?ukasz,boss,,German',
    'b@example.test,Doe, Jane,member,Till,en',
    'c@example.test,,,Till,',
    'd@example.test,,partner,North,',
    'FINE@example.test,Other,,,',
    `${own.admin.email},,member,,`,
  ].join('\n');
  const { problems } = await send(own, file, 'dryRun=true');
  const places = problems.map(({ row, column }) => `${row} ${column}`).sort();
  assert.deepEqual(places, [
    '3 email',
    '4 displayName',
    '4 language',
    '4 role',
    '5 null',
    '6 groups',
    '7 groups',
    '8 email',
    '9 role',
  ]);
  await assert.rejects(send(own, file), { code: 'IMPORT_HAS_PROBLEMS' });
  assert.equal((await own.admin.get('/members')).items.length, 1);
});

it('invites, changes and creates once, never touching a profile or a deactivated member', async () => {
  const own = await server.addOrganization();
  const [store, crew] = [await own.addGroup('Store 12'), await own.addGroup('Crew', { kind: 'partner' })];
  const mia = await own.addPerson('Mia', { groupIds: [crew.id] });
  const gone = await own.addPerson('Gone');
  await own.admin.patch(`/members/${gone.id}`, { status: 'deactivated' });
  const email = newAddress();
  const file = csv([
    SHEET[0],
    [email, 'Nia', '', 'store 12|Bakery', 'pl'],
    [mia.email, 'Renamed', 'manager', 'Store 12', 'fr'],
    [gone.email, '', 'admin', '', ''],
  ]);
  const socket = await own.admin.connect();

  const planned = await send(own, file, 'dryRun=true');
  assert.deepEqual(
    planned.rows.map(({ action }) => action),
    ['invite', 'change', 'skip'],
  );
  assert.deepEqual(planned.newGroups, [{ name: 'Bakery', kind: 'team' }]);
  assert.deepEqual(await send(own, file), planned);
  assert.deepEqual(await socket.next('import:progress'), { done: 2, total: 2 });

  const changed = await own.admin.get(`/members/${mia.id}`);
  assert.deepEqual(
    [changed.displayName, changed.role, changed.groupIds],
    ['Mia', 'manager', [store.id, crew.id]],
  );
  assert.equal((await own.admin.get(`/members/${gone.id}`)).status, 'deactivated');
  const log = await own.admin.get('/audit');
  assert.deepEqual((await send(own, file)).summary, { invite: 0, change: 0, none: 2, skip: 1, problems: 0 });
  assert.deepEqual(await own.admin.get('/audit'), log);

  const { token } = await server.nextMail(email);
  const { user } = await server.stranger.post('/invites/accept', {
    token,
    displayName: 'Nia',
    password: PASSWORD,
  });
  assert.equal(user.language, 'pl');
  assert.equal((await own.admin.get(`/members/${user.id}`)).groupIds.length, 2);
});

it('takes its own template, also as an upload', async () => {
  const template = await org.admin.get('/members/import/template');
  const { summary } = await org.admin.upload(
    'staff.csv',
    template,
    'text/csv',
    '/members/import?dryRun=true',
  );
  assert.deepEqual([summary.invite, summary.problems], [1, 0]);
});

it('lets people accept their invites while imports are changing them', async () => {
  const shop = await server.addOrganization();
  const emails = Array.from({ length: 12 }, () => newAddress());
  const sendInto = (group) =>
    send(shop, csv([['email', 'groups'], ...emails.map((email) => [email, group])]));
  await sendInto('Store');
  let accepting = true;
  async function keepImporting(name) {
    for (let round = 0; accepting; round++) await sendInto(`${name} ${round}`);
  }
  async function acceptAll() {
    for (const email of emails) {
      const { token } = await server.nextMail(email);
      await server.stranger.post('/invites/accept', { token, displayName: 'Nia', password: PASSWORD });
    }
  }
  await Promise.all([
    keepImporting('North'),
    keepImporting('South'),
    acceptAll().finally(() => (accepting = false)),
  ]);
  assert.deepEqual((await shop.admin.get('/members?status=invited')).items, []);
});
