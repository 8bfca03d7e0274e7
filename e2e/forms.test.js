import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after } from 'node:test';
import { LIMITS } from '#domain/limits.js';
import { picture } from '#testing/pictures.js';
import { startTranslator } from '#testing/translator.js';
import { chooseFile } from './support/gestures.js';
import {
  assertAccessible,
  fill,
  press,
  screenshot,
  see,
  seeNo,
  setOnline,
  test,
  useApp,
} from './support/index.js';
import { pressKeyOn } from './support/keyboard.js';

const translator = await startTranslator();
after(translator.close);
const { server, open } = await useApp({ TRANSLATOR_URL: translator.url });

async function addTeam(language) {
  const org = await server.addOrganization('Nordmarkt');
  const store = await org.addGroup('Store 12');
  const manager = await org.addPerson('Morgan Ellis', { role: 'manager' });
  const mia = await org.addPerson('Mia Lawson', { groupIds: [store.id], language });
  const publish = (form) =>
    manager.post('/forms', { status: 'published', audience: { allOrg: true }, ...form });
  return { manager, mia, publish };
}

async function check(page, name) {
  await assertAccessible(page);
  await screenshot(page, `forms-${name}`);
}

async function addField(page, type, question) {
  await press(page, 'Add field');
  await page.getByRole('dialog').getByRole('button', { name: type }).click();
  await fill(page, 'Question', question);
}

test('acceptance 7: after a field is added, old responses show version 1 and new ones version 2', async () => {
  const { manager, mia, publish } = await addTeam();
  const form = await publish({
    title: 'Fridge check',
    fields: [{ id: 'cold', type: 'number', label: 'Degrees' }],
  });
  for (const cold of [3, 4, 5]) await mia.post(`/forms/${form.id}/responses`, { answers: { cold } });

  const desk = await open(manager, { path: `/forms/${form.id}/responses`, size: 'desk' });
  await see(desk, '3 responses');
  await press(desk, 'More actions');
  await press(desk, 'Edit form');
  await addField(desk, 'Yes/no', 'Door closes');
  await press(desk, 'Publish changes');
  await see(desk, 'Version 2 is published.');

  const phone = await open(mia, { path: `/forms/${form.id}` });
  await press(phone, 'Yes', 'radio');
  await press(phone, 'Submit');
  await see(phone, 'Response sent');

  await see(desk, '4 responses');
  const rows = desk.getByRole('button', { name: /Mia Lawson/ });
  await rows.nth(3).waitFor();
  const versions = (await rows.allInnerTexts()).map((text) => text.split('\n')[2]);
  assert.deepEqual(versions.sort(), ['1', '1', '1', '2']);
  await check(desk, 'table');

  const [download] = await Promise.all([desk.waitForEvent('download'), press(desk, 'Export as CSV')]);
  assert.match(await readFile(await download.path(), 'utf8'), /Mia Lawson,Store 12,2,,Yes/);
  await press(desk, 'Summary', 'tab');
  await see(desk, '1 · 100%');
  await press(desk, 'Table', 'tab');
  await rows.filter({ hasNotText: 'Yes' }).first().click();
  await see(desk, 'Version 1');
  await seeNo(desk, 'Door closes');
});

test('a manager builds, reorders, translates and previews a form with a conditional field', async () => {
  const { manager, mia } = await addTeam('de');
  const page = await open(manager, { path: '/forms' });
  await press(page, 'New form');
  await fill(page, 'Title', 'Delivery');
  await addField(page, 'Number', 'Crates');
  await fill(page, 'Minimum', '0,5');
  await addField(page, 'Single choice', 'State');
  await fill(page, 'Option 1', 'Good');
  await press(page, 'Move up');
  await press(page, 'Save draft');
  await see(page, 'This is required.');
  await fill(page, 'Option 2', 'Damaged');
  await seeNo(page, 'This is required.');
  await addField(page, 'Photo', 'The damage');
  await press(page, 'Show this field: Always');
  await press(page, 'Depending on “State”', 'radio');
  await press(page, 'When the answer is: Good');
  await press(page, 'Damaged', 'radio');
  await press(page, 'Duplicate field');
  await press(page, 'Delete field');
  await check(page, 'builder');

  await press(page, 'Translate', 'tab');
  await page.getByRole('button', { name: /^Add a language/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: /Deutsch|German/ })
    .first()
    .click();
  await fill(page, 'Damaged', 'Beschädigt');
  await press(page, 'Draft by machine');
  await see(page, 'Drafted: German.');
  await see(page, /^A machine drafted this/);
  await press(page, 'Preview');
  await press(page, 'German', 'tab');
  await seeNo(page, '[de] The damage');
  await press(page, 'Beschädigt', 'radio');
  await see(page, '[de] The damage');
  await press(page, 'Save draft');
  await see(page, 'Draft');

  const [{ id }] = (await manager.get('/forms')).items;
  const [state, crates, photo, ...others] = (await manager.get(`/forms/${id}?original=true`)).fields;
  assert.deepEqual(
    [state.options, state.translations.de.options],
    [
      ['Good', 'Damaged'],
      ['[de] Good', 'Beschädigt'],
    ],
  );
  assert.deepEqual([crates.min, photo.showIf, others], [0.5, { fieldId: state.id, equals: 'Damaged' }, []]);

  await manager.patch(`/forms/${id}`, { status: 'published', audience: { allOrg: true } });
  const task = await manager.post('/tasks', { title: 'Unload', formId: id, audience: { allOrg: true } });
  const reader = await open(mia, { path: `/tasks/${task.id}` });
  await see(reader, /^Maschinelle Übersetzung/);
  await reader.goto(`/forms/${id}`);
  await see(reader, /^Maschinelle Übersetzung/);

  await page.goto(`/forms/build?id=${id}`);
  await press(page, 'Translate', 'tab');
  await press(page, 'Confirm translation');
  await press(page, 'Publish changes');
  await see(page, 'Version 2 is published.');
  assert.equal((await mia.get(`/forms/${id}`)).machineTranslated, false);
});

test('choices, a date and a bounded number are filled in with the keyboard alone', async () => {
  const { manager, mia, publish } = await addTeam();
  const form = await publish({
    title: 'Delivery',
    fields: [
      { id: 'state', type: 'singleChoice', label: 'State', options: ['Good', 'Damaged'] },
      { id: 'faults', type: 'multipleChoice', label: 'Faults', options: ['Wet', 'Warm', 'Crushed'] },
      { id: 'day', type: 'date', label: 'Day' },
      { id: 'crates', type: 'number', label: 'Crates', min: 1, max: 9 },
    ],
  });
  const page = await open(mia, { path: `/forms/${form.id}` });
  await pressKeyOn(page, 'Space', 'radio', 'Damaged');
  await pressKeyOn(page, 'Space', 'checkbox', 'Wet');
  await pressKeyOn(page, 'Space', 'checkbox', 'Crushed');
  await page.keyboard.press('Tab');
  // Day and month are alike, since their order is the browser's.
  await page.keyboard.type('03032027');
  await pressKeyOn(page, '1', 'textbox', 'Crates');
  await page.keyboard.type('2');
  await pressKeyOn(page, 'Enter', 'button', 'Submit');
  await page.locator('[aria-label="Crates"][aria-invalid="true"]:focus').waitFor();
  await page.keyboard.press('End');
  await page.keyboard.press('Backspace');
  await pressKeyOn(page, 'Enter', 'button', 'Submit');
  await see(page, 'Response sent');
  const [{ answers }] = (await manager.get(`/forms/${form.id}/responses`)).items;
  assert.deepEqual(answers, { state: 'Damaged', faults: ['Wet', 'Crushed'], day: '2027-03-03', crates: 1 });
});

test('a form with a photo and a signature outlasts a reload, is filled offline, and arrives once', async () => {
  const { manager, mia, publish } = await addTeam();
  const field = (id, type, label) => ({ id, type, label, required: true });
  const form = await publish({
    title: 'Freezer check',
    fields: [
      field('cold', 'number', 'Degrees'),
      field('photo', 'photo', 'Display'),
      field('signed', 'signature', 'Signed'),
    ],
  });
  const page = await open(mia, { path: `/forms/${form.id}` });
  await chooseFile(page, 'Choose photo', {
    name: 'a.png',
    mimeType: 'image/png',
    buffer: Buffer.from('no picture'),
  });
  await see(page, /This picture cannot be read/);
  const buffer = Buffer.concat([await picture(4000, 3000), Buffer.alloc(LIMITS.photoBytes)]);
  await chooseFile(page, 'Choose photo', { name: 'display.png', mimeType: 'image/png', buffer });
  await see(page, 'Remove');
  await fill(page, 'Degrees', '-18,5');
  await page.reload();
  await page.locator('img[src^="blob:"]').waitFor();
  await press(page, 'Submit');
  await see(page, 'This is required.');
  await check(page, 'fill');

  await press(page, 'Add signature');
  const pad = page.getByRole('img', { name: 'Sign in the box' });
  await pad.dragTo(pad, { sourcePosition: { x: 40, y: 120 }, targetPosition: { x: 300, y: 60 } });
  await press(page, 'Done');
  await seeNo(page, 'This is required.');
  await setOnline(page, false);
  await press(page, 'Submit');
  await see(page, 'Saved on this device');
  await setOnline(page, true);
  await see(page, 'Response sent');

  const { items } = await manager.get(`/forms/${form.id}/responses`);
  const [{ cold, photo, signed }] = items.map(({ answers }) => answers);
  assert.deepEqual([items.length, cold, photo.width, signed.mime], [1, -18.5, 2560, 'image/png']);

  const desk = await open(manager, { path: `/responses/${items[0].id}` });
  await press(desk, 'View display.png');
  await desk.getByRole('img', { name: 'display.png' }).waitFor();
  await check(desk, 'photo');
});
