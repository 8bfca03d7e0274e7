import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Provider } from 'react-redux';

import { queryClient } from '@/api/cache/queryClient';
import { AudienceField } from '@/components/audience/AudienceField';
import { KitProvider } from '@/components/KitProvider';
import { PeopleField } from '@/components/people/PeopleField';
import { store } from '@/redux/store';
import { groupTree } from '@/utils/groupTree';

import { fill, press, renderApp, world } from './support/app';

function Picker({ initial }) {
  const [audience, setAudience] = useState(initial);
  return <AudienceField value={audience} onChange={setAudience} />;
}

async function renderAs(person, field) {
  await renderApp(person, 'More');
  render(
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <KitProvider>{field}</KitProvider>
      </QueryClientProvider>
    </Provider>,
  );
}

const renderPicker = (person, initial) => renderAs(person, <Picker initial={initial} />);

const offered = () => screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);

let org, mia, pat;
beforeEach(async () => {
  org = await world.addOrganization();
  const north = await org.addGroup('North', { kind: 'region' });
  const store12 = await org.addGroup('Store 12', { parentId: north.id });
  const cleaners = await org.addGroup('CleanCo', { kind: 'partner' });
  await org.addGroup('South', { kind: 'region' });
  mia = await org.addPerson('Mia Member', { groupIds: [store12.id], language: 'en-GB' });
  await org.addPerson('Piotr Nowak', { groupIds: [store12.id], language: 'pl' });
  pat = await org.addPerson('Pat Partner', { role: 'partner', groupIds: [cleaners.id] });
});

test('a manager sees the count, its partners and its languages, and saves the choice', async () => {
  await renderPicker(org.admin);
  await press(/^Audience/);
  await press('North', 'checkbox');
  await screen.findByText('Included in North');
  await press('CleanCo', 'checkbox');
  await press('People', 'tab');
  await press('Mia Member', 'checkbox');
  await press('Saved', 'tab');
  await fill('Save this choice as', 'North and cleaners');
  await press('Save');
  expect(await screen.findByRole('radio', { name: 'North and cleaners' })).toBeChecked();

  await press('Done · 3 people, 1 of them external');
  expect(screen.getByText('Partners outside your organization will read this: CleanCo.')).toBeOnTheScreen();
  await press('Who is reached');
  await press('By language', 'tab');
  await screen.findByText('Polish');
});

test("a draft's people get their names back, and a chip removes one", async () => {
  await renderPicker(org.admin, { userIds: [mia.id, pat.id] });
  await press('Remove Pat Partner');
  await screen.findByText('1 person');
});

test('a chosen group is not called unavailable while the groups cannot be loaded', async () => {
  const { id } = await org.addGroup('Store 14');
  await org.disturb({ mode: 'fail', path: '/groups' });
  await renderPicker(org.admin, { groupIds: [id] });
  await screen.findByText('Chosen group');
});

test('a member is offered their own groups, and no people', async () => {
  await renderPicker(mia);
  await press(/^Audience/);
  await screen.findByRole('checkbox', { name: 'Store 12' });
  expect(offered()).toEqual(['Whole organization', 'North', 'Store 12']);
  expect(screen.queryByRole('tab', { name: 'People' })).toBeNull();
});

test('a partner is offered its own groups, and no count is asked for', async () => {
  await renderPicker(pat);
  await press(/^Audience/);
  await press('CleanCo', 'checkbox');
  expect(offered()).toEqual(['CleanCo']);
  await press('Done');
  expect(screen.getByText('Change the audience')).toBeOnTheScreen();
  expect(
    queryClient
      .getQueryCache()
      .getAll()
      .filter(
        ({ queryKey, state }) =>
          queryKey.includes('/audiences/count') &&
          (state.fetchStatus !== 'idle' || state.status !== 'pending'),
      ),
  ).toEqual([]);
});

test('a tree of 2,000 groups lists only what is open, and is searched whole', () => {
  const regions = Array.from({ length: 20 }, (_region, index) => ({
    id: `r${index}`,
    name: `Region ${index}`,
  }));
  const stores = Array.from({ length: 1980 }, (_store, index) => ({
    id: `s${index}`,
    name: `Store ${index}`,
    parentId: `r${index % 20}`,
  }));
  const tree = groupTree([...stores, ...regions]);
  const rows = tree.rows(({ id }) => id === 'r2');
  expect(rows).toHaveLength(20 + 99);
  expect(rows.slice(2, 6).map(({ group }) => group.name)).toEqual([
    'Region 2',
    'Store 2',
    'Store 22',
    'Store 42',
  ]);
  expect(tree.search('1979 STORE').map(({ group }) => tree.pathTo(group))).toEqual(['Region 19']);
});

test('the people field offers managers only, and hands back their ids', async () => {
  const onChange = jest.fn();
  await renderAs(org.admin, <PeopleField managersOnly label="Co-owners" onChange={onChange} />);
  await press(/^Co-owners/);
  await press('Ada Admin', 'checkbox');
  expect(offered()).toEqual(['Ada Admin']);
  expect(onChange).toHaveBeenCalledWith([org.admin.id]);
});
