import { act, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync, selectionAsync } from 'expo-haptics';

import { currentQuestion } from '@/utils/confirm';

import { fill, goTo, press, renderApp, restartApp, setOnline, world } from './support/app';

async function addStore() {
  const org = await world.addOrganization();
  const store = await org.addGroup('Store 12');
  const mia = await org.addPerson('Mia Member', { groupIds: [store.id] });
  return { org, manager: org.admin, mia, audience: { groupIds: [store.id] } };
}

test('a manager sends a task, follows it, and reopens it with a reason', async () => {
  const { manager, mia, audience } = await addStore();
  await manager.post('/audiences/saved', { name: 'Crew', audience });
  await renderApp(manager, 'TaskComposer');
  await fill('Title', 'Check the fridge');
  await press('Send');
  await screen.findByText(/reaches nobody/);
  await press('Crew');
  await press('Send');
  await screen.findByText('0/1');

  const [{ id }] = (await mia.get('/tasks?state=open')).items;
  await mia.post(`/tasks/${id}/done`, {});
  await screen.findByText('1/1');
  await goTo('Assignment', { id, userId: mia.id });
  await press('Reopen');
  await fill('Reason', 'Still warm');
  await press('Ask again');
  await screen.findByText('Still warm');
  expect((await mia.get(`/tasks/${id}`)).assignment).toMatchObject({
    state: 'open',
    reopenReason: 'Still warm',
  });
});

test('a tick is felt and saved as it is made, and a lost reply does not complete the task twice', async () => {
  const { org, manager, mia, audience } = await addStore();
  const checklist = [{ id: 'wipe', text: 'Wipe it', required: true }];
  const { id } = await manager.post('/tasks', { title: 'Check the fridge', audience, checklist });
  await renderApp(mia, 'Tasks');
  await press(/Check the fridge/);
  await press('Mark done');
  await screen.findByText('Tick this item first.');
  expect(notificationAsync).toHaveBeenLastCalledWith('error');
  selectionAsync.mockClear();
  await press('Wipe it', 'checkbox');
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  await waitFor(async () => expect((await mia.get(`/tasks/${id}`)).assignment.checkedIds).toEqual(['wipe']));

  await org.disturb({ mode: 'loseReply', path: `/tasks/${id}/done`, times: 1 });
  await press('Mark done');
  await screen.findByText(/^Done .*\d/);
  expect(notificationAsync).toHaveBeenLastCalledWith('success');
  const { history } = await mia.get(`/tasks/${id}/assignments/${mia.id}`);
  expect(history.map(({ kind }) => kind)).toEqual(['assigned', 'done']);
});

test('work done offline on a task that was closed meanwhile is refused, and stays on the device', async () => {
  const { manager, mia, audience } = await addStore();
  const form = await manager.post('/forms', {
    title: 'Fridge',
    fields: [{ type: 'shortText', label: 'Note' }],
  });
  const checklist = [{ text: 'Wipe it' }];
  const { id } = await manager.post('/tasks', {
    title: 'Check the fridge',
    audience,
    checklist,
    formId: form.id,
  });
  await renderApp(mia, 'Task', { id });
  await screen.findByText('Wipe it');
  await setOnline(false);
  await press('Wipe it', 'checkbox');
  await fill('Note', 'Door seal is torn');
  await press('Mark done');
  await screen.findByText('Waiting to send');

  await manager.post(`/tasks/${id}/close`);
  await restartApp();
  await setOnline(true);
  await goTo('Task', { id });
  await screen.findByText(/has been closed.*kept here/);
  expect(screen.getByDisplayValue('Door seal is torn')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Wipe it' })).toBeChecked();
});

test('ticks made offline on a task that was closed meanwhile are kept, until they are discarded', async () => {
  const { manager, mia, audience } = await addStore();
  const checklist = [{ text: 'Wipe it' }];
  const { id } = await manager.post('/tasks', { title: 'Check the fridge', audience, checklist });
  await renderApp(mia, 'Task', { id });
  await screen.findByText('Wipe it');
  await setOnline(false);
  await press('Wipe it', 'checkbox');

  await manager.post(`/tasks/${id}/close`);
  await restartApp();
  await setOnline(true);
  await goTo('Task', { id });
  await screen.findByText(/has been closed.*kept here/);
  expect(screen.getByRole('checkbox', { name: 'Wipe it' })).toBeChecked();

  await press('Discard');
  await act(async () => currentQuestion.get().answer(true));
  await screen.findByText('This task is closed.');
  expect(screen.getByRole('checkbox', { name: 'Wipe it' })).not.toBeChecked();
});

/** Someone in three stores answers for the first two with no signal, restarting the app in between. */
async function answerTwiceOffline() {
  const org = await world.addOrganization();
  const groupIds = [];
  for (const name of ['Altona', 'Barmbek', 'City']) groupIds.push((await org.addGroup(name)).id);
  const mia = await org.addPerson('Mia Member', { groupIds });
  const fields = [{ id: 'note', type: 'shortText', label: 'Note', required: true }];
  const task = await org.admin.post('/tasks', {
    title: 'Recall',
    audience: { groupIds },
    completion: 'onePerLocation',
    checklist: [{ text: 'Clear the shelf', required: true }],
    formId: (await org.admin.post('/forms', { title: 'Shelf', fields })).id,
  });
  await renderApp(mia, 'Task', { id: task.id });
  await screen.findByText('Clear the shelf');
  await setOnline(false);
  for (const store of ['Altona', 'Barmbek']) {
    await press(store, 'radio');
    await press('Clear the shelf', 'checkbox');
    await fill('Note', `${store} is empty`);
    await press('Mark done');
    await screen.findByText(new RegExp(`${store}.* is saved`));
    await waitFor(() => expect(screen.queryByDisplayValue(/is empty/)).not.toBeOnTheScreen());
    expect(screen.queryByRole('radio', { name: store })).toBeNull();
    await restartApp();
    await goTo('Task', { id: task.id });
  }
  return { manager: org.admin, mia, task };
}

test('offline, someone in several locations queues an answer for each', async () => {
  const { manager, mia, task } = await answerTwiceOffline();
  await setOnline(true);
  await screen.findByText(/Barmbek.*done by/);
  expect(screen.getByRole('radio', { name: 'City' })).toBeChecked();

  const { history } = await manager.get(`/tasks/${task.id}/assignments/${mia.id}`);
  const answers = history
    .filter(({ kind }) => kind === 'done')
    .map(async ({ locationName, responseId }) => [
      locationName,
      (await manager.get(`/responses/${responseId}`)).answers.note,
    ]);
  expect(await Promise.all(answers)).toEqual([
    ['Altona', 'Altona is empty'],
    ['Barmbek', 'Barmbek is empty'],
  ]);
});

test('if the task closes first, the answer for each location stays readable', async () => {
  const { manager, task } = await answerTwiceOffline();
  await manager.post(`/tasks/${task.id}/close`);
  await setOnline(true);
  await screen.findByRole('button', { name: 'Discard' });
  await screen.findByDisplayValue('Altona is empty');
  await screen.findByDisplayValue('Barmbek is empty');
});
