import assert from 'node:assert/strict';
import { afterEach, describe, it } from 'node:test';
import { useServer } from '#testing/server.js';
import { newAddress, PASSWORD } from '#testing/world.js';

const server = await useServer();
const { stranger } = server;
const HOUR = 3_600_000;
afterEach(() => server.setClock());

const setup = {
  token: new URL(server.setupLink).searchParams.get('token'),
  email: ' Owner@Example.Test ',
  password: PASSWORD,
  displayName: 'Olga Operator',
  organization: { name: 'First', defaultLanguage: 'en', sector: 'retail' },
};
const operatorSession = await stranger.post('/setup', setup);
const org = await server.addOrganization();

const signIn = (email, password = PASSWORD) => stranger.post('/auth/sign-in', { email, password });
const refresh = ({ refreshToken }) => stranger.post('/auth/refresh', { refreshToken });

async function inviteTo({ admin }, email, offer = {}) {
  const invitee = await admin.post('/invites', { email, role: 'member', ...offer });
  return { invitee, ...(await server.nextMail(email.toLowerCase())) };
}

describe('set-up', () => {
  it('makes an operator who is the first admin, and works once', async () => {
    const { items } = await server.actAs(operatorSession).get('/me/memberships');
    assert.deepEqual(
      items.map(({ orgName, role }) => [orgName, role]),
      [['First', 'admin']],
    );
    assert.equal(operatorSession.user.email, 'owner@example.test');
    await assert.rejects(stranger.post('/setup', { ...setup, email: newAddress() }), {
      code: 'LINK_INVALID',
    });
  });

  it('lets only the operator add organizations, without gaining access to them', async () => {
    const body = { name: 'Second', defaultLanguage: 'en', sector: 'healthcare', adminEmail: newAddress() };
    await assert.rejects(org.admin.post('/organizations', body), { status: 403 });
    const { id } = await server.actAs(operatorSession).post('/organizations', body);
    const { token } = await server.nextMail(body.adminEmail);
    assert.equal((await stranger.post('/invites/preview', { token })).role, 'admin');
    await assert.rejects(server.actAs(operatorSession, id).get('/members'), { code: 'NO_ACTIVE_MEMBERSHIP' });
  });

  it('adds one organization when the request is repeated', async () => {
    const body = { name: 'Third', adminEmail: newAddress(), clientId: 'third' };
    const add = () => server.actAs(operatorSession).post('/organizations', body);
    const [first, twin] = await Promise.all([add(), add()]);
    assert.deepEqual([twin, await add()], [first, first]);
  });
});

describe('invites', () => {
  it('go by mail, survive a preview and a bad try, and work once', async () => {
    const store = await org.addGroup('Store 12');
    const email = newAddress();
    const { invitee, token, link } = await inviteTo(org, email.toUpperCase(), { groupIds: [store.id] });
    assert.deepEqual([invitee.status, invitee.userId], ['invited', null]);
    assert.ok(link.startsWith(`${server.url}/invite?token=`));
    assert.equal((await stranger.post('/invites/preview', { token })).orgName, org.name);

    const accept = (password) =>
      stranger.post('/invites/accept', { token, displayName: 'Nia New', password });
    await assert.rejects(accept('short'), (error) => error.status === 400 && 'password' in error.fields);
    const { user } = await accept(PASSWORD);
    const { items } = await org.admin.get(`/members?q=${email}`);
    assert.deepEqual(
      items.map((m) => [m.userId, m.status, m.groupIds]),
      [[user.id, 'active', [store.id]]],
    );
    await assert.rejects(accept(PASSWORD), { code: 'LINK_INVALID' });
    await assert.rejects(org.admin.post('/invites', { email }), { code: 'ALREADY_MEMBER' });
  });

  it('ask an existing account for its password, and tell the admin nothing of it', async () => {
    const known = await (await server.addOrganization()).addPerson('Kai Known');
    const { invitee, token } = await inviteTo(org, known.email);
    assert.deepEqual([invitee.userId, invitee.displayName], [null, null]);
    const accept = (password) => stranger.post('/invites/accept', { token, displayName: 'Other', password });
    await assert.rejects(accept('another-password'), { status: 401 });
    assert.equal((await accept(PASSWORD)).user.displayName, 'Kai Known');
    assert.equal((await known.get('/me/memberships')).items.length, 2);
  });

  it("keep a name in another script from turning the mail's lines around", async () => {
    const subjectOf = async (name, language) => {
      const email = newAddress();
      await (await server.addOrganization(name)).admin.post('/invites', { email, language });
      return (await server.nextMail(email)).subject;
    };
    assert.equal(await subjectOf('Northwind', 'en'), 'Join Northwind on Crewline');
    assert.equal(await subjectOf('مستشفى 2', 'en'), 'Join \u2068مستشفى 2\u2069 on Crewline');
    assert.match(await subjectOf('Northwind', 'ar'), /\u2068Northwind\u2069/);
  });

  it('show in the audit log by address, then by the member who accepted, and by nobody after erasure', async () => {
    const email = newAddress();
    const { invitee, token } = await inviteTo(org, email);
    async function loggedName() {
      const { items } = await org.admin.get('/audit?area=invite');
      return items.find(({ action, targetId }) => action === 'invite.sent' && targetId === invitee.inviteId)
        .targetName;
    }
    assert.equal(await loggedName(), email);

    const session = await stranger.post('/invites/accept', {
      token,
      displayName: 'Noor Haddad',
      password: PASSWORD,
    });
    assert.equal(await loggedName(), 'Noor Haddad');

    await server.actAs(session).post('/me/deletion', { password: PASSWORD });
    assert.equal(await loggedName(), null);
  });

  it('do not stay open for someone who joins while they are invited again', async () => {
    const email = newAddress();
    const { token } = await inviteTo(org, email);
    async function inviteUntilJoined() {
      while ((await org.admin.raw('POST', '/invites', { email, role: 'partner' })).status !== 409);
    }
    await Promise.all([
      stranger.post('/invites/accept', { token, displayName: 'Nia New', password: PASSWORD }),
      ...Array.from({ length: 4 }, inviteUntilJoined),
    ]);
    const { items } = await org.admin.get(`/members?q=${email}`);
    assert.deepEqual(
      items.map(({ status }) => status),
      ['active'],
    );
  });

  it('can be sent again, be revoked, and expire', async () => {
    const email = newAddress();
    const { invitee } = await inviteTo(org, email);
    await org.admin.post(`/invites/${invitee.inviteId}/resend`);
    const { token } = await server.nextMail(email);
    server.setClock(Date.now() + 15 * 24 * HOUR);
    await assert.rejects(stranger.post('/invites/preview', { token }), { code: 'LINK_INVALID' });
    server.setClock();
    assert.equal((await stranger.post('/invites/preview', { token })).email, email);
    await org.admin.delete(`/invites/${invitee.inviteId}`);
    await assert.rejects(stranger.post('/invites/preview', { token }), { code: 'LINK_INVALID' });
  });
});

describe('signing in', () => {
  it('ignores the case of an address, and answers alike with and without an account', async () => {
    const mia = await org.addPerson('Mia');
    assert.equal((await signIn(` ${mia.email.toUpperCase()}`)).user.id, mia.id);
    for (const path of ['/auth/sign-in', '/auth/magic-link', '/auth/forgot-password']) {
      const ask = (email) => stranger.raw('POST', path, { email, password: 'wrong-password' });
      const [known, unknown] = [await ask(mia.email), await ask(newAddress())];
      assert.deepEqual([known.status, known.json], [unknown.status, unknown.json]);
    }
  });

  it('mails a sign-in or reset link however the address is typed', async () => {
    const mia = await org.addPerson('Mia');
    for (const [request, redeem] of [
      ['/auth/magic-link', '/auth/magic-link/redeem'],
      ['/auth/forgot-password', '/auth/reset-password'],
    ]) {
      await stranger.post(request, { email: ` ${mia.email.toUpperCase()}` });
      const { token } = await server.nextMail(mia.email);
      assert.equal((await stranger.post(redeem, { token, password: PASSWORD })).user.id, mia.id);
    }
  });

  it('limits failed tries for one account without locking out its colleagues', async () => {
    const [mia, noah] = [await org.addPerson('Mia'), await org.addPerson('Noah')];
    for (let tries = 0; tries < 10; tries++)
      await assert.rejects(signIn(mia.email, 'wrong'), { status: 401 });
    await assert.rejects(signIn(mia.email), { status: 429 });
    assert.equal((await signIn(noah.email)).user.id, noah.id);
    server.setClock(Date.now() + HOUR);
    assert.equal((await signIn(mia.email)).user.id, mia.id);
  });

  it('takes a magic link once, and not when a mail scanner opens it', async () => {
    const mia = await org.addPerson('Mia');
    await stranger.post('/auth/magic-link', { email: mia.email });
    const { link, token } = await server.nextMail(mia.email);
    await (await fetch(link)).arrayBuffer();
    await assert.rejects(stranger.post('/auth/reset-password', { token, password: PASSWORD }), {
      status: 400,
    });
    assert.equal((await stranger.post('/auth/magic-link/redeem', { token })).user.id, mia.id);
    await assert.rejects(stranger.post('/auth/magic-link/redeem', { token }), { code: 'LINK_INVALID' });
  });

  it('ends all other sign-ins and their sockets when the password is reset', async () => {
    const mia = await org.addPerson('Mia');
    const socket = await mia.connect();
    await stranger.post('/auth/forgot-password', { email: mia.email });
    const { token } = await server.nextMail(mia.email);
    const session = await stranger.post('/auth/reset-password', { token, password: 'a-new-password' });
    await socket.next('disconnect');
    await assert.rejects(mia.get('/groups'), { status: 401 });
    await assert.rejects(refresh(mia.session), { code: 'SESSION_ENDED' });
    await assert.rejects(signIn(mia.email), { status: 401 });
    assert.equal((await server.actAs(session).get('/me')).id, mia.id);
  });

  it('also ends the sign-ins whose old password was being checked during the reset', async () => {
    const mia = await org.addPerson('Mia');
    await stranger.post('/auth/forgot-password', { email: mia.email });
    const { token } = await server.nextMail(mia.email);
    async function signInUntilRefused(latest) {
      const session = await signIn(mia.email).catch((error) => assert.equal(error.status, 401));
      return session ? signInUntilRefused(session) : latest;
    }
    const [, ...sessions] = await Promise.all([
      stranger.post('/auth/reset-password', { token, password: 'a-new-password' }),
      ...Array.from({ length: 8 }, () => signInUntilRefused(mia.session)),
    ]);
    for (const session of sessions) await assert.rejects(refresh(session), { code: 'SESSION_ENDED' });
  });

  it('changes a password only for someone who knows it, keeping their own sign-in', async () => {
    const mia = await org.addPerson('Mia');
    const elsewhere = await signIn(mia.email);
    const change = (currentPassword) =>
      mia.post('/me/password', { currentPassword, password: 'a-new-password' });
    await assert.rejects(change('wrong'), { code: 'WRONG_PASSWORD' });
    await change(PASSWORD);
    assert.equal((await refresh(mia.session)).user.id, mia.id);
    await assert.rejects(refresh(elsewhere), { code: 'SESSION_ENDED' });
  });
});

describe('refresh tokens', () => {
  it('survive a lost reply, and end the sign-in when reused after a successor', async () => {
    const { session } = await org.addPerson('Mia');
    await refresh(session);
    const latest = await refresh(await refresh(session));
    await assert.rejects(refresh(session), { code: 'SESSION_ENDED' });
    await assert.rejects(refresh(latest), { code: 'SESSION_ENDED' });
    await assert.rejects(server.actAs(latest).get('/me'), { status: 401 });
  });

  it('are refused once no membership remains, while signing in still works', async () => {
    const mia = await org.addPerson('Mia');
    await org.admin.patch(`/members/${mia.id}`, { status: 'deactivated' });
    await assert.rejects(refresh(mia.session), { code: 'NO_ACTIVE_MEMBERSHIP' });
    assert.deepEqual((await server.actAs(await signIn(mia.email)).get('/me/memberships')).items, []);
  });

  it('reach a browser only as an HttpOnly cookie, which needs its header', async () => {
    const mia = await org.addPerson('Mia');
    const browser = { 'x-refresh-cookie': '1' };
    const reply = await stranger.raw(
      'POST',
      '/auth/sign-in',
      { email: mia.email, password: PASSWORD },
      browser,
    );
    assert.equal(reply.json.data.refreshToken, undefined);
    assert.match(reply.headers['set-cookie'][0], /HttpOnly/);
    const cookie = reply.headers['set-cookie'][0].split(';')[0];
    await assert.rejects(stranger.post('/auth/refresh', {}, { cookie }), { status: 401 });
    assert.equal((await stranger.post('/auth/refresh', {}, { cookie, ...browser })).user.id, mia.id);
    await stranger.post('/auth/sign-out', {}, { cookie, ...browser });
    await assert.rejects(stranger.post('/auth/refresh', {}, { cookie, ...browser }), { status: 401 });
  });

  it('are cleared away with their sign-in once they have lapsed', async () => {
    const mia = await org.addPerson('Mia');
    await server.runJob('delete-lapsed-credentials');
    assert.equal((await mia.get('/me')).id, mia.id);
    server.setClock(Date.now() + 91 * 24 * HOUR);
    await server.runJob('delete-lapsed-credentials');
    await assert.rejects(mia.get('/me'), { status: 401 });
  });
});
