import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { fill, goTo, press, renderApp, restartApp, setOnline, world } from './support/app';

const EVERYONE = { allOrg: true };

let org, mia, manager;
beforeEach(async () => {
  org = await world.addOrganization();
  [mia, manager] = [
    await org.addPerson('Mia Member'),
    await org.addPerson('Max Manager', { role: 'manager' }),
  ];
});

test('a like and a comment show before a slow server answers, and a failed comment can be sent again', async () => {
  const { id } = await manager.post('/posts', { text: 'Stocktake on Friday', audience: EVERYONE });
  await renderApp(mia, 'Post', { id });
  await screen.findByText('No comments yet. Write the first.');

  await org.disturb({ mode: 'delay', ms: 600, method: 'PUT' });
  await press('Like', 'checkbox');
  await screen.findByRole('checkbox', { name: '1 like', checked: true });
  expect((await mia.get(`/posts/${id}`)).likeCount).toBe(0);
  await waitFor(async () => expect((await mia.get(`/posts/${id}`)).likeCount).toBe(1));

  await org.disturb({ mode: 'fail', method: 'POST', path: '/posts', times: 1 });
  await fill('Write a comment', 'Count me in');
  await press('Send');
  await screen.findByDisplayValue('Count me in');
  await press('Try again');
  await waitFor(() => expect(screen.queryByDisplayValue('Count me in')).not.toBeOnTheScreen());

  await press('Actions for this comment');
  await press('Edit comment');
  await fill('Your comment', 'Count us in');
  await press('Save');
  await screen.findByText(/edited$/);
  expect((await mia.get(`/posts/${id}/comments`)).items).toMatchObject([{ text: 'Count us in' }]);

  await press('Actions for this comment');
  await press('Delete comment');
  await press('Delete');
  await waitFor(async () => expect((await mia.get(`/posts/${id}/comments`)).items).toEqual([]));
  expect(screen.queryByText('Count us in')).toBeNull();
});

test('an author edits a post, and a ballot with several answers can be changed', async () => {
  const poll = { options: [{ text: 'Tea' }, { text: 'Coffee' }], multi: true, closesAt: '2100-01-01T00:00Z' };
  const { id } = await manager.post('/posts', { text: 'Drinks', audience: EVERYONE, poll });
  await renderApp(manager, 'Timeline');
  await press('Actions for this post');
  await press('Edit post');
  await fill('Question', 'Which drinks?');
  await press('Save');
  await screen.findByText(/edited$/);

  for (const name of ['Tea 0%', 'Coffee 0%', 'Tea 100%']) await press(name, 'checkbox');
  await waitFor(async () => {
    const saved = await mia.get(`/posts/${id}`);
    expect([saved.text, saved.poll.options.map(({ votes }) => votes)]).toEqual(['Which drinks?', [0, 1]]);
  });
});

test('a poll takes two to ten options', async () => {
  await renderApp(manager, 'PostComposer');
  await press('Poll', 'tab');
  await screen.findByLabelText('Option 2');
  expect(screen.queryByRole('button', { name: /^Remove Option/ })).toBeNull();
  for (let count = 2; count < 10; count += 1) await press('Add option');
  expect(screen.getAllByLabelText(/^Option \d+$/)).toHaveLength(10);
  expect(screen.queryByRole('button', { name: 'Add option' })).toBeNull();
});

test("a member deletes their own post, and a leaver's stays as a former member's", async () => {
  await manager.post('/posts', { text: 'Goodbye all', audience: EVERYONE });
  await org.admin.patch(`/members/${manager.id}`, { status: 'deactivated' });
  const groupIds = [(await org.addGroup('Store 12')).id];
  await org.admin.patch(`/members/${mia.id}`, { groupIds });
  await mia.post('/posts', { text: 'Wrong place', audience: { groupIds } });
  await renderApp(mia, 'Timeline');
  await screen.findByText('Former member');
  expect(screen.getAllByText(/^(Goodbye all|Wrong place)$/).map(({ props }) => props.children)).toEqual([
    'Wrong place',
    'Goodbye all',
  ]);

  await press('Actions for this post');
  await press('Delete post');
  await press('Delete');
  await waitFor(() => expect(screen.queryByText('Wrong place')).not.toBeOnTheScreen());
  await waitFor(async () => expect((await mia.get('/posts')).items).toMatchObject([{ text: 'Goodbye all' }]));
});

test('a manager deletes a post that they cannot read', async () => {
  await org.admin.post('/posts', { text: 'Just for Mia', audience: { userIds: [mia.id] } });
  await renderApp(manager, 'Moderation');
  await press('Delete post');
  expect(screen.queryByText('Just for Mia')).toBeNull();
  await press('Delete');
  await screen.findByText('There are no posts outside your audiences.');
  await waitFor(async () => expect((await mia.get('/posts')).items).toEqual([]));
});

test('an opened PDF shows offline after a restart, and leaves the device with the access to it', async () => {
  const { url } = await org.admin.upload('plan.pdf', '%PDF-1.4\n%%EOF\n');
  const { id } = await org.admin.post('/documents', { title: 'Fire plan', fileUrl: url, audience: EVERYONE });
  await renderApp(mia, 'Document', { id });
  const { source } = (await screen.findByLabelText('Fire plan')).props;
  const copy = new File(source.uri);
  expect(await copy.text()).toContain('%PDF-1.4');

  await setOnline(false);
  await org.disturb({ mode: 'fail', method: 'GET' });
  await restartApp();
  await goTo('Document', { id });
  expect((await screen.findByLabelText('Fire plan')).props.source).toEqual(source);

  await org.calm();
  await setOnline(true);
  await org.admin.patch(`/documents/${id}`, { audience: { userIds: [manager.id] } });
  await screen.findByText('This does not exist, or is not available to you.');
  expect(copy.exists).toBe(false);
});
