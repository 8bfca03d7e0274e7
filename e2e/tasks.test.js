import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { picture } from '#testing/pictures.js';
import { chooseFile, pressCard, tapsDuring } from './support/gestures.js';
import {
  assertAccessible,
  fill,
  openTab,
  press,
  screenshot,
  see,
  seeNo,
  setOnline,
  test,
  useApp,
} from './support/index.js';

const { server, open } = await useApp();

async function addStore() {
  const org = await server.addOrganization('Northwind', { timeZone: 'Europe/Berlin' });
  const store = await org.addGroup('Store 12');
  const manager = await org.addPerson('Morgan Ellis', { role: 'manager' });
  const mia = await org.addPerson('Mia Lawson', { groupIds: [store.id] });
  return { org, store, manager, mia, audience: { groupIds: [store.id] } };
}

test('acceptance check 4: a task sent to 7 people in four taps shows 0/7, and 1/7 after a member’s three', async () => {
  const { org, store, manager, mia, audience } = await addStore();
  for (const name of ['Ana', 'Ben', 'Cem', 'Dana', 'Elif', 'Finn'])
    await org.addPerson(name, { groupIds: [store.id] });
  await manager.post('/audiences/saved', { name: 'Hamburg crew', audience });
  const [sender, phone] = await Promise.all([open(manager), open(mia)]);

  const tapsToSend = await tapsDuring(sender, async () => {
    await openTab(sender, 'Tasks');
    await press(sender, 'New task');
    await see(sender, 'Who completes it');
    await sender.keyboard.type('Check the fridge');
    await press(sender, 'Hamburg crew');
    await see(sender, '7 people');
    await press(sender, 'Send');
    await see(sender, '0/7');
  });
  await see(sender, 'Mia Lawson');

  const tapsToFinish = await tapsDuring(phone, async () => {
    await openTab(phone, 'Tasks');
    await pressCard(phone, 'Check the fridge');
    await press(phone, 'Mark done');
    await see(phone, 'This task is done.');
  });
  assert.deepEqual({ tapsToSend, tapsToFinish }, { tapsToSend: 4, tapsToFinish: 3 });
  await see(sender, '1/7');
  await seeNo(sender, 'Mia Lawson');
});

test('acceptance check 5: an open assignment past its deadline is under Overdue', async () => {
  const { manager, mia, audience } = await addStore();
  await manager.post('/tasks', {
    title: 'Walk the fire exits',
    audience,
    dueAt: new Date(Date.now() - 60_000),
  });
  await manager.post('/tasks', { title: 'Water the plants', audience });
  const page = await open(mia);
  await openTab(page, 'Tasks');
  await see(page, 'Water the plants');
  await seeNo(page, 'Walk the fire exits');
  await assertAccessible(page);
  await openTab(page, 'Overdue');
  await see(page, 'Walk the fire exits');
  await seeNo(page, 'Water the plants');
});

test("a deadline shows in the time zone of the reader's device", async () => {
  const { manager, mia, audience } = await addStore();
  const dueAt = '2090-01-10T23:30:00.000Z';
  const { id } = await manager.post('/tasks', { title: 'Count the till', audience, dueAt });
  const page = await open(mia, { path: `/tasks/${id}`, timezoneId: 'Asia/Tokyo' });
  await see(page, /11 Jan 2090, 0?8:30/);
});

test('acceptance check 6: an empty required field blocks "Mark done", and is scrolled to and highlighted', async () => {
  const { manager, mia, audience } = await addStore();
  const fields = [{ type: 'number', label: 'Temperature', required: true }];
  const form = await manager.post('/forms', { title: 'Fridge', fields });
  const checklist = Array.from({ length: 14 }, (_, index) => ({
    text: `Shelf ${index}`,
    required: index === 0,
  }));
  const task = await manager.post('/tasks', {
    title: 'Check the fridge',
    audience,
    checklist,
    formId: form.id,
  });
  const page = await open(mia, { path: `/tasks/${task.id}` });
  const inView = (locator) =>
    locator.evaluate(
      (element) =>
        new Promise((resolve) => {
          new IntersectionObserver(([{ isIntersecting }]) => isIntersecting && resolve(), {
            threshold: 1,
          }).observe(element);
        }),
    );

  await press(page, 'Mark done');
  await inView(page.getByText('Tick this item first.'));
  await press(page, 'Shelf 0', 'checkbox');
  await press(page, 'Mark done');
  await inView(page.locator('[aria-label="Temperature"][aria-invalid="true"]'));
  await assertAccessible(page);
  assert.equal((await mia.get(`/tasks/${task.id}`)).assignment.state, 'open');

  await fill(page, 'Temperature', '4');
  await press(page, 'Mark done');
  await see(page, 'View response');
  assert.equal((await mia.get(`/tasks/${task.id}`)).assignment.state, 'done');
});

/** Stores with one person each, too many to make through the API. */
const addStores = (org, country, count) =>
  server.runtime.database.pool.query(
    `with store as (select gen_random_uuid() as id, gen_random_uuid() as user_id, $3 || ' ' || n as name from generate_series(1, $4) n),
      located as (insert into groups (id, org_id, name, sort_name, kind, parent_id, path, inherited_time_zone)
        select id, $1, name, lower(name), 'location', $2, array[$2::uuid, id], $5 from store),
      placed as (insert into group_members (org_id, group_id, user_id, direct)
        select $1::uuid, id, user_id, true from store union all select $1, $2, user_id, false from store)
    insert into memberships (org_id, user_id, role, status, display_name, sort_name, joined_at)
    select $1, user_id, 'member', 'active', 'Crew of ' || name, lower(name), now() from store`,
    [org.id, country.id, country.name, count, country.timeZone],
  );

async function addChainOf400() {
  const org = await server.addOrganization('Northwind', { timeZone: 'Europe/Berlin' });
  const sizes = {
    Germany: ['Europe/Berlin', 250],
    Poland: ['Europe/Warsaw', 148],
    Portugal: ['Europe/Lisbon', 1],
  };
  const countries = [];
  for (const [name, [timeZone, count]] of Object.entries(sizes)) {
    countries.push(await org.addGroup(name, { kind: 'region', timeZone }));
    await addStores(org, countries.at(-1), count);
  }
  const porto = await org.addGroup('Porto', { parentId: countries[2].id });
  const lead = await org.addPerson('Morgan Ellis', { role: 'manager' });
  await lead.post('/audiences/saved', {
    name: 'All stores',
    audience: { groupIds: countries.map(({ id }) => id) },
  });
  await lead.post('/forms', {
    title: 'Recall confirmation',
    fields: [{ type: 'photo', label: 'Empty shelf', required: true }],
  });
  const join = (name, language) => org.addPerson(name, { groupIds: [porto.id], language });
  return { lead, ines: await join('Inês Carvalho', 'en'), rui: await join('Rui Costa', 'de') };
}

test('a recall goes to 400 stores in three countries, one answers offline, and the evidence is exported', async () => {
  const { lead, ines, rui } = await addChainOf400();
  const desk = await open(lead, { size: 'desk', path: '/tasks/new' });
  await fill(desk, 'Title', 'Recall: hummus');
  await press(desk, 'All stores');
  await press(desk, 'One per location', 'radio');
  await fill(desk, 'Deadline', '2090-01-10T12:00');
  await press(desk, 'Local time', 'switch');
  await press(desk, 'Add item');
  await fill(desk, 'Item 1', 'Clear the shelf');
  await pressCard(desk, 'No form');
  await press(desk, 'Recall confirmation', 'radio');
  await pressCard(desk, 'Not yet in German');
  await press(desk, 'German · 1 reader');
  await fill(desk, 'Title (German)', 'Rückruf: Hummus');
  await press(desk, 'Send');
  await see(desk, '0/400');
  const [task] = (await rui.get('/tasks?state=open')).items;
  assert.deepEqual([task.title, task.assignment.dueAt], ['Rückruf: Hummus', '2090-01-10T12:00:00.000Z']);

  const phone = await open(ines, {
    path: `/tasks/${task.id}`,
    timezoneId: 'Europe/Lisbon',
    serviceWorkers: 'allow',
  });
  await see(phone, 'Clear the shelf');
  await phone.evaluate(() => navigator.serviceWorker.ready);
  await setOnline(phone, false);
  await press(phone, 'Clear the shelf', 'checkbox');
  await chooseFile(phone, 'Choose photo', {
    name: 'shelf.png',
    mimeType: 'image/png',
    buffer: await picture(640, 480),
  });
  await phone.getByRole('button', { name: /^Remove/ }).waitFor();
  await press(phone, 'Mark done');
  await see(phone, 'Waiting to send');
  await phone.reload();
  await see(phone, 'Waiting to send');
  await screenshot(phone, 'task-offline');
  await setOnline(phone, true);
  await see(desk, '1/400');
  await screenshot(desk, 'task-progress');
  await assertAccessible(desk);
  assert.equal((await rui.get(`/tasks/${task.id}`)).locations[0].doneBy.displayName, 'Inês Carvalho');

  await pressCard(desk, 'Poland');
  await press(desk, 'Remind Poland');
  await see(desk, 'Reminders sent: 148');
  await press(desk, 'Remove Poland');
  await pressCard(desk, 'Portugal');
  await pressCard(desk, 'Porto');
  await see(desk, 'Answered · Porto');

  const [download] = await Promise.all([desk.waitForEvent('download'), press(desk, 'Export as CSV')]);
  const rows = parse(await readFile(await download.path()), { bom: true, columns: true });
  const answered = rows.filter((row) => row.State === 'Done');
  assert.equal(rows.length, 400);
  assert.deepEqual(
    answered.map((row) => [row.Region, row.Location, row.Person, row['Clear the shelf']]),
    [['Portugal', 'Porto', 'Inês Carvalho', 'Yes']],
  );
  assert.match(answered[0]['Empty shelf'], /files/);
  assert.equal((await lead.get(`/forms/${task.formId}/responses`)).items.length, 1);
});
