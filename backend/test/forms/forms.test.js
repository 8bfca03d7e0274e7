import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import sharp from 'sharp';
import { erasePerson, exportPerson } from '#services/forms/hooks.js';
import { inOrganization } from '#services/shared/context.js';
import { picture } from '#testing/pictures.js';
import { useServer } from '#testing/server.js';

const server = await useServer();
const org = await server.addOrganization();
const hamburg = await org.addGroup('Hamburg');
const bremen = await org.addGroup('Bremen');
const suppliers = await org.addGroup('Suppliers', { kind: 'partner' });
const owner = await org.addPerson('Olga', { role: 'manager' });
const storeManager = await org.addPerson('Sabine', {
  role: 'manager',
  groupIds: [hamburg.id],
  language: 'de',
});
const mia = await org.addPerson('Mia', { groupIds: [hamburg.id] });
const jonas = await org.addPerson('Jonas', { groupIds: [bremen.id], language: 'de-AT' });
const partner = await org.addPerson('Pat', { role: 'partner', groupIds: [suppliers.id] });
const foreigner = (await server.addOrganization('Other')).admin;

const field = (id, type, more) => ({ id, type, label: id, ...more });
const publish = (fields, more) =>
  owner.post('/forms', { title: 'Check', fields, status: 'published', audience: { allOrg: true }, ...more });
const answer = (person, form, answers, more) =>
  person.post(`/forms/${form.id}/responses`, { formVersion: form.version, answers, ...more });
const problemsOf = (request) =>
  request.then(assert.fail, (error) => (error.status === 400 ? error.fields : assert.fail(error)));
const statusOf = async (person, path) => (await person.raw('GET', path)).status;

test('acceptance 7: responses keep the version that they were filled on', async () => {
  const first = await publish([{ type: 'number', label: 'Temperature', required: true }]);
  const [{ id }] = first.fields;
  for (const value of [0, 4, 5]) await answer(mia, first, { [id]: value });
  const unchanged = await owner.patch(`/forms/${first.id}`, {
    title: first.title,
    fields: [{ ...first.fields[0], help: '', min: null, translations: { de: { label: '' } } }],
  });
  assert.equal(unchanged.version, 1);

  const fields = [...first.fields, field('clean', 'yesNo', { required: true })];
  const second = await owner.patch(`/forms/${first.id}`, { fields });
  assert.deepEqual(Object.keys(await problemsOf(answer(mia, second, { [id]: 1 }))), ['clean']);
  await answer(mia, second, { [id]: 1, clean: false });
  const late = await answer(jonas, first, { [id]: 2 });

  const { items } = await owner.get(`/forms/${first.id}/responses`);
  assert.deepEqual(
    items.map((one) => one.formVersion),
    [1, 2, 1, 1, 1],
  );
  assert.equal((await owner.get(`/responses/${late.id}`)).form.fields.length, 1);
  assert.ok((await problemsOf(answer(mia, { ...first, version: 3 }, {}))).formVersion);
});

test('a form past a limit is refused with a message that names it', async () => {
  const many = (count, make) => Array.from({ length: count }, (_, index) => make(`n${index}`));
  const choice = (options) => [field('a', 'singleChoice', { options })];
  await publish(many(100, (id) => field(id, 'singleChoice', { options: many(50, String) })));
  const refusals = [
    [many(101, (id) => field(id, 'date')), 'fields', /100/],
    [[], 'fields', /at least one/],
    [choice(['one']), 'fields.0.options', /2 to 50/],
    [choice(many(51, String)), 'fields.0.options', /2 to 50/],
    [choice(undefined), 'fields.0.options', /2 to 50/],
    [choice(['one', ' one']), 'fields.0.options.1', /already/],
    [[field('a', 'number', { min: 2, max: 1 })], 'fields.0.max', /minimum/],
    [[field('a', 'date'), field('a', 'date')], 'fields.1.id', /same id/],
    [[field('constructor', 'date')], 'fields.0.id', /not valid/],
    [[field('a', 'yesNo', { showIf: { fieldId: 'a', equals: true } })], 'fields.0.showIf', /above/],
    [[field('a', 'date', { translations: { 'no such': {} } })], 'fields.0.translations', /language/],
    [[null], 'fields.0', /required/],
  ];
  for (const [fields, path, message] of refusals)
    assert.match((await problemsOf(publish(fields)))[path], message);
});

test('a form is for its audience while it is published, and its drafts are not', async () => {
  const form = await owner.post('/forms', { title: 'Draft', fields: [field('a', 'shortText')] });
  const path = `/forms/${form.id}`;
  const readers = () => Promise.all([mia, jonas, partner, foreigner].map((one) => statusOf(one, path)));
  assert.deepEqual(await readers(), [404, 404, 404, 404]);
  await assert.rejects(answer(owner, form, {}), { code: 'FORM_NOT_OPEN' });

  const published = await owner.patch(path, {
    title: 'Open',
    status: 'published',
    audience: { groupIds: [hamburg.id] },
  });
  assert.equal(published.version, 1);
  assert.deepEqual(await readers(), [200, 404, 404, 404]);
  await assert.rejects(answer(jonas, form, {}), { status: 404 });
  await assert.rejects(storeManager.patch(path, { title: 'Mine' }), { status: 403 });
  const [first, repeat] = await Promise.all(
    [1, 2].map(() => answer(mia, form, { a: 'x' }, { clientId: 'once' })),
  );
  assert.equal(first.id, repeat.id);
  const [listed] = (await mia.get('/forms?view=open')).items;
  assert.deepEqual(
    [listed.id, listed.respondedAt, listed.responseCount],
    [form.id, first.submittedAt, undefined],
  );

  await assert.rejects(owner.delete(path), { code: 'FORM_IN_USE' });
  assert.equal((await owner.patch(path, { status: 'archived' })).responseCount, 1);
  assert.deepEqual(await readers(), [404, 404, 404, 404]);
});

test('a photo must be the own upload, a picture, and at most 10 MB', async () => {
  const form = await publish([field('photo', 'photo', { required: true })]);
  const photo = await mia.upload('shelf.png', await picture());
  assert.deepEqual((await answer(mia, form, { photo: { url: photo.url, name: 'forged' } })).answers, {
    photo,
  });

  const raw = { width: 1900, height: 1900, channels: 3 };
  const noise = await sharp(randomBytes(1900 * 1900 * 3), { raw })
    .png({ compressionLevel: 0 })
    .toBuffer();
  const refusals = [
    [owner, photo, /yourself/],
    [mia, await mia.upload('a.txt', Buffer.from('text')), /picture/],
    [mia, { url: 'https://example.test/a.png' }, /picture/],
    [mia, await mia.upload('noise.png', noise), /10 MB/],
  ];
  for (const [person, { url }, message] of refusals) {
    assert.match((await problemsOf(answer(person, form, { photo: url }))).photo, message);
  }
});

test('owners read all responses, other managers those of their groups, and files follow', async () => {
  const form = await publish([field('photo', 'photo'), field('ok', 'yesNo')]);
  const send = async (person) =>
    answer(person, form, { ok: true, photo: await person.upload('a.png', await picture()) });
  const [inHamburg, inBremen] = [await send(mia), await send(jonas)];
  const people = [owner, storeManager, mia, jonas, org.admin, partner, foreigner];
  for (const [response, expected] of [
    [inHamburg, [200, 200, 200, 404, 404, 404, 404]],
    [inBremen, [200, 404, 404, 200, 404, 404, 404]],
  ]) {
    for (const path of [`/responses/${response.id}`, response.answers.photo.url]) {
      assert.deepEqual(await Promise.all(people.map((one) => statusOf(one, path))), expected);
    }
  }
  const { items } = await storeManager.get(`/forms/${form.id}/responses`);
  assert.deepEqual(
    items.map((one) => [one.id, one.locations]),
    [[inHamburg.id, ['Hamburg']]],
  );
  const { total, visible, tallies } = await storeManager.get(`/forms/${form.id}/summary`);
  assert.deepEqual([total, visible, tallies[0].answered], [2, 1, 1]);
  assert.doesNotMatch(String(await storeManager.get(`/forms/${form.id}/export`)), /Jonas/);
  await assert.rejects(mia.get(`/forms/${form.id}/responses`), { status: 403 });
});

test('answers add up across languages and versions', async () => {
  const translations = { de: { label: 'Zustand', options: ['Gut', ''] } };
  const state = field('state', 'multipleChoice', { options: ['Good', 'Damaged'], translations });
  const form = await publish([state], { translations: { de: { title: 'Prüfung' } } });
  const { title, shownLanguage, fields } = await jonas.get(`/forms/${form.id}`);
  assert.deepEqual([title, shownLanguage, fields[0].optionLabels], ['Prüfung', 'de', ['Gut', 'Damaged']]);
  await answer(jonas, form, { state: ['Good'] });
  await answer(mia, form, { state: ['Damaged', 'Good'] });
  assert.ok((await problemsOf(answer(jonas, form, { state: ['Gut'] }))).state);

  const next = await owner.patch(`/forms/${form.id}`, { fields: [{ ...state, options: ['Good', 'Wet'] }] });
  await answer(mia, next, { state: ['Wet'] });
  const countsIn = async (query) =>
    (await owner.get(`/forms/${form.id}/summary${query}`)).tallies[0].counts.map(
      (one) => `${one.value} ${one.count}`,
    );
  assert.deepEqual(await countsIn(''), ['Good 2', 'Wet 1', 'Damaged 1']);
  assert.deepEqual(await countsIn('?version=2'), ['Good 0', 'Wet 1']);
});

test('readers of a language that a machine drafted are told so, until an owner confirms it', async () => {
  const inGerman = (more) => ({ translations: { de: { title: 'Prüfung', ...more } } });
  const { id } = await publish([field('note', 'shortText')], inGerman({ machine: true }));
  const isTold = async (person) => (await person.get(`/forms/${id}`)).machineTranslated;
  assert.deepEqual([await isTold(jonas), await isTold(mia)], [true, false]);

  await owner.patch(`/forms/${id}`, inGerman({ machine: false }));
  assert.equal(await isTold(jonas), false);
  assert.equal((await owner.patch(`/forms/${id}`, inGerman())).version, 2);
});

test("an export opens in the reader's spreadsheet, and text stays text", async () => {
  const form = await publish([field('note', 'longText', { label: '=1+1' }), field('cold', 'number')]);
  await answer(mia, form, { note: '=SUM(A1);"Käse"\nline two', cold: -18.5 });
  const cellsFor = async (person, delimiter) => {
    const bytes = await person.get(`/forms/${form.id}/export`);
    assert.equal(bytes.toString('hex', 0, 3), 'efbbbf');
    return parse(bytes, { bom: true, delimiter }).map((row) => row.slice(5, 7));
  };
  const expected = (cold) => [
    ["'=1+1", 'cold'],
    [`'=SUM(A1);"Käse"\nline two`, cold],
  ];
  assert.deepEqual(await cellsFor(owner, ','), expected('-18.5'));
  assert.deepEqual(await cellsFor(storeManager, ';'), expected('-18,5'));
});

test('a task gives its recipients one version of a form, and only its own followers the responses', async () => {
  const form = await owner.post('/forms', { title: 'Recall', fields: [field('units', 'number')] });
  const send = (person) =>
    person.post('/tasks', {
      title: 'Recall',
      formId: form.id,
      status: 'sent',
      audience: { groupIds: [suppliers.id] },
    });
  assert.ok((await problemsOf(send(storeManager))).formId);
  const task = await send(owner);
  const next = await owner.patch(`/forms/${form.id}`, {
    fields: [field('secret', 'date', { required: true })],
  });

  const read = await partner.get(`/forms/${form.id}`);
  assert.deepEqual([next.version, read.version, read.author], [2, 1, undefined]);
  assert.ok((await problemsOf(answer(partner, next, {}, { taskId: task.id }))).formVersion);
  await assert.rejects(answer(partner, form, {}), { status: 404 });
  await assert.rejects(answer(mia, form, {}, { taskId: task.id }), { status: 404 });
  await answer(partner, form, { units: 3 }, { taskId: task.id });

  const path = `/forms/${form.id}/responses?taskId=${task.id}`;
  assert.equal(await statusOf(storeManager, path), 404);
  await owner.patch(`/tasks/${task.id}`, { coOwnerIds: [storeManager.id] });
  for (const list of [path, `/forms/${form.id}/responses`]) {
    assert.deepEqual(
      (await storeManager.get(list)).items.map((one) => one.answers),
      [{ units: 3 }],
    );
  }
});

test("a form's owners read the responses given through another manager's task, and learn nothing of the task", async () => {
  const form = await publish([field('units', 'number')]);
  const audience = { userIds: [jonas.id] };
  const task = await storeManager.post('/tasks', { title: 'Private', formId: form.id, audience });
  const { id, taskId } = await answer(jonas, form, { units: 3 }, { taskId: task.id });
  assert.equal(taskId, task.id);

  const seenBy = async (person) =>
    (await person.get(`/forms/${form.id}/responses`)).items.map((one) => [one.id, one.taskId]);
  assert.deepEqual(await seenBy(owner), [[id, null]]);
  assert.deepEqual(await seenBy(storeManager), [[id, task.id]]);
  assert.equal((await owner.get(`/responses/${id}`)).taskId, null);
  assert.equal(await statusOf(owner, `/forms/${form.id}/responses?taskId=${task.id}`), 404);
  assert.doesNotMatch(String(await owner.get(`/forms/${form.id}/export`)), /Private/);
});

test("a person's responses are exported, and erasure takes their signatures", async () => {
  const leaver = await org.addPerson('Lena');
  const form = await publish([field('photo', 'photo'), field('signed', 'signature')]);
  const [photo, signed] = await Promise.all([1, 2].map(async () => leaver.upload('a.png', await picture())));
  const { id } = await answer(leaver, form, { photo, signed });
  const run = (hook) => inOrganization(server.runtime, org.id, (ctx) => hook(ctx, leaver.id));
  assert.deepEqual((await run(exportPerson)).formResponses[0].answers[1], {
    question: 'signed',
    answer: signed,
  });

  await run(erasePerson);
  await server.runJob('sweep-files');
  assert.deepEqual((await owner.get(`/responses/${id}`)).answers, { photo });
  assert.deepEqual([await statusOf(owner, photo.url), await statusOf(leaver, signed.url)], [200, 404]);
});

test('a co-owner can step down from a form that they then cannot read', async () => {
  const path = `/forms/${(await owner.post('/forms', { title: 'Draft', coOwnerIds: [storeManager.id] })).id}`;
  assert.equal((await storeManager.patch(path, { coOwnerIds: [] })).canManage, false);
  assert.equal(await statusOf(storeManager, path), 404);
});
