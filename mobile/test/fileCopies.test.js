import { screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileIdOf } from '#domain/files.js';

import { withinLimits } from '@/api/fileCopies/limits';
import { copyOf } from '@/api/fileCopies/store';
import { endSession } from '@/api/session';
import { isSocketIn } from '@/api/socket';
import { putKeptBytes } from '@/platform/files/kept';
import { storageOf } from '@/platform/storage';

import { goTo, press, renderApp, restartApp, setOnline, world } from './support/app';

const audience = { allOrg: true };

let org, mia, steps;
beforeEach(async () => {
  org = await world.addOrganization();
  mia = await org.addPerson('Mia Member');
  steps = await org.admin.upload('steps.txt', 'Top shelf first.');
});

const sendTask = () =>
  org.admin.post('/tasks', { title: 'Display', status: 'sent', audience, attachments: [steps] });

function keptTexts() {
  const folder = new Directory(Paths.document, 'kept-files', mia.id);
  return folder.exists ? folder.list().map((file) => file.textSync()) : [];
}

async function opened(name) {
  shareAsync.mockClear();
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  await press(name);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  return new File(shareAsync.mock.lastCall[0]).text();
}

/** Leaves no item on screen, so that only the server's events can tell the app of a change. */
async function restartAndListen() {
  await restartApp();
  await waitFor(() => expect(isSocketIn(org.id)).toBe(true));
}

test("a task's opened attachment opens offline after a restart, and goes with a change of groups", async () => {
  const { id } = await sendTask();
  await renderApp(mia, 'Task', { id });
  await opened(/steps\.txt/);

  await setOnline(false);
  await org.disturb({ mode: 'fail', path: '/files' });
  await restartAndListen();
  await goTo('Task', { id });
  expect(await opened(/steps\.txt/)).toBe('Top shelf first.');

  await setOnline(true);
  await org.admin.patch(`/members/${mia.id}`, { groupIds: [(await org.addGroup('Store 12')).id] });
  await waitFor(() => expect(keptTexts()).toEqual([]));
});

test("an article's attachment leaves the device when it is removed, and the rest when the article is refused", async () => {
  const rules = await org.admin.upload('rules.txt', 'Never guess.');
  const article = { title: 'Allergens', status: 'published', audience, attachments: [steps, rules] };
  const { id } = await org.admin.post('/news', article);
  await renderApp(mia, 'Article', { id });
  await opened(/steps\.txt/);
  await opened(/rules\.txt/);
  await restartAndListen();

  await org.admin.patch(`/news/${id}`, { attachments: [rules] });
  await waitFor(() => expect(keptTexts()).toEqual(['Never guess.']));
  await org.admin.patch(`/news/${id}`, { status: 'archived' });
  await waitFor(() => expect(keptTexts()).toEqual([]));
});

test('the files of an article that was withdrawn while the app was closed go once its list is read', async () => {
  const article = { title: 'Allergens', status: 'published', audience, attachments: [steps] };
  const { id } = await org.admin.post('/news', article);
  // A read mark would bring an event, and with it a check of its own.
  await mia.post(`/news/${id}/read`);
  await renderApp(mia, 'News');
  await press(/Allergens/);
  await opened(/steps\.txt/);
  expect(keptTexts()).toEqual(['Top shelf first.']);

  await restartApp(() => org.admin.patch(`/news/${id}`, { status: 'archived' }));
  await goTo('News');
  await waitFor(() => expect(keptTexts()).toEqual([]));
});

test('a download that ends after a sign-out is not kept', async () => {
  const { id } = await sendTask();
  await renderApp(mia);
  const outcome = copyOf(mia.id, { orgId: org.id, kind: 'task', id }, steps).catch((error) => error);
  await endSession();
  expect(await outcome).toMatchObject({ code: expect.stringMatching(/NOT_SIGNED_IN|SESSION_ENDED/) });
  expect(keptTexts()).toEqual([]);
});

test('a device without room for a copy still opens the attachment', async () => {
  await renderApp(mia, 'Task', { id: (await sendTask()).id });
  const write = jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  expect(await opened(/steps\.txt/).finally(() => write.mockRestore())).toBe('Top shelf first.');
  expect(keptTexts()).toEqual([]);
});

test("a document's copy whose entry names no kind still opens", async () => {
  const { id } = await org.admin.post('/documents', { title: 'Steps', fileUrl: steps.url, audience });
  const keptKey = `${mia.id}/document-${fileIdOf(steps.url)}`;
  await putKeptBytes(keptKey, Buffer.from('Top shelf first.'));
  await storageOf(mia.id).write('documentCopies', [{ id, orgId: org.id, keptKey, sizeBytes: 16 }]);
  await org.disturb({ mode: 'fail', path: '/files' });
  await renderApp(mia, 'Document', { id });
  expect(await screen.findAllByRole('button', { name: 'Download' })).not.toEqual([]);
});

test('the copies opened longest ago make room, but no number of thumbnails pushes out a document', () => {
  const copy = (keptKey, megabytes, kind = 'task') => ({ kind, keptKey, sizeBytes: megabytes * 2 ** 20 });
  const fitting = [copy('shared', 90), copy('shared', 90), copy('plan', 100, 'document')];
  expect(withinLimits([...fitting, copy('oldest', 11)])).toEqual(fitting);

  const thumbnails = Array.from({ length: 1001 }, (_, index) => copy(`thumbnail ${index}`, 0.01));
  const plan = copy('plan', 1, 'document');
  expect(withinLimits([...thumbnails, plan])).toEqual([...thumbnails.slice(0, 1000), plan]);
});
