import assert from 'node:assert/strict';
import { after } from 'node:test';
import { picture } from '#testing/pictures.js';
import { startTranslator } from '#testing/translator.js';
import { chooseFile, pressCard } from './support/gestures.js';
import { assertAccessible, fill, press, see, seeNo, setOnline, test, useApp } from './support/index.js';
import { pressKeyOn } from './support/keyboard.js';

const translator = await startTranslator();
after(translator.close);
const { server, open } = await useApp({ TRANSLATOR_URL: translator.url });

async function addChain() {
  const org = await server.addOrganization('Northwind', { timeZone: 'Europe/Berlin' });
  const groupIds = [(await org.addGroup('Altona')).id, (await org.addGroup('Barmbek')).id];
  const manager = await org.addPerson('Morgan Ellis', { role: 'manager' });
  const layla = await org.addPerson('ليلى حداد', { groupIds, language: 'ar' });
  await manager.post('/audiences/saved', { name: 'All stores', audience: { groupIds } });
  return { org, manager, layla, groupIds };
}

async function fromMenu(page, action) {
  await press(page, 'More actions');
  await page.getByRole('dialog').getByRole('button', { name: action, exact: true }).click();
}

test('a repeating task is drafted by machine, outlasts a reload, runs, and is paused, edited and duplicated', async () => {
  const { org, manager, layla, groupIds } = await addChain();
  const jonas = await org.addPerson('Jonas Becker', { groupIds, language: 'de' });
  const deputy = await org.addPerson('Dana Deputy', { role: 'manager' });
  const page = await open(manager, { path: '/tasks/new' });
  await fill(page, 'Title', 'Open the tills');
  await fill(page, 'Description', 'Count the float.');
  await press(page, 'All stores');
  await chooseFile(page, 'Choose file', {
    name: 'float.png',
    mimeType: 'image/png',
    buffer: await picture(),
  });
  await page.getByRole('button', { name: /^Remove.*float/ }).waitFor();
  await pressCard(page, 'When to send');
  await press(page, 'Repeat', 'radio');
  await press(page, 'Thu', 'checkbox');
  await see(page, /^Every Mon and Thu/);

  page.once('dialog', (leaving) => leaving.accept());
  await page.reload();
  await see(page, /^Every Mon and Thu/);
  await pressCard(page, 'Not yet in');
  await press(page, 'German · 1 reader');
  await fill(page, 'Title (German)', 'Kassen öffnen');
  await press(page, 'Draft by machine');
  await see(page, /^Drafted: /);
  await press(page, 'Arabic');
  await page.getByRole('button', { name: 'Confirm translation' }).waitFor();
  await pressCard(page, 'Following up');
  await page.getByRole('button', { name: /^Co-owners/ }).click();
  await page.getByRole('checkbox', { name: /^Dana Deputy/ }).click();
  await press(page, 'Done');
  await assertAccessible(page);
  await press(page, 'Schedule');
  await see(page, 'Repeating');
  await see(page, 'Altona and Barmbek');

  const [series] = (await deputy.get('/tasks?owned=planned')).items;
  server.setClock(Date.parse(series.nextRunAt) + 1000);
  await server.runJob('advance-tasks');
  server.setClock();
  const [{ id }] = (await layla.get('/tasks?state=open')).items;
  const wordingFor = async (reader) => {
    const { title, description, machineTranslated, attachments } = await reader.get(`/tasks/${id}`);
    return [title, description, machineTranslated, attachments[0].name];
  };
  assert.deepEqual(await wordingFor(layla), [
    '[ar] Open the tills',
    '[ar] Count the float.',
    true,
    'float.png',
  ]);
  assert.deepEqual(await wordingFor(jonas), ['Kassen öffnen', '[de] Count the float.', false, 'float.png']);

  await fromMenu(page, 'Pause');
  await see(page, 'Paused');
  await fromMenu(page, 'Edit');
  await fill(page, 'Title', 'Open the tills early');
  await see(page, 'You have changed the original. Please check the translations.');
  await press(page, 'Save');
  await see(page, 'Open the tills early');
  await press(page, 'Resume');
  await see(page, 'Repeating');

  await fromMenu(page, 'Duplicate as a new task');
  await pressCard(page, 'When to send');
  await press(page, 'Later', 'radio');
  await fill(page, 'Send at', '2020-01-10T08:00');
  await press(page, 'Schedule');
  await see(page, 'Choose a time in the future.');
  await fill(page, 'Send at', '2090-01-10T08:00');
  await press(page, 'Schedule');
  await see(page, 'Scheduled');
  const [copy, original] = (await deputy.get('/tasks?owned=planned')).items;
  assert.deepEqual(
    [copy.title, copy.sendAt, copy.repeat, copy.attachments.length, original.status],
    ['Open the tills early', '2090-01-10T07:00:00.000Z', null, 1, 'scheduled'],
  );
});

test('a sent task takes in a newcomer, keeps its deadline through an edit on the night of a clock change, and is closed', async () => {
  const { org, manager, groupIds } = await addChain();
  // The second 02:30 of that night in Berlin.
  const dueAt = '2037-10-25T01:30:00.000Z';
  const { id } = await manager.post('/tasks', { title: 'Set the clocks', audience: { groupIds }, dueAt });
  const newcomer = await org.addPerson('Nico Neu', { groupIds });
  const page = await open(manager, { path: `/tasks/${id}/progress` });
  await see(page, 'New in the audience since sending: 1');
  await press(page, 'Add');
  await see(page, '0/2');

  await fromMenu(page, 'Edit');
  await fill(page, 'Title', 'Set all clocks');
  await press(page, 'Save');
  await see(page, 'Set all clocks');
  assert.equal((await newcomer.get(`/tasks/${id}`)).assignment.dueAt, dueAt);

  await fromMenu(page, 'Close task');
  await page.getByText('Nobody can complete it afterwards').waitFor();
  await press(page, 'Close task');
  await see(page, 'Closed');
  await seeNo(page, 'Remind those pending');
});

test('a member who reads Arabic loses the signal before opening Tasks, and answers for two stores', async () => {
  const { manager, layla, groupIds } = await addChain();
  const fields = [{ id: 'units', type: 'number', label: 'عدد العبوات', required: true, min: 0, max: 99 }];
  const form = await manager.post('/forms', { title: 'تأكيد', language: 'ar', fields });
  const task = await manager.post('/tasks', {
    title: 'Recall',
    translations: { ar: { title: 'سحب منتج', machine: true } },
    audience: { groupIds },
    completion: 'onePerLocation',
    formId: form.id,
  });
  const page = await open(layla, { path: '/more', serviceWorkers: 'allow' });
  await page.waitForFunction(
    (id) => performance.getEntriesByType('resource').some(({ name }) => name.endsWith(id)),
    task.id,
  );
  await page.evaluate(() => navigator.serviceWorker.ready);
  await setOnline(page, false);

  await page.getByRole('tab', { name: /المهام/ }).click();
  await pressCard(page, 'سحب منتج');
  await see(page, /^ترجمة آلية/);
  await press(page, 'Barmbek', 'radio');
  await fill(page, 'عدد العبوات', '١٢٠');
  await press(page, 'تحديد كمنجزة');
  await page.locator('[aria-invalid="true"]').waitFor();
  await fill(page, 'عدد العبوات', '١٢');
  await press(page, 'تحديد كمنجزة');
  await see(page, /^حُفظت إجابتك/);
  await page.waitForFunction(() => document.querySelector('[inputmode="decimal"]').value === '');
  await assertAccessible(page);
  await fill(page, 'عدد العبوات', '3');
  await press(page, 'تحديد كمنجزة');
  await seeNo(page, 'تحديد كمنجزة');

  await setOnline(page, true);
  await page.getByRole('status').filter({ hasText: 'Altona' }).filter({ hasText: 'ليلى' }).waitFor();
  const { history } = await manager.get(`/tasks/${task.id}/assignments/${layla.id}`);
  const answers = history
    .filter(({ responseId }) => responseId)
    .map(async (entry) => [
      entry.locationName,
      (await manager.get(`/responses/${entry.responseId}`)).answers.units,
    ]);
  assert.deepEqual(await Promise.all(answers), [
    ['Barmbek', 12],
    ['Altona', 3],
  ]);
});

test('with the keyboard alone, a manager sends a task and completes it', async () => {
  const { org, groupIds } = await addChain();
  const page = await open(await org.addPerson('Sabine Krüger', { role: 'manager', groupIds }), {
    size: 'desk',
  });
  await pressKeyOn(page, 'Enter', 'tab', 'Tasks');
  await pressKeyOn(page, 'Enter', 'button', 'New task');
  await see(page, 'Who completes it');
  await page.keyboard.type('Check the fridge');
  await pressKeyOn(page, 'Enter', 'button', 'All stores');
  await pressKeyOn(page, 'Enter', 'button', 'Add item');
  await page.keyboard.type('Wipe it');
  await pressKeyOn(page, 'Enter', 'button', 'Send');
  await see(page, '0/2');

  await pressKeyOn(page, 'Enter', 'button', /^Check the fridge/);
  await pressKeyOn(page, 'Space', 'checkbox', 'Wipe it');
  await pressKeyOn(page, 'Enter', 'button', 'Mark done');
  await see(page, 'This task is done.');
  await pressKeyOn(page, 'Enter', 'tab', 'Done');
  await page.getByRole('button', { name: /^Check the fridge.*Done/ }).waitFor();
});
