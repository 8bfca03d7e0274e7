import assert from 'node:assert/strict';
import { picture } from '#testing/pictures.js';
import { newAddress } from '#testing/world.js';
import { assertAccessible, fill, press, screenshot, see, seeNo, test, useApp } from './support/index.js';

const { server, open } = await useApp();

const IDS = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}|[0-9a-f]{32}/g;

/** Organizations with a crew of one each, and someone who manages in all of them. */
async function managedTogether(...names) {
  const orgs = await Promise.all(names.map((name) => server.addOrganization(name)));
  const email = newAddress('Morgan');
  for (const org of orgs) {
    org.manager = await org.addPerson('Morgan', { role: 'manager', email });
    org.crew = await org.addGroup(`${org.name} crew`);
    org.member = await org.addPerson('Mia', { groupIds: [org.crew.id], language: 'de' });
  }
  return orgs;
}

async function chooseAudience(page, field, group) {
  await page.getByRole('button', { name: field }).click();
  await press(page, group, 'checkbox');
  await press(page, 'Done · 1 person');
}

async function alsoSendIn(page, org) {
  await press(page, org.name, 'checkbox');
  await chooseAudience(page, new RegExp(`^Audience in .?${org.name}`), org.crew.name);
}

async function attach(page, button, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles(file);
}

/** Collects the ids in whatever the page says to each organization, and fails if two were told the same. */
function watchForTies(page, userId) {
  const toldTo = new Map();
  const ties = [];
  page.on('request', (request) => {
    const orgId = request.headers()['x-org-id'];
    for (const id of (orgId && `${orgId} ${request.url()} ${request.postData()}`.match(IDS)) || []) {
      if (id !== userId && (toldTo.get(id) ?? orgId) !== orgId) ties.push(`${id} in ${request.url()}`);
      toldTo.set(id, orgId);
    }
  });
  return () => assert.deepEqual(ties, []);
}

test('a task goes to three organizations, each with its own file and form, past a refusal and a lost reply', async () => {
  const orgs = await managedTogether('Shop', 'Clinic', 'Hotel');
  const [shop, clinic, hotel] = orgs;
  const cold = { id: crypto.randomUUID(), type: 'singleChoice', label: 'Cold?', options: ['Yes', 'No'] };
  const why = { type: 'shortText', label: 'Why not?', showIf: { fieldId: cold.id, equals: 'No' } };
  const form = await shop.manager.post('/forms', {
    title: 'Fridge log',
    fields: [{ ...cold, translations: { de: { label: 'Kalt?' } } }, why],
    translations: { de: { title: 'Kühlprotokoll' } },
  });
  const page = await open(shop.manager, { path: `/tasks/new?formId=${form.id}` });
  const assertNoTies = watchForTies(page, shop.manager.id);

  await fill(page, 'Title', 'Check the fridges');
  await chooseAudience(page, /^Audience/, 'Shop crew');
  await press(page, 'Add item');
  await fill(page, 'Item 1', 'Read the dial');
  await attach(page, 'Choose file', { name: 'how.txt', mimeType: 'text/plain', buffer: Buffer.from('4 °C') });
  await alsoSendIn(page, clinic);
  await press(page, 'Hotel', 'checkbox');
  await press(page, 'Send 3 copies');
  await see(page, 'Please check the marked fields.');
  await chooseAudience(page, /^Audience in .?Hotel/, 'Hotel crew');
  await assertAccessible(page);
  await screenshot(page, 'copies-composer');

  await clinic.disturb({ mode: 'loseReply', method: 'POST', path: '/tasks', times: 1 });
  const nightShift = await hotel.addGroup('Night shift');
  await hotel.admin.patch(`/members/${hotel.member.id}`, { groupIds: [nightShift.id] });
  await press(page, 'Send 3 copies');
  await see(page, 'Refused');
  await see(page, '0 of 2 done');
  await screenshot(page, 'copies-refused');
  await page.reload();
  await chooseAudience(page, /^Audience in .?Hotel/, 'Night shift');
  await press(page, 'Try again');
  await see(page, '0 of 3 done');

  for (const { member, manager } of orgs) {
    const { items } = await member.get('/tasks?state=open');
    assert.deepEqual(
      items.map(({ title }) => title),
      ['Check the fridges'],
    );
    const task = await member.get(`/tasks/${items[0].id}`);
    assert.equal(String(await member.get(task.attachments[0].url)), '4 °C');
    assert.equal(task.checklist[0].text, 'Read the dial');
    const [question, followUp] = task.form.fields;
    assert.deepEqual([question.label, followUp.showIf.fieldId], ['Kalt?', question.id]);
    assert.equal((await manager.get('/forms?view=owned')).items.length, 1);
    if (member !== clinic.member) continue;
    await member.post(`/forms/${task.formId}/responses`, { taskId: task.id, answers: {} });
    await member.post(`/tasks/${task.id}/done`, { checkedIds: [task.checklist[0].id] });
  }
  await see(page, '1 of 3 done');
  await assertAccessible(page);
  await screenshot(page, 'copies-progress');

  await page.getByRole('button', { name: /^Clinic/ }).click();
  await see(page, '1/1');
  await page.getByRole('button', { name: /^Across organizations/ }).click();
  await see(page, '1 of 3 done');
  assertNoTies();
});

test('an article keeps its second organization as a draft, and its copy has its own picture', async () => {
  const [shop, clinic] = await managedTogether('Shop', 'Clinic');
  const shelf = await shop.manager.upload('shelf.png', await picture(), 'image/png');
  const { id } = await shop.manager.post('/news', {
    title: 'Wash your hands',
    body: `Like this: ![](${shelf.url})`,
    cover: shelf,
    translations: { de: { title: 'Hände waschen', body: `So: ![](${shelf.url})`, machine: true } },
    audience: { groupIds: [shop.crew.id] },
  });
  const page = await open(shop.manager, { path: `/news/write/${id}`, size: 'desk' });
  const assertNoTies = watchForTies(page, shop.manager.id);
  await alsoSendIn(page, clinic);
  await page.reload();
  await press(page, 'Send 2 copies');
  await see(page, '0 of 2 read');

  const [card] = (await clinic.member.get('/news')).items;
  const copy = await clinic.member.get(`/news/${card.id}`);
  assert.deepEqual([copy.title, copy.machineTranslated], ['Hände waschen', true]);
  assert.equal(copy.body, `So: ![](${copy.cover.url})`);
  assert.ok((await clinic.member.get(copy.cover.url)).length);
  await clinic.member.post(`/news/${copy.id}/read`);
  await see(page, '1 of 2 read');
  await screenshot(page, 'copies-reach');
  assertNoTies();

  await clinic.admin.patch(`/members/${shop.manager.id}`, { role: 'member' });
  await seeNo(page, 'Clinic');
  await page.goto('/tasks/new');
  await see(page, 'Who completes it');
  assert.equal(await page.getByText('Also send in').count(), 0);
});
