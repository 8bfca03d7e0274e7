import assert from 'node:assert/strict';
import { samplePdf } from '../backend/src/demo/samplePdf.js';
import {
  assertAccessible,
  fill,
  keptFileCount,
  openTab,
  press,
  screenshot,
  see,
  setOnline,
  test,
  useApp,
} from './support/index.js';

const { server, open } = await useApp();

async function choosePdf(page, name, pages) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose file')]);
  await chooser.setFiles({ name, mimeType: 'application/pdf', buffer: samplePdf(pages) });
  await see(page, /^\d+ KB$/);
}

/** A page's canvas gets its text once it has been drawn. */
const drawnPage = (page, text) => page.locator('canvas', { hasText: text }).waitFor();

test('an admin adds a PDF to a folder, and replaces it', async () => {
  const org = await server.addOrganization('Nordmarkt');
  const page = await open(org.admin, { size: 'desk', path: '/documents' });
  await press(page, 'Add document');
  await press(page, 'Save');
  await see(page, 'This is required.');
  await choosePdf(page, 'Fire plan.pdf', [['First edition']]);
  await fill(page, 'Folder', 'Safety');
  await page.getByRole('button', { name: /^Audience/ }).click();
  await press(page, 'Whole organization', 'checkbox');
  await page
    .getByRole('button', { name: /1 person/ })
    .last()
    .click();
  await assertAccessible(page);
  await screenshot(page, 'documents-composer');
  await press(page, 'Save');
  await page.getByRole('button', { name: /^Safety/ }).click();
  await page.getByRole('button', { name: /^Fire plan/ }).click();
  await drawnPage(page, 'First edition');

  await press(page, 'More actions');
  await press(page, 'Edit or replace');
  await press(page, 'Remove Fire plan.pdf');
  await choosePdf(page, 'Plan.pdf', [['Second edition']]);
  await press(page, 'Save');
  await drawnPage(page, 'Second edition');
  await see(page, 'Fire plan');
  assert.equal(await keptFileCount(page), 1);
});

test('an opened PDF is readable after a start without network, until its reader signs out', async () => {
  const org = await server.addOrganization('Nordmarkt');
  const pages = Array.from({ length: 40 }, (_, index) => [`Chapter ${index + 1}.`, 'Raise the alarm.']);
  const { url } = await org.admin.upload('plan.pdf', samplePdf(pages));
  await org.admin.post('/documents', {
    folder: 'Safety',
    title: 'Fire plan',
    fileUrl: url,
    audience: { allOrg: true },
  });
  const page = await open(await org.addPerson('Mia Member'), { path: '/documents', serviceWorkers: 'allow' });
  await see(page, '1 document');
  await assertAccessible(page);
  await fill(page, 'Search titles and folders', 'safe');
  await page.getByRole('button', { name: /^Fire plan/ }).click();
  await drawnPage(page, 'Chapter 1.');
  await assertAccessible(page);
  await screenshot(page, 'documents-pdf');

  await page.waitForFunction(
    () => navigator.serviceWorker.controller && JSON.stringify(localStorage).includes('plan.pdf'),
  );
  await setOnline(page, false);
  await page.reload();
  await drawnPage(page, 'Chapter 1.');
  await page.getByRole('document', { name: 'Fire plan' }).press('End');
  await drawnPage(page, 'Chapter 40.');
  assert.ok((await page.locator('canvas').count()) < 8);

  await setOnline(page, true);
  await press(page, 'Back');
  await openTab(page, 'More');
  await press(page, 'Sign out');
  await see(page, 'E-mail me a sign-in link');
  await page.waitForFunction(() => !JSON.stringify(localStorage).includes('documentCopies'));
  assert.equal(await keptFileCount(page), 0);
});
