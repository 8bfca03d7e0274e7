import assert from 'node:assert/strict';
import { openTab, press, test, useApp } from './support/index.js';

const { server, open } = await useApp();

const SMALL_PHONE = { width: 360, height: 740 };

test('every filter of a manager’s tasks is in sight on a small phone in German', async () => {
  const { admin } = await server.addOrganization('Northwind');
  const page = await open(admin, { path: '/tasks', viewport: SMALL_PHONE, language: 'de' });
  for (const name of ['Offen', 'Überfällig', 'Erledigt', 'Gesendet', 'Geplant']) {
    const { x, width } = await page.getByRole('tab', { name }).boundingBox();
    assert.ok(x >= 0 && x + width <= SMALL_PHONE.width - 16, `${name} is cut off`);
  }
});

test('a long title is shown whole while it is typed, and stays one line of text', async () => {
  const { admin } = await server.addOrganization('Northwind');
  const page = await open(admin, { viewport: SMALL_PHONE });
  await openTab(page, 'Tasks');
  await press(page, 'New task');
  const title = page.getByRole('textbox', { name: 'Title' });
  await title.fill('Recall: take the organic hummus\noff the shelf and out of the stockroom');
  await title.press('Enter');
  assert.equal(
    await title.inputValue(),
    'Recall: take the organic hummus off the shelf and out of the stockroom',
  );
  const hidden = await title.evaluate((box) => [
    box.scrollWidth - box.clientWidth,
    box.scrollHeight - box.clientHeight,
  ]);
  assert.deepEqual(hidden, [0, 0]);
});
