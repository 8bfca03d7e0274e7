import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { picture } from '#testing/pictures.js';
import {
  assertAccessible,
  keptFileCount,
  openTab,
  press,
  see,
  seeNo,
  setOnline,
  test,
  useApp,
} from './support/index.js';

const { server, open } = await useApp();

const EVERYONE = { allOrg: true };
const THUMBNAIL_WIDTH = 720;

const publish = (org, article) =>
  org.admin.post('/news', { status: 'published', audience: EVERYONE, ...article });

/** Each picture of a test has a width of its own, which a browser knows only once it has the bytes. */
const seePicture = (page, width) =>
  page.waitForFunction((wanted) => [...document.images].some((img) => img.naturalWidth === wanted), width);

async function downloaded(page, name) {
  const pressing = page.getByRole('button', { name }).click();
  const [download] = await Promise.all([page.waitForEvent('download'), pressing]);
  return readFile(await download.path(), 'utf8');
}

/** Waits until the device holds the app and the item at `path`, then starts without a connection. */
async function restartOffline(page, path) {
  const isSaved = (wanted) =>
    navigator.serviceWorker.controller &&
    Object.keys(localStorage).some((key) => key.endsWith('/cache') && localStorage[key].includes(wanted));
  await page.waitForFunction(isSaved, `"${path}"`);
  await setOnline(page, false);
  await page.reload();
}

test('unread news can be read without network by someone who has seen only the timeline', async () => {
  const org = await server.addOrganization();
  const mia = await org.addPerson('Mia Member');
  const { id } = await publish(org, { title: 'Cold room', body: '## Keep the door shut' });
  const page = await open(mia, { serviceWorkers: 'allow' });
  await restartOffline(page, `/news/${id}`);

  await openTab(page, 'News');
  await page.getByRole('button', { name: /Cold room/ }).click();
  await page.getByRole('heading', { name: 'Keep the door shut' }).waitFor();
});

test('opened pictures and attachments open after a start without network, until their reader signs out', async () => {
  const org = await server.addOrganization();
  const mia = await org.addPerson('Mia Member');
  const upload = (name, content) => org.admin.upload(name, content);
  const task = await org.admin.post('/tasks', {
    title: 'Build the display',
    status: 'sent',
    audience: EVERYONE,
    attachments: [
      await upload('shelf.png', await picture(900, 600)),
      await upload('steps.txt', 'Top shelf first.'),
      await upload('prices.txt', 'Two for one.'),
    ],
  });
  const article = await publish(org, {
    title: 'Allergens',
    body: `![Label](${(await upload('label.png', await picture(200))).url})`,
    cover: await upload('cover.png', await picture(300)),
    attachments: [await upload('rules.txt', 'Never guess.')],
  });
  const [taskPath, articlePath] = [`/tasks/${task.id}`, `/news/${article.id}`];
  const page = await open(mia, { path: taskPath, serviceWorkers: 'allow' });

  async function openTaskFiles() {
    await seePicture(page, THUMBNAIL_WIDTH);
    await page.getByRole('button', { name: 'shelf.png' }).click();
    await seePicture(page, 900);
    await press(page, 'Close');
    assert.equal(await downloaded(page, 'steps.txt'), 'Top shelf first.');
  }
  async function openArticleFiles() {
    await seePicture(page, 200);
    await seePicture(page, 300);
    assert.equal(await downloaded(page, 'rules.txt'), 'Never guess.');
  }

  await openTaskFiles();
  await restartOffline(page, taskPath);
  await openTaskFiles();
  await page.getByRole('button', { name: 'prices.txt' }).click();
  await see(page, 'This file is not saved on the device yet. Open it once with a connection.');

  await setOnline(page, true);
  await page.goto(articlePath);
  await openArticleFiles();
  await restartOffline(page, articlePath);
  await openArticleFiles();

  await press(page, 'Back');
  await openTab(page, 'More');
  await press(page, 'Sign out');
  await see(page, 'E-mail me a sign-in link');
  await page.waitForFunction(() => !JSON.stringify(localStorage).includes('keptKey'));
  assert.equal(await keptFileCount(page), 0);
});

test('in Arabic, a confirmation waits offline, is refused after a material edit, and is given again', async () => {
  const org = await server.addOrganization();
  const wording = (body, arabic) => ({
    body,
    translations: { ar: { title: 'مسببات الحساسية', body: arabic } },
  });
  const { id } = await publish(org, {
    title: 'Allergens',
    requiresAck: true,
    ...wording('Never guess.', 'لا تخمّن.'),
  });
  const records = async () => (await org.admin.get(`/news/${id}/acknowledgements`)).items;
  const page = await open(await org.addPerson('Layla'), { path: `/news/${id}`, language: 'ar' });
  await see(page, 'قرأت وفهمت');

  await setOnline(page, false);
  await press(page, 'قرأت وفهمت');
  await see(page, /^تأكيدك بانتظار الإرسال/);
  await seeNo(page, 'تم التأكيد');
  await assertAccessible(page);

  await org.admin.patch(`/news/${id}`, { material: true, ...wording('Ask the chef.', 'اسأل الطاهي.') });
  await setOnline(page, true);
  await see(page, /^لم يُسجَّل تأكيدك.*تغيّر المقال/);
  await see(page, 'اسأل الطاهي.');
  assert.deepEqual(await records(), []);

  await press(page, 'قرأت وفهمت');
  await see(page, /^أكّدت ذلك/);
  await seeNo(page, /^لم يُسجَّل تأكيدك/);
  assert.deepEqual(
    (await records()).map(({ revision, language }) => [revision, language]),
    [[2, 'ar']],
  );
});
