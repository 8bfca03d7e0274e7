import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MEMBER_ACCESS } from '#policies/actors.js';
import { picture } from '#testing/pictures.js';
import { useServer } from '#testing/server.js';
import { newAddress, PASSWORD } from '#testing/world.js';
import { loadRoutes } from '../../src/api/v1/routes.js';

const server = await useServer();
const { stranger } = server;
const org = await server.addOrganization();

const deactivate = ({ id }) => org.admin.patch(`/members/${id}`, { status: 'deactivated' });
const signIn = async ({ email }) =>
  server.actAs(await stranger.post('/auth/sign-in', { email, password: PASSWORD }));

async function addLeaver(options) {
  const person = await org.addPerson('Lea Leaver', options);
  await deactivate(person);
  return signIn(person);
}

const CLOSED = {
  'PATCH /me': (person) => person.patch('/me', { displayName: 'Another name' }),
  'PUT /me/avatar': async (person) =>
    person.upload('me.png', await picture(), 'image/png', '/me/avatar', 'PUT'),
  'DELETE /me/avatar': (person) => person.delete('/me/avatar'),
  'POST /me/devices': (person) => person.post('/me/devices', { pushToken: person.id, platform: 'ios' }),
  'POST /me/password': (person) =>
    person.post('/me/password', { currentPassword: PASSWORD, password: 'a-new-password' }),
};

const OPEN = {
  'GET /me': (person) => person.get('/me'),
  'GET /me/memberships': (person) => person.get('/me/memberships'),
  'GET /me/sessions': (person) => person.get('/me/sessions'),
  'DELETE /me/sessions/:id': async (person) => {
    const { items } = await person.get('/me/sessions');
    await person.delete(`/me/sessions/${items.find(({ current }) => !current).id}`);
  },
  'POST /me/export': (person) => person.post('/me/export'),
  'POST /me/deletion': (person) => person.post('/me/deletion', { password: PASSWORD }),
};

async function assertServed(person, calls) {
  for (const [route, call] of Object.entries(calls)) await assert.doesNotReject(call(person), route);
}

it('knows every route that needs a sign-in and no organization', async () => {
  const routes = (await loadRoutes()).filter(
    ({ access }) => access !== 'public' && !(access in MEMBER_ACCESS),
  );
  assert.deepEqual(
    routes.map(({ route }) => route).sort(),
    [...Object.keys({ ...CLOSED, ...OPEN }), 'POST /organizations'].sort(),
  );
});

describe('someone with no membership left', () => {
  it('changes nothing about their account', async () => {
    const leaver = await addLeaver();
    for (const [route, call] of Object.entries(CLOSED))
      await assert.rejects(call(leaver), { status: 403, code: 'NO_ACTIVE_MEMBERSHIP' }, route);
    assert.equal((await org.admin.get(`/members/${leaver.id}`)).displayName, 'Lea Leaver');
  });

  it('ends their sign-ins, exports their data and deletes it', async () =>
    assertServed(await addLeaver(), OPEN));

  it('resets a forgotten password, which deleting asks for', async () => {
    const { email } = await addLeaver();
    await stranger.post('/auth/forgot-password', { email });
    const { token } = await server.nextMail(email);
    const password = 'a-new-password';
    const leaver = server.actAs(await stranger.post('/auth/reset-password', { token, password }));
    await leaver.post('/me/deletion', { password });
    await assert.rejects(leaver.get('/me'), { status: 401 });
  });

  it('gets their whole account back by accepting an invite', async () => {
    const leaver = await addLeaver();
    await (await server.addOrganization()).admin.post('/invites', { email: leaver.email });
    const { token } = await server.nextMail(leaver.email);
    await stranger.post('/invites/accept', { token, password: PASSWORD });
    await assertServed(leaver, CLOSED);
  });

  it('keeps their account and adds organizations if they are the operator', async () => {
    await assertServed(await addLeaver({ isOperator: true }), {
      ...CLOSED,
      'POST /organizations': (person) =>
        person.post('/organizations', { name: 'Next', adminEmail: newAddress() }),
    });
  });
});

it('someone who loses one of two memberships keeps their whole account', async () => {
  const mia = await org.addPerson('Mia');
  await (await server.addOrganization()).addPerson('Mia', { email: mia.email });
  await deactivate(mia);
  await assertServed(mia, CLOSED);
});
