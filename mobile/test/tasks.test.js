import { screen, waitFor } from '@testing-library/react-native';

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

test('a tick is saved as it is made, and a lost reply does not complete the task twice', async () => {
  const { org, manager, mia, audience } = await addStore();
  const checklist = [{ id: 'wipe', text: 'Wipe it', required: true }];
  const { id } = await manager.post('/tasks', { title: 'Check the fridge', audience, checklist });
  await renderApp(mia, 'Tasks');
  await press(/Check the fridge/);
  await press('Mark done');
  await screen.findByText('Tick this item first.');
  await press('Wipe it', 'checkbox');
  await waitFor(async () => expect((await mia.get(`/tasks/${id}`)).assignment.checkedIds).toEqual(['wipe']));

  await org.disturb({ mode: 'loseReply', path: `/tasks/${id}/done`, times: 1 });
  await press('Mark done');
  await screen.findByText(/^Done .*\d/);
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
