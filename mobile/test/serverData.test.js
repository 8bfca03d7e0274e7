import { createServer } from 'node:http';
import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Provider } from 'react-redux';

import { queryKeyOf } from '@/api/cache/keys';
import { CACHE_BYTES, saveCache } from '@/api/cache/persistence';
import { queryClient } from '@/api/cache/queryClient';
import { refreshSoon } from '@/api/cache/refresh';
import { apiFor } from '@/api/client';
import { useOrgList, useOrgMutation, useOrgQuery } from '@/api/resource';
import { isSocketIn } from '@/api/socket';
import { heldAccessToken, keepTokens } from '@/api/tokens';
import { useAuthHeaders } from '@/hooks/useAuthHeaders';
import { reportError, startCrashReports } from '@/platform/crashReports';
import { storageOf } from '@/platform/storage';
import { store } from '@/redux/store';
import { currentToast } from '@/utils/toast';

import { renderApp, world } from './support/app';

const wrapper = ({ children }) => (
  <Provider store={store}>
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  </Provider>
);

function useGroups() {
  const list = useOrgList({ kind: 'group', path: '/groups', params: { limit: 2 } });
  const add = useOrgMutation({
    request: (api, name) => api.create('/groups', { name, kind: 'team' }),
    optimistic: (cache, name) => cache.prepend('group', '/groups', { id: name, name }),
    refresh: ['group'],
  });
  return { list, add, names: list.items.map(({ name }) => name) };
}

async function renderGroups() {
  const { result } = renderHook(useGroups, { wrapper });
  await waitFor(() => expect(result.current.list.isSuccess).toBe(true));
  return result;
}

const seed = (kind, data, updatedAt) =>
  queryClient.setQueryData(queryKeyOf(ada.id, org.id, { kind, path: '/seeded' }), data, { updatedAt });
const savedKinds = async () =>
  (await storageOf(ada.id).read('cache')).clientState.queries.map(({ queryKey }) => queryKey[2]);

let org;
let ada;
beforeEach(async () => {
  org = await world.addOrganization();
  ada = await org.addPerson('Ada Second', { role: 'admin' });
  await renderApp(ada);
  await waitFor(() => expect(isSocketIn(org.id) && !queryClient.isFetching()).toBe(true));
});
afterEach(() => jest.restoreAllMocks());

test("a list follows other people's changes, and reads on by cursor", async () => {
  const groups = await renderGroups();
  for (const name of ['A', 'B', 'C']) await org.addGroup(name);
  await waitFor(() => expect(groups.current.list).toMatchObject({ hasNextPage: true, isFetching: false }));
  act(() => groups.current.list.loadMore());
  await waitFor(() => expect([...groups.current.names].sort()).toEqual(['A', 'B', 'C']));
});

test('a burst of changes costs two refetches', async () => {
  let version = 0;
  const request = jest.fn(async () => version);
  const { result } = renderHook(() => useOrgQuery({ kind: 'form', path: '/burst', request }), { wrapper });
  await waitFor(() => expect(result.current.data).toBe(0));
  while (version < 200) refreshSoon({ orgId: org.id, kind: 'form', id: String(++version) });
  await waitFor(() => expect(result.current.data).toBe(200));
  expect(request.mock.calls.length).toBeLessThanOrEqual(3);
});

test('a double tap, and a retry after a lost reply, each make one record', async () => {
  const groups = await renderGroups();
  const { mutateAsync } = groups.current.add;
  const [first, second] = await act(() => Promise.all([mutateAsync('Twice'), mutateAsync('Twice')]));
  expect(second.id).toBe(first.id);

  const onSuccess = jest.fn();
  await org.disturb({ mode: 'loseReply', method: 'POST', path: '/groups', times: 1 });
  act(() => groups.current.add.mutate('Lost', { onSuccess }));
  await waitFor(() => expect(currentToast.get()?.action.label).toBe('Try again'));
  await act(() => currentToast.get().action.onPress());
  expect(onSuccess).toHaveBeenCalledTimes(1);
  expect((await ada.get('/groups')).items).toHaveLength(2);
});

test('a change shows before the server answers, and a refusal undoes it and gives the reason', async () => {
  const groups = await renderGroups();
  await org.disturb({ mode: 'delay', ms: 500, method: 'POST', path: '/groups' });
  await org.disturb({ mode: 'fail', method: 'GET', path: '/groups' });
  act(() => groups.current.add.mutate(' '));
  await waitFor(() => expect(groups.current.names).toEqual([' ']));
  await waitFor(() => expect(groups.current.names).toEqual([]));
  expect(currentToast.get()).toMatchObject({
    message: expect.stringContaining('required'),
    action: undefined,
  });
});

test('many requests with a dead token share one refresh, and go through', async () => {
  await keepTokens({ ...ada.session, accessToken: `${ada.session.accessToken}x` });
  const sent = jest.spyOn(axios.Axios.prototype, '_request');
  const users = await Promise.all([1, 2, 3, 4].map(() => apiFor(org.id).get('/me')));
  expect(users.map(({ id }) => id)).toEqual(Array(4).fill(ada.id));
  expect(sent.mock.calls.filter(([{ url }]) => url === '/auth/refresh')).toHaveLength(1);
});

test('credentials are for files of this server only', () => {
  const headersFor = (url) => renderHook(() => useAuthHeaders(url), { wrapper }).result.current;
  expect(headersFor('/api/v1/files/1')).toEqual({
    Authorization: `Bearer ${heldAccessToken()}`,
    'X-Org-Id': org.id,
  });
  expect(headersFor('https://elsewhere.invalid/api/v1/files/1')).toBeUndefined();
});

test('the stored cache keeps the newest queries that fit its limit', async () => {
  const text = 'ع'.repeat(CACHE_BYTES / 5);
  ['oldest', 'middle', 'newest'].forEach((kind, age) => seed(kind, { text }, Date.now() - 9000 + age));
  await saveCache();
  expect(await savedKinds()).toEqual(expect.arrayContaining(['middle', 'newest']));
  expect(await savedKinds()).not.toContain('oldest');
});

test('a change of role drops what was cached for that organization', async () => {
  seed('managersOnly', { secret: true });
  await saveCache();
  expect(await savedKinds()).toContain('managersOnly');
  await org.admin.patch(`/members/${ada.id}`, { role: 'member' });
  await waitFor(async () => expect(await savedKinds()).not.toContain('managersOnly'));
  await waitFor(() => expect(store.getState().session.memberships[0].role).toBe('member'));
});

test('Sentry hears of errors and failed requests, and of nothing that a person typed or holds', async () => {
  const reports = [];
  const sink = createServer(async (request, response) =>
    response.end(void reports.push(await readText(request))),
  );
  await once(sink.listen(0, '127.0.0.1').unref(), 'listening');
  process.env.EXPO_PUBLIC_SENTRY_DSN = `http://key@127.0.0.1:${sink.address().port}/1`;
  await startCrashReports();

  reportError(new TypeError('Cannot read SECRET'));
  await org.disturb({ mode: 'fail', path: '/members' });
  await expect(apiFor(org.id).patch(`/members/${ada.id}?q=SECRET`, { role: 'SECRET' })).rejects.toThrow();
  await waitFor(() => expect(reports).toHaveLength(2));
  await require('@sentry/react-native').close();
  sink.close().closeAllConnections();

  const sent = reports.join();
  expect(sent).toContain('"type":"TypeError"');
  expect(sent).toContain('"route":"/members/:id"');
  for (const secret of ['SECRET', ada.id, ada.email, org.id, heldAccessToken()])
    expect(sent).not.toContain(secret);
});
