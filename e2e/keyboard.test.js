import assert from 'node:assert/strict';
import { newAddress } from '#testing/world.js';
import { see, test, useApp } from './support/index.js';
import { pressKeyOn, seeFocusOn, tabBackTo, tabTo } from './support/keyboard.js';

const { server, open } = await useApp();

test('with the keyboard alone, a member signs in, finishes a task and answers a message', async () => {
  const org = await server.addOrganization();
  const mia = await org.addPerson('Mia Member');
  const checklist = [{ text: 'Read the thermometer', required: true }];
  await org.admin.post('/tasks', { title: 'Check the fridge', checklist, audience: { userIds: [mia.id] } });
  const { id } = await org.admin.post('/conversations', { memberIds: [mia.id] });
  const page = await open(null, { size: 'desk' });
  const { keyboard } = page;

  await tabTo(page, 'textbox', 'E-mail address');
  await keyboard.type(mia.email);
  await keyboard.press('Tab');
  await keyboard.type(`${mia.password}\n`);
  await pressKeyOn(page, 'Space', 'tab', /^Tasks/);
  await pressKeyOn(page, 'Enter', 'button', /Check the fridge/);
  await see(page, 'Read the thermometer');
  assert.equal(await tabTo(page, 'button', 'Back'), 1, 'The focus starts in the page that was opened');
  await keyboard.press('Enter');
  await seeFocusOn(page, 'button', /Check the fridge/);
  await keyboard.press('Enter');
  await pressKeyOn(page, 'Space', 'checkbox', /Read the thermometer/);
  await pressKeyOn(page, 'Enter', 'button', 'Mark done');
  await page.getByRole('tab', { name: 'Tasks', exact: true }).waitFor();
  assert.equal((await mia.get('/tasks?state=done')).items.length, 1);

  await pressKeyOn(page, 'Enter', 'tab', /^Chat/);
  await pressKeyOn(page, 'Enter', 'button', /Ada Admin/);
  await seeFocusOn(page, 'textbox', 'Message');
  await keyboard.type('It is at 4 degrees\n');
  await page.getByRole('img', { name: 'Sent' }).waitFor();
  await org.admin.post(`/conversations/${id}/read`);
  await page.getByRole('img', { name: 'Read' }).waitFor();
  assert.equal(await page.title(), 'Chat · Crewline');
});

test('Enter submits a form, Escape closes a sheet or a question, and the focus returns', async () => {
  const org = await server.addOrganization();
  const store = await org.addGroup('Store 12');
  const email = newAddress('Noor');
  const page = await open(org.admin, { path: '/more', size: 'desk' });
  const { keyboard } = page;

  await pressKeyOn(page, 'Enter', 'button', 'Members');
  await pressKeyOn(page, 'Enter', 'button', 'Invite');
  await seeFocusOn(page, 'textbox', 'E-mail address');
  await keyboard.type('noor@\n');
  await see(page, 'Enter an e-mail address, such as name@example.com.');
  await pressKeyOn(page, 'Space', 'radio', 'Manager');

  await pressKeyOn(page, 'Enter', 'button', /^Groups:/);
  await pressKeyOn(page, 'Enter', 'textbox', 'Search groups');
  await pressKeyOn(page, 'Space', 'checkbox', 'Store 12');
  await keyboard.press('Escape');
  await seeFocusOn(page, 'button', /^Groups:/);

  await pressKeyOn(page, 'Enter', 'button', /^Language of the invite/);
  await seeFocusOn(page, 'textbox', 'Search');
  await keyboard.type('polish\n');
  await seeFocusOn(page, 'button', 'Language of the invite: Polish');

  await pressKeyOn(page, 'Enter', 'button', 'Back');
  await seeFocusOn(page, 'button', 'Keep editing');
  await keyboard.press('Escape');
  await seeFocusOn(page, 'button', 'Back');

  await tabTo(page, 'textbox', 'E-mail address');
  await keyboard.press('ControlOrMeta+a');
  await keyboard.type(`${email}\n`);
  await see(page, `Invite sent to ${email}`);
  await seeFocusOn(page, 'button', 'Invite');
  const [{ role, groupIds }] = (await org.admin.get('/members?status=invited')).items;
  assert.deepEqual([role, groupIds], ['manager', [store.id]]);
});

test('with the keyboard alone, a manager writes, formats and publishes an article', async () => {
  const org = await server.addOrganization();
  const store = await org.addGroup('Store 12');
  const mia = await org.addPerson('Mia Member', { groupIds: [store.id] });
  const page = await open(org.admin, { path: '/news', size: 'desk' });
  const { keyboard } = page;

  await pressKeyOn(page, 'Enter', 'button', 'New article');
  await tabTo(page, 'textbox', 'Title');
  await keyboard.type('Stocktake');
  await tabTo(page, 'textbox', 'Text');
  await keyboard.type('On Friday.\nBring gloves');
  await keyboard.press('Shift+Home');
  await tabBackTo(page, 'button', 'Bold');
  await keyboard.press('Enter');
  await seeFocusOn(page, 'textbox', 'Text');

  await pressKeyOn(page, 'Enter', 'button', /^Audience/);
  await pressKeyOn(page, 'Space', 'checkbox', /^Store 12/);
  await pressKeyOn(page, 'Enter', 'button', 'Done · 1 person');
  await seeFocusOn(page, 'button', /^Audience/);
  await pressKeyOn(page, 'Space', 'switch', 'Pin to the top');
  await pressKeyOn(page, 'Enter', 'button', 'Publish');
  await see(page, '0% read');

  const [{ id }] = (await mia.get('/news')).items;
  const { title, body, pinned } = await mia.get(`/news/${id}`);
  assert.deepEqual([title, body, pinned], ['Stocktake', 'On Friday.\n**Bring gloves**', true]);
});

test('with the keyboard alone, a manager builds, reorders and publishes a form', async () => {
  const org = await server.addOrganization();
  const mia = await org.addPerson('Mia Member');
  const page = await open(org.admin, { path: '/forms', size: 'desk' });
  const { keyboard } = page;

  async function addField(type, question) {
    await pressKeyOn(page, 'Enter', 'button', 'Add field');
    await pressKeyOn(page, 'Enter', 'button', type);
    await seeFocusOn(page, 'textbox', 'Question');
    await keyboard.type(question);
  }

  await pressKeyOn(page, 'Enter', 'button', 'New form');
  await tabTo(page, 'textbox', 'Title');
  await keyboard.type('Delivery');
  await addField('Date', 'Day');
  await addField('Long text', 'A mistake');
  await pressKeyOn(page, 'Enter', 'button', 'Delete field');
  await addField('Single choice', 'State');
  await tabTo(page, 'textbox', 'Option 1');
  await keyboard.type('Good');
  await tabTo(page, 'textbox', 'Option 2');
  await keyboard.type('Wet\n');
  await seeFocusOn(page, 'textbox', 'Option 3');
  await keyboard.type('Warm');
  await pressKeyOn(page, 'Space', 'switch', 'Required');
  await pressKeyOn(page, 'Enter', 'button', 'Move up');

  await pressKeyOn(page, 'Enter', 'button', /^Audience/);
  await pressKeyOn(page, 'Space', 'checkbox', /^Whole organization/);
  await pressKeyOn(page, 'Enter', 'button', 'Done · 2 people');
  await pressKeyOn(page, 'Enter', 'button', 'Publish');
  await see(page, 'Version 1 is published.');

  const [{ id }] = (await mia.get('/forms?view=open')).items;
  const { fields } = await mia.get(`/forms/${id}`);
  assert.deepEqual(
    fields.map(({ label, required, options }) => [label, required, options]),
    [
      ['State', true, ['Good', 'Wet', 'Warm']],
      ['Day', false, undefined],
    ],
  );
});
