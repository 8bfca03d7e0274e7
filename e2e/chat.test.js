import assert from 'node:assert/strict';
import { LIMITS } from '#domain/limits.js';
import { picture } from '#testing/pictures.js';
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

async function talkingPair() {
  const org = await server.addOrganization('Nordmarkt');
  const [mia, ben] = [await org.addPerson('Mia Lawson'), await org.addPerson('Ben Baker')];
  const { id } = await ben.post('/conversations', { memberIds: [mia.id] });
  const say = (person, text) => person.post(`/conversations/${id}/messages`, { text });
  return { org, mia, ben, say, path: `/chat/${id}` };
}

async function send(page, text) {
  await fill(page, 'Message', text);
  await press(page, 'Send');
}

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

async function check(page, name) {
  await assertAccessible(page);
  await screenshot(page, `chat-${name}`);
}

/** Resolves once the text lies within the window, and not merely in the page. */
async function seeInView(page, text) {
  await page.waitForFunction((wanted) => {
    const node = [...document.querySelectorAll('[dir]')].findLast((each) => each.textContent === wanted);
    const box = node?.getBoundingClientRect();
    return box && node.contains(document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2));
  }, text);
}

test('acceptance 9: messages sent in airplane mode are pending, then arrive exactly once', async () => {
  const { mia, ben, say, path } = await talkingPair();
  const [sender, recipient] = await Promise.all([open(mia, { path }), open(ben, { path })]);
  await Promise.all([sender, recipient].map((page) => see(page, 'No messages yet. Say hello.')));

  await setOnline(sender, false);
  await see(sender, 'You are offline. Messages are sent when you reconnect.');
  await say(ben, 'Where are you?');
  await send(sender, 'In the cold room');
  await send(sender, 'No signal down here');
  await shown(sender, 'Pending').nth(1).waitFor();
  await check(sender, 'offline');

  await setOnline(sender, true);
  await see(sender, 'Where are you?');
  await see(recipient, 'No signal down here');
  await seeNo(sender, 'Pending');
  await sender.getByRole('img', { name: 'Read' }).first().waitFor();
  for (const page of [sender, recipient]) {
    for (const text of ['In the cold room', 'No signal down here'])
      assert.equal(await shown(page, text).count(), 1);
  }
  const { items } = await ben.get(`${path.replace('chat', 'conversations')}/messages`);
  assert.deepEqual(
    items.map(({ text }) => text),
    ['No signal down here', 'In the cold room', 'Where are you?'],
  );
});

test('a group chat: starting, typing, files, editing and deleting', async () => {
  const org = await server.addOrganization('Nordmarkt');
  const groupIds = [(await org.addGroup('Refrigeration', { kind: 'partner' })).id];
  const [mia, ben] = [
    await org.addPerson('Mia Lawson', { groupIds }),
    await org.addPerson('Ben Baker', { groupIds }),
  ];
  const partner = await org.addPerson('Pat Okafor', { role: 'partner', groupIds });
  const [phone, desk] = await Promise.all([open(mia), open(ben, { size: 'desk', path: '/chat' })]);

  await openTab(phone, 'Chat');
  await press(phone, 'New chat');
  for (const name of [/Ben Baker/, /Pat Okafor/]) await phone.getByRole('checkbox', { name }).click();
  await fill(phone, 'Group name (optional)', 'Dairy cabinet');
  await check(phone, 'new');
  await press(phone, 'Start group chat');
  await see(phone, 'External partners read this chat.');

  await desk.getByRole('button', { name: /Dairy cabinet/ }).click();
  await see(desk, 'No messages yet. Say hello.');
  await fill(phone, 'Message', 'It shows 9 °C');
  await see(desk, 'Mia Lawson is typing…');

  async function attach(source, file) {
    await press(phone, 'Attach');
    const [chooser] = await Promise.all([phone.waitForEvent('filechooser'), press(phone, source)]);
    await chooser.setFiles(file);
  }
  await attach('Choose file', {
    name: 'film.bin',
    mimeType: 'video/mp4',
    buffer: Buffer.alloc(LIMITS.fileBytes + 1),
  });
  await see(phone, 'film.bin is too large. The limit is 25 MB.');
  await attach('Choose photo', { name: 'cabinet.png', mimeType: 'image/png', buffer: await picture() });
  await see(phone, 'cabinet.png');
  await press(phone, 'Send');
  await desk.getByRole('button', { name: 'View cabinet.png' }).waitFor();

  await phone.getByRole('img', { name: 'Sent' }).click();
  await press(phone, 'Edit');
  await fill(phone, 'Message text', 'It shows 11 °C now');
  await press(phone, 'Save');
  await see(desk, 'It shows 11 °C now');

  await fill(desk, 'Message', 'Wrong chat, sorry');
  await desk.keyboard.press('Enter');
  await desk.getByRole('img', { name: 'Sent' }).click();
  await press(desk, 'Delete');
  await press(desk, 'Delete');
  await see(phone, 'Message deleted');

  const [{ id }] = (await partner.get('/conversations')).items;
  await partner.post(`/conversations/${id}/messages`, {
    text: 'I can be there at 14:00. Please empty it first.',
  });
  await seeInView(phone, 'I can be there at 14:00. Please empty it first.');
  await check(phone, 'group');
  await check(desk, 'desk');
});

test('a long history opens at its end and loads in pages, and someone reading it is not moved', async () => {
  const { mia, ben, say, path } = await talkingPair();
  for (let n = 1; n <= 130; n++) await say(n % 3 ? ben : mia, `Message ${n}`);
  const page = await open(mia, { path });
  await seeInView(page, 'Message 130');

  await page.mouse.move(195, 400);
  while (!(await shown(page, 'Message 1').count())) await page.mouse.wheel(0, -300);
  await shown(page, 'Message 1').scrollIntoViewIfNeeded();
  const reader = await ben.connect();
  await say(ben, 'Something new');
  await reader.next('read', ({ seq }) => seq === 131);
  await seeInView(page, 'Message 1');
  assert.ok((await page.getByText(/^Message \d+$/).count()) < 60, 'only some rows are mounted');

  await send(page, 'Back at the end');
  await seeInView(page, 'Back at the end');
});
