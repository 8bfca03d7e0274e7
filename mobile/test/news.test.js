import { act, screen, waitFor } from '@testing-library/react-native';
import { insertLink, toggleMark, togglePrefix } from '@/screens/news/components/markdownEdits';
import { hideToast } from '@/utils/toast';
import { fill, goTo, press, renderApp, restartApp, setOnline, world } from './support/app';

test('a reader opens a policy in the original, which marks it read, and confirms it', async () => {
  const org = await world.addOrganization();
  const reader = await org.addPerson('Mia Member');
  const body = '## Regeln\n\n1. **Niemals** raten\n\n| Tag | Zeit |\n| - | - |\n| Mo | 8 |';
  const policy = { title: 'Richtlinie', body, language: 'de', requiresAck: true };
  const { id } = await org.admin.post('/news', {
    ...policy,
    attachments: [await org.admin.upload('rules.txt', 'Never guess.')],
    status: 'published',
    audience: { allOrg: true },
  });
  await renderApp(reader, 'Article', { id });
  await screen.findByText('Niemals');
  await screen.findByText('rules.txt');
  await screen.findByText('Not available in your language. Original language: German');
  await screen.findByText(/fewer than five readers/);
  await waitFor(async () => expect((await org.admin.get(`/news/${id}/reach`)).read).toBe(1));

  await press('I have read and understood');
  await screen.findByText(/^You confirmed this/);
  const { items } = await org.admin.get(`/news/${id}/acknowledgements`);
  expect(items).toMatchObject([{ language: 'de', revision: 1 }]);
});

async function confirmOffline() {
  const org = await world.addOrganization();
  const { id } = await org.admin.post('/news', {
    title: 'Policy',
    translations: { de: { title: 'Richtlinie' } },
    requiresAck: true,
    status: 'published',
    audience: { allOrg: true },
  });
  await renderApp(await org.addPerson('Mia Member'), 'Article', { id });
  await press('German', 'tab');
  await setOnline(false);
  await press('I have read and understood');
  await screen.findByText(/^Your confirmation is waiting to be sent/);
  return { org, id };
}

test('a confirmation made offline survives a restart, and records the revision and language that were seen', async () => {
  const { org, id } = await confirmOffline();
  await org.admin.patch(`/news/${id}`, { body: 'A small addition' });
  await restartApp();
  await goTo('Article', { id });
  await screen.findByText(/^Your confirmation is waiting to be sent/);
  expect(screen.queryByText(/^(You confirmed|Confirmed)/)).toBeNull();

  // The signal lasts for the confirmation, but not for a refetch.
  await org.disturb({ mode: 'fail', method: 'GET', path: '/news' });
  await setOnline(true);
  await screen.findByText(/^You confirmed this/);
  await org.calm();
  const { items } = await org.admin.get(`/news/${id}/acknowledgements`);
  expect(items).toMatchObject([{ language: 'de', revision: 1 }]);
});

test('a confirmation that is no longer asked for shows the reason, and can be dismissed', async () => {
  const { org, id } = await confirmOffline();
  await org.admin.patch(`/news/${id}`, { requiresAck: false });
  await setOnline(true);
  const refusal = 'Your confirmation was not recorded. No confirmation is asked for here.';
  await screen.findByText(refusal);
  await waitFor(() => expect(screen.queryAllByText('I have read and understood').length).toBe(0));
  await act(async () => hideToast());
  await press('Close');
  await waitFor(() => expect(screen.queryAllByText(refusal).length).toBe(0));
});

test("a manager's empty list asks for the first article", async () => {
  await renderApp((await world.addOrganization()).admin, 'News');
  await screen.findByText('No news yet. Write the first article.');
  await press('Drafts', 'tab');
  expect(await screen.findByText(/^No drafts/)).toBeOnTheScreen();
});

test('a pinned article stands above a newer one', async () => {
  const org = await world.addOrganization();
  const publish = (article) =>
    org.admin.post('/news', { status: 'published', audience: { allOrg: true }, ...article });
  await publish({ title: 'Article on safety', pinned: true });
  await publish({ title: 'Article on the party' });
  await renderApp(await org.addPerson('Mia Member'), 'News');
  const titles = await screen.findAllByText(/^Article on/);
  expect(titles.map(({ props }) => props.children)).toEqual(['Article on safety', 'Article on the party']);
});

test("a draft typed offline survives a restart, and does not overwrite a co-owner's save unnoticed", async () => {
  const org = await world.addOrganization();
  const manager = await org.addPerson('Morgan Manager', { role: 'manager' });
  const { id } = await manager.post('/news', { title: 'Rota', body: 'First', coOwnerIds: [org.admin.id] });
  await renderApp(manager, 'ArticleComposer', { id });
  await screen.findByText('Draft saved');
  await setOnline(false);
  await fill('Title', 'Rota for May');
  await screen.findByText('Your changes are only on this device so far.');
  await org.admin.patch(`/news/${id}`, { body: 'Second' });

  await setOnline(true);
  await restartApp();
  await goTo('ArticleComposer', { id });
  await screen.findByText('This version is by Ada Admin.');
  await press('Keep my changes');
  await screen.findByText('Draft saved');
  expect(await manager.get(`/news/${id}`)).toMatchObject({ title: 'Rota for May', body: 'Second' });
});

test('the toolbar marks words and lines, and takes its marks away again', () => {
  const selected = { text: 'one two \nthree', start: 4, end: 8 };
  const bold = toggleMark('**')(selected);
  expect(bold.text).toBe('one **two** \nthree');
  expect(toggleMark('**')(bold).text).toBe(selected.text);

  const number = togglePrefix((index) => `${index + 1}. `);
  expect(number({ text: '- one\ntwo\nrest', start: 3, end: 7 }).text).toBe('1. one\n2. two\nrest');
  expect(number({ text: '1. one', start: 6, end: 6 }).text).toBe('one');
  const link = insertLink('Link')({ text: 'see', start: 0, end: 3 });
  expect([link.text, link.text.slice(link.start, link.end)]).toEqual(['[see](https://)', 'https://']);
});
