import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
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

const engine = await startTranslator();
const { server, open } = await useApp({ TRANSLATOR_URL: engine.url });

const publish = (author, article) =>
  author.post('/news', { status: 'published', audience: { allOrg: true }, ...article });
const openNews = (person, options) => open(person, { path: '/news', ...options });
const tap = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true }).first().click();
const styleOf = (locator, name) => locator.evaluate((element, key) => getComputedStyle(element)[key], name);

async function chooseAudience(page, name) {
  await page.getByRole('button', { name: /^Audience/ }).click();
  await page.getByRole('checkbox', { name }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /\d+ (person|people)/ })
    .click();
}

async function downloaded(page, start) {
  const [download] = await Promise.all([page.waitForEvent('download'), start()]);
  return readFile(await download.path(), 'utf8');
}

test('acceptance check 2: an article for Store 12 reaches its member and nobody else', async () => {
  const org = await server.addOrganization();
  const [store, other] = [await org.addGroup('Store 12'), await org.addGroup('Store 14')];
  const member = await openNews(await org.addPerson('Mia', { groupIds: [store.id] }));
  const outsider = await org.addPerson('Otto', { groupIds: [other.id] });
  const manager = await openNews(await org.addPerson('Morgan', { role: 'manager' }));

  await press(manager, 'New article');
  await fill(manager, 'Title', 'Stocktake on Friday');
  await manager.getByRole('textbox', { name: 'Text' }).fill('Bring gloves');
  await manager.keyboard.press('Shift+Home');
  await press(manager, 'Bold');
  await manager.keyboard.press('Control+End');
  await chooseFile(manager, 'Insert picture', {
    name: 'shelf.png',
    mimeType: 'image/png',
    buffer: await picture(),
  });
  await manager.waitForFunction(() =>
    /^\*\*Bring gloves\*\*\n\n!\[/.test(document.querySelector('textarea[aria-label=Text]').value),
  );
  await chooseAudience(manager, /^Store 12/);
  await see(manager, 'Draft saved');
  await assertAccessible(manager);
  await press(manager, 'Publish');
  await see(manager, '0% read');

  await tap(member, 'Stocktake on Friday');
  await member
    .getByRole('button', { name: /^shelf/ })
    .locator('img')
    .waitFor();
  // Not only a bold font file, which holds no Arabic letters.
  assert.equal(await styleOf(member.getByText('Bring gloves').last(), 'fontWeight'), '700');
  await see(manager, '100% read');
  await see(await openNews(outsider), /^No news yet/);
});

test('acceptance check 10: a partner does not see an article for the whole organization', async () => {
  const org = await server.addOrganization();
  const groupIds = [(await org.addGroup('Suppliers', { kind: 'partner' })).id];
  const partner = await org.addPerson('Pat', { role: 'partner', groupIds });
  const { id } = await publish(org.admin, { title: 'Staff only' });
  await publish(org.admin, { title: 'For suppliers', audience: { groupIds } });

  const page = await openNews(partner);
  await see(page, 'For suppliers');
  await seeNo(page, 'Staff only');
  await page.goto(`/news/${id}`);
  await see(page, 'This does not exist, or is not available to you.');
});

test('acceptance check 11: a German reader gets the German title, also offline, and the read is sent later', async () => {
  const org = await server.addOrganization();
  const body = '<b>fett</b> [Link](javascript:alert(1))\n\n![](http://127.0.0.1:1/pixel.png)';
  const { id } = await publish(org.admin, {
    title: 'Opening hours',
    translations: { de: { title: 'Öffnungszeiten', body } },
  });
  const owner = await org.admin.connect();
  const page = await open(await org.addPerson('Jonas'), { path: '/more', language: 'de' });
  const fetched = [new RegExp(`/news/${id}$`), /MarkdownView/, /ArticleScreen/].map((url) =>
    page.waitForEvent('requestfinished', (request) => url.test(request.url())),
  );
  await page.goto('/news');
  await Promise.all(fetched);

  await setOnline(page, false);
  await tap(page, 'Öffnungszeiten');
  await see(page, '<b>fett</b> [Link](javascript:alert(1))');
  await see(page, '![](http://127.0.0.1:1/pixel.png)');
  await press(page, 'Englisch', 'tab');
  await see(page, 'Opening hours');
  await setOnline(page, true);
  await owner.next('changed', ({ kind }) => kind === 'article');
  assert.equal((await org.admin.get(`/news/${id}/reach`)).read, 1);
});

test('a policy is translated, read in three languages, followed up, and confirmed again after a material edit', async () => {
  const org = await server.addOrganization();
  const staffOf = async (name, language) => {
    const groupIds = [(await org.addGroup(name)).id];
    return Promise.all([1, 2, 3, 4, 5].map((n) => org.addPerson(`${name} ${n}`, { groupIds, language })));
  };
  const [warsaw, izmir, amman] = [
    await staffOf('Warsaw', 'pl'),
    await staffOf('Izmir', 'tr'),
    await staffOf('Amman', 'ar'),
  ];
  const lead = await open(org.admin, { path: '/news/write', size: 'desk' });
  await fill(lead, 'Title', 'Allergen policy');
  await lead.getByRole('textbox', { name: 'Text' }).fill('Never guess.');
  await chooseAudience(lead, /^Whole organization/);
  await press(lead, 'Ask for confirmation', 'switch');
  await see(lead, 'Readers who get it in their language: 0 of 15');

  await tap(lead, 'Polish');
  await see(lead, 'Original: English');
  await fill(lead, 'Title', 'Zasady');
  await press(lead, 'More actions');
  const xliff = await downloaded(lead, () => tap(lead, 'Export XLIFF for an agency'));
  await press(lead, 'Save translation');
  const arabic = xliff.replace('"pl"', '"ar"').replaceAll('</source>', '</source><target>لا تخمّن</target>');
  await chooseFile(lead, 'Import XLIFF', {
    name: 'ar.xlf',
    mimeType: 'application/xml',
    buffer: Buffer.from(arabic),
  });
  await see(lead, 'Readers who get it in their language: 10 of 15');
  await press(lead, 'Draft missing languages');
  await see(lead, 'Machine draft');
  await press(lead, 'Publish');
  await tap(lead, 'Reach');

  const reader = await openNews(amman[0]);
  const byline = reader.getByText(/^.Ada Admin. · /);
  assert.equal(await styleOf(byline, 'direction'), 'rtl', 'A name in Latin letters does not turn the line');
  await tap(reader, 'لا تخمّن');
  await press(reader, 'قرأت وفهمت');
  const [{ id, machineTranslated }] = (await izmir[0].get('/news')).items;
  assert.equal(machineTranslated, true);
  for (const person of warsaw) await person.post(`/news/${id}/ack`);
  await see(lead, '6 of 15 confirmed');
  await lead.getByRole('progressbar', { name: 'Izmir' }).and(lead.locator('[aria-valuenow="0"]')).waitFor();
  await see(lead, /^Reads are counted without names, in the groups/);
  await assertAccessible(lead);
  await screenshot(lead, 'news-reach');

  const reminded = await izmir[0].connect();
  await tap(lead, 'Confirmations');
  await see(lead, 'Izmir 1');
  await press(lead, 'Remind those yet to confirm');
  assert.equal((await reminded.next('inbox:new')).id, id);

  await lead.goto(`/news/write/${id}`);
  await lead.getByRole('textbox', { name: 'Text' }).fill('Never guess. Call 112 in an emergency.');
  await press(lead, 'Material change', 'switch');
  await press(lead, 'Publish changes');
  await press(reader, 'عرض الأصل');
  await see(reader, 'Never guess. Call 112 in an emergency.');
  await press(reader, 'قرأت وفهمت');
  await lead.goto(`/news/${id}/reach`);
  await see(lead, '1 of 15 confirmed');
  await tap(lead, 'Confirmations');
  const csv = await downloaded(lead, () => press(lead, 'Export as CSV'));
  assert.match(
    csv,
    /Amman 1,Amman,Acknowledged an earlier revision,[^,]+,1,ar,.*Amman 1,Amman,Acknowledged,[^,]+,2,en,/s,
  );
});
