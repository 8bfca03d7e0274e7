import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useServer } from '#testing/server.js';
import { startTranslator } from '#testing/translator.js';

const engine = await startTranslator({ apiKey: 'sample-key', batchLimit: 3, charLimit: 60 });
const server = await useServer({ TRANSLATOR_URL: engine.url, TRANSLATOR_API_KEY: 'sample-key' });
const org = await server.addOrganization();
const editor = org.admin;
const readers = {};
for (const language of ['de', 'de-AT', 'pl', 'zh-TW', 'sw'])
  readers[language] = await org.addPerson(language, { language });

const BODY =
  '## Gloves & masks\n\nSee [the <list>](https://example.test/?a=1&amp;b) and `code`.\n\n```\nkeep me\n```';

async function publish(fields) {
  const article = { title: 'Safety', body: BODY, status: 'published', audience: { allOrg: true }, ...fields };
  return `/news/${(await editor.post('/news', article)).id}`;
}
const coverage = async (path) =>
  (await editor.get(`${path}/coverage`)).languages.map(
    ({ language, readers, state }) => `${language} ${readers} ${state}`,
  );

test('coverage comes from the real audience, and an edit puts translations out of date until they are confirmed', async () => {
  const path = await publish({
    status: 'draft',
    translations: { de: { title: 'Sicherheit', body: 'Text' } },
  });
  assert.deepEqual(await coverage(path), [
    'de 2 translated',
    'pl 1 missing',
    'sw 1 missing',
    'zh-TW 1 missing',
    'en 0 original',
  ]);
  const { translations, revision } = await editor.patch(path, { body: 'Changed', status: 'published' });
  assert.equal((await coverage(path))[0], 'de 2 outdated');
  assert.equal((await readers.de.get('/news')).items[0].translationOutdated, true);

  await editor.put(`${path}/translations/DE`, { ...translations.de, sourceRevision: revision });
  assert.equal((await readers.de.get(path)).translationOutdated, false);
  await assert.rejects(editor.put(`${path}/translations/de`, { ...translations.de, body: 'Spät' }), {
    code: 'TRANSLATION_EDIT_CONFLICT',
  });
  for (const tag of ['en', 'de_DE'])
    await assert.rejects(editor.put(`${path}/translations/${tag}`, { title: 'x' }), { status: 400 });
  await editor.delete(`${path}/translations/de`);
  assert.equal((await readers.de.get(path)).shownLanguage, 'en');
});

test("one request drafts what is missing, labels it, and never replaces a person's text", async () => {
  const path = await publish({ translations: { de: { title: 'Sicherheit', body: 'Von Hand' } } });
  assert.deepEqual(await editor.post(`${path}/machine-drafts`), {
    drafted: ['pl', 'zh-Hant'],
    unsupported: ['sw'],
  });
  const polish = await readers.pl.get(path);
  assert.deepEqual([polish.title, polish.machineTranslated], ['[pl] Safety', true]);
  assert.match(polish.body, /^## .*\]\(https:\/\/example\.test\/\?a=1&b\).*`code`\.\n\n```\nkeep me\n```$/s);
  assert.doesNotMatch(engine.texts.join(' '), /example|code|keep me/);

  await editor.put(`${path}/translations/pl`, polish.translations.pl);
  assert.equal((await readers.pl.get(path)).machineTranslated, false);
  await editor.patch(path, { title: 'Safety first' });
  assert.deepEqual((await editor.post(`${path}/machine-drafts`, { languages: ['de', 'pl'] })).drafted, []);
  assert.deepEqual((await editor.post(`${path}/machine-drafts`)).drafted, ['zh-Hant']);
  assert.equal((await readers.de.get(path)).body, 'Von Hand');
});

test('a late acknowledgement is refused if its record would name a text that the reader never had', async () => {
  const path = await publish({ requiresAck: true, translations: { de: { title: 'Sicherheit' } } });
  await editor.post(`${path}/machine-drafts`);
  const acknowledge = (language, seen) =>
    readers[language].post(`${path}/ack`, { revision: 1, language, sourceRevision: 1, ...seen });
  const changed = { code: 'ARTICLE_CHANGED' };

  await editor.put(`${path}/translations/pl`, { title: 'BHP' });
  await assert.rejects(acknowledge('pl', { machine: true }), changed);
  await editor.delete(`${path}/translations/de`);
  await assert.rejects(acknowledge('de', { machine: false }), changed);

  await editor.patch(path, { title: 'Safety first' });
  await editor.put(`${path}/translations/pl`, { title: 'Najpierw BHP' });
  await assert.rejects(acknowledge('pl', { machine: false, revision: 2 }), changed);
  await acknowledge('pl', { machine: false });
  // A repeat after a lost reply is not refused.
  await editor.delete(`${path}/translations/pl`);
  await acknowledge('pl', { machine: false });
  const { items } = await editor.get(`${path}/acknowledgements`);
  assert.deepEqual(
    items.map(({ revision, language }) => [revision, language]),
    [[1, 'pl']],
  );
});

test("plain texts are drafted in order, within the engine's limits", async () => {
  const long = 'Check the fridge. Then write down what it shows, and sign. Call us if it is too warm.';
  const texts = ['One', '', long, 'Two', 'Three', 'One'];
  const { translations, unsupported } = await editor.post('/translator/drafts', {
    language: 'en-GB',
    targets: ['de-AT', 'sw'],
    texts,
  });
  assert.deepEqual(
    translations['de-AT'].map((text) => text.replaceAll('[de] ', '')),
    texts,
  );
  assert.deepEqual([translations['de-AT'][0], unsupported], ['[de] One', ['sw']]);
  await assert.rejects(readers.de.post('/translator/drafts', {}), { status: 403 });
});

test('an engine that is down is reported, and does not block publishing', async (t) => {
  engine.down = true;
  t.after(() => (engine.down = false));
  const path = await publish({ status: 'draft' });
  await assert.rejects(editor.post(`${path}/machine-drafts`), { code: 'TRANSLATOR_UNAVAILABLE' });
  assert.equal((await editor.patch(path, { status: 'published' })).status, 'published');
});

const importFile = (path, xml) => editor.upload('agency.xlf', xml, 'application/xml', `${path}/xliff`);
async function translatedFile(path) {
  const xml = String(await editor.get(`${path}/xliff?language=pl`));
  return xml.replace(
    /<source>(.*?)<\/source>/gs,
    (source, text) => `${source}<target>${text.replace('Safety', 'BHP')}</target>`,
  );
}

test('an XLIFF file comes back as the same markdown, also from tools that mark sentences or use CRLF', async () => {
  const path = await publish();
  const xml = await translatedFile(path);
  const marked = xml.replace(
    '## Gloves &amp; masks</target>',
    '<mrk mtype="seg" mid="1">## Gloves</mrk> <mrk mtype="seg" mid="2">&amp; masks</mrk></target>',
  );
  for (const file of [xml, marked, `\ufeff${xml.replaceAll('\n', '\r\n')}`]) {
    assert.deepEqual(await importFile(path, file), { language: 'pl', outdated: false });
    const { title, body } = await readers.pl.get(path);
    assert.deepEqual([title, body], ['BHP', BODY]);
  }
  await editor.patch(path, { body: 'Changed at the last minute' });
  assert.deepEqual(await importFile(path, xml), { language: 'pl', outdated: true });
});

test('a bad XLIFF file is refused with its cause and changes nothing', async () => {
  const path = await publish();
  const xml = await translatedFile(path);
  const cases = [
    [xml.slice(0, -40), /stops before its end/],
    [xml.replace('BHP', '&agency;'), /not well-formed XML. Line \d+/],
    ['<html></html>', /not an XLIFF/],
    [Buffer.from(`\ufeff${xml}`, 'utf16le'), /not UTF-8/],
    [xml.replace('version="1.2"', 'version="2.0"'), /XLIFF 2/],
    [xml.replace('target-language="pl"', 'target-language="polish!"'), /“polish!”/],
    [xml.replace('<target>BHP</target>', ''), /“title”/],
    [xml.replace('id="block-2"', 'id="other"'), /“block-2”/],
    [await translatedFile(await publish()), /not exported from this article/],
  ];
  for (const [file, reason] of cases) await assert.rejects(importFile(path, file), { status: 400, reason });
  assert.deepEqual((await editor.get(path)).translations, {});
});

test('an original stays as a translation when another language takes its place', async () => {
  const path = await publish();
  const translations = { en: { title: 'Safety', body: BODY } };
  await editor.patch(path, { language: 'de', title: 'Sicherheit', body: 'Text', translations });
  assert.equal((await editor.get(path)).title, 'Safety');
  assert.equal((await readers.de.get(path)).title, 'Sicherheit');
});
