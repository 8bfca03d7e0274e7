import assert from 'node:assert/strict';
import { afterEach, describe, it } from 'node:test';
import { parse } from 'csv-parse/sync';
import { linkGroups } from '#testing/links.js';
import { useServer } from '#testing/server.js';
import { newAddress, PASSWORD } from '#testing/world.js';

const server = await useServer();
const DAY = 24 * 3_600_000;
const inDays = (days) => new Date(Date.now() + days * DAY).toISOString();
afterEach(() => server.setClock());

const roles = async (person) =>
  Object.fromEntries((await person.get('/me/memberships')).items.map(({ orgName, role }) => [orgName, role]));

async function addContractor() {
  const guest = await server.addOrganization('Cleaners');
  const crew = await guest.addGroup('Crew', { kind: 'team' });
  return { guest, crew, cleo: await guest.addPerson('Cleo', { groupIds: [crew.id] }) };
}

async function addHost(name, { guest, crew }, terms) {
  const host = await server.addOrganization(name);
  const group = await host.addGroup('Cleaning', { kind: 'partner' });
  return { host, group, link: await linkGroups(host, group, guest, crew, terms) };
}

describe('a link', () => {
  it('carries the roster to every host, and a removal at once', async () => {
    const contractor = await addContractor();
    const { guest, crew, cleo } = contractor;
    const { host } = await addHost('Shop', contractor);
    await addHost('Clinic', contractor);
    assert.deepEqual(await roles(cleo), { Cleaners: 'member', Shop: 'partner', Clinic: 'partner' });
    assert.match((await server.nextMail(host.admin.email)).text, /People added: 1/);

    const shift = await guest.addGroup('Shift', { kind: 'team', parentId: crew.id });
    const noor = await guest.addPerson('Noor', { groupIds: [shift.id] });
    assert.equal((await roles(noor)).Shop, 'partner');
    await guest.admin.patch(`/groups/${shift.id}`, { parentId: null });
    assert.deepEqual(await roles(noor), { Cleaners: 'member' });

    const socket = await cleo.inOrg(host.id).connect();
    await guest.admin.patch(`/members/${cleo.id}`, { status: 'deactivated' });
    assert.deepEqual(await roles(cleo), {});
    await socket.next('disconnect');
  });

  it("gives the host no address and no word of other clients, and the guest's admin no access", async () => {
    const contractor = await addContractor();
    const { host, link } = await addHost('Shop', contractor);
    await addHost('Rival', contractor);
    const { id, email } = contractor.cleo;
    const paths = [
      '/members',
      '/links',
      `/links/${link.id}/people`,
      '/partners',
      `/partners/${id}`,
      '/partners/export',
    ];
    for (const path of paths) {
      const text = (await host.admin.raw('GET', path)).bytes.toString();
      assert.match(text, /Cleo|Cleaners/);
      for (const secret of [email, 'Rival', 'Crew'])
        assert.ok(!text.includes(secret), `${path} gives away ${secret}`);
    }
    await assert.rejects(contractor.guest.admin.inOrg(host.id).get('/people'), { status: 403 });
    await assert.rejects(contractor.guest.admin.get(`/links/${link.id}/people`), { status: 404 });
    await assert.rejects(contractor.guest.admin.patch(`/links/${link.id}`, { endsAt: null }), {
      status: 404,
    });
  });

  it("keeps a person's language out of the host's totals, and still serves them in it", async () => {
    const contractor = await addContractor();
    const { host, group } = await addHost('Shop', contractor);
    await host.admin.patch('/organization', { readTracking: 'named' });
    // Five of each, since aggregate tracking shows no smaller cell.
    for (let n = 0; n < 5; n++) {
      await contractor.guest.addPerson('Pola', { groupIds: [contractor.crew.id], language: 'pl' });
      await host.addPerson('Ines', { role: 'partner', groupIds: [group.id], language: 'pt' });
    }
    await contractor.cleo.patch('/me', { language: 'pl' });
    const audience = { groupIds: [group.id] };
    const { id } = await host.admin.post('/news', { title: 'Keys', status: 'published', audience });

    const namesOnlyInvited = (reply) => {
      assert.match(JSON.stringify(reply), /"pt"/);
      assert.doesNotMatch(JSON.stringify(reply), /"pl"/);
    };
    namesOnlyInvited(await host.admin.post('/audiences/breakdown', audience));
    namesOnlyInvited(await host.admin.get(`/news/${id}/coverage`));
    namesOnlyInvited(await host.admin.get(`/news/${id}/reach/breakdown`));
    await host.admin.patch('/organization', { readTracking: 'aggregate' });
    namesOnlyInvited(await host.admin.get(`/news/${id}/reach/breakdown`));

    await host.admin.put(`/news/${id}/translations/pl`, { title: 'Klucze' });
    assert.equal((await contractor.cleo.inOrg(host.id).get(`/news/${id}`)).title, 'Klucze');
  });

  it('takes a code once, however it is typed, and only between fitting groups', async () => {
    const { guest, crew } = await addContractor();
    const host = await server.addOrganization('Shop');
    const [store, cleaning] = [
      await host.addGroup('Store'),
      await host.addGroup('Cleaning', { kind: 'partner' }),
    ];
    await assert.rejects(host.admin.post('/links', { groupId: store.id }), { status: 400 });
    const { code } = await host.admin.post('/links', { groupId: cleaning.id });
    const accept = (org, group) =>
      org.admin.post('/links/accept', { code: code.toLowerCase().replaceAll('-', ' '), groupId: group.id });

    assert.equal((await guest.admin.post('/links/preview', { code })).orgName, 'Shop');
    await assert.rejects(accept(host, store), { code: 'LINK_CODE_INVALID' });
    await assert.rejects(accept(guest, await guest.addGroup('Subcontractor', { kind: 'partner' })), {
      status: 400,
    });
    server.setClock(inDays(15));
    await assert.rejects(accept(guest, crew), { code: 'LINK_CODE_INVALID' });
    server.setClock();
    const outcomes = await Promise.allSettled([accept(guest, crew), accept(guest, crew)]);
    assert.deepEqual(outcomes.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
  });

  it('waits for approval where the host asks for it, and keeps a barred person out', async () => {
    const contractor = await addContractor();
    const { guest, crew, cleo } = contractor;
    const { host, link } = await addHost('Shop', contractor, { requiresApproval: true });
    const decide = (decision) =>
      host.admin.post(`/links/${link.id}/people`, { userIds: [cleo.id], decision });
    assert.equal((await roles(cleo)).Shop, undefined);
    assert.match((await server.nextMail(host.admin.email)).text, /People waiting: 1/);
    assert.equal((await decide('approve')).peopleCount, 1);
    assert.equal((await roles(cleo)).Shop, 'partner');
    await assert.rejects(host.admin.patch(`/members/${cleo.id}`, { role: 'manager' }), {
      code: 'MEMBER_IS_LINKED',
    });

    await decide('bar');
    await host.admin.patch(`/links/${link.id}`, { requiresApproval: false });
    for (const groupIds of [[], [crew.id]]) await guest.admin.patch(`/members/${cleo.id}`, { groupIds });
    assert.equal((await roles(cleo)).Shop, undefined);
    await host.admin.patch(`/members/${cleo.id}`, { status: 'active' });
    assert.equal((await roles(cleo)).Shop, 'partner');
  });

  it('ends from either side, leaving a membership in its own right as it was', async () => {
    for (const side of ['host', 'guest']) {
      const contractor = await addContractor();
      const { host, group, link } = await addHost('Shop', contractor);
      const dual = await host.addPerson('Dual', { role: 'manager' });
      await contractor.guest.addPerson('Dual', { email: dual.email, groupIds: [contractor.crew.id] });
      assert.deepEqual(
        (await host.admin.patch(`/members/${dual.id}`, { groupIds: [group.id] })).linkedGroupIds,
        [group.id],
      );

      await { host, guest: contractor.guest }[side].admin.post(`/links/${link.id}/end`);
      assert.deepEqual(await roles(contractor.cleo), { Cleaners: 'member' });
      const { role, status, groupIds } = await host.admin.get(`/members/${dual.id}`);
      assert.deepEqual([role, status, groupIds], ['manager', 'active', []]);
      await assert.rejects(host.admin.patch(`/members/${contractor.cleo.id}`, { status: 'active' }), {
        status: 409,
      });
    }
  });
});

describe('an end date', () => {
  it('on a link is warned of once, and holds on the request, before any job has run', async () => {
    const contractor = await addContractor();
    const { host, link } = await addHost('Shop', contractor, { endsAt: inDays(3) });
    const dual = await host.addPerson('Dual');
    await contractor.guest.addPerson('Dual', { email: dual.email, groupIds: [contractor.crew.id] });
    await server.runJob('warn-of-endings');
    await server.runJob('warn-of-endings');
    assert.match((await server.nextMail(contractor.guest.admin.email)).text, /Links: 1/);
    const warnings = `select from pgboss.job where data->>'topic' = 'ending' and data->>'orgId' = $1`;
    assert.equal((await server.runtime.database.pool.query(warnings, [host.id])).rowCount, 1);

    server.setClock(inDays(4));
    await assert.rejects(contractor.cleo.inOrg(host.id).get('/people'), { code: 'NO_ACTIVE_MEMBERSHIP' });
    assert.deepEqual(
      (await dual.get('/me/memberships')).items.find(({ orgId }) => orgId === host.id).groupIds,
      [],
    );
    await server.runJob('settle-lapsed-access');
    server.setClock();
    assert.equal((await host.admin.get(`/links/${link.id}`)).status, 'ended');
  });

  it('on a partner comes with the invite, ends an open socket, and goes on reactivation', async () => {
    const org = await server.addOrganization();
    const email = newAddress();
    await assert.rejects(org.admin.post('/invites', { email, accessEndsAt: inDays(1) }), { status: 400 });
    await assert.rejects(org.admin.post('/invites', { email, role: 'partner', accessEndsAt: inDays(-1) }), {
      status: 400,
    });
    await org.admin.post('/invites', { email, role: 'partner', accessEndsAt: inDays(1) });
    const { token } = await server.nextMail(email);
    const pat = server.actAs(
      await server.stranger.post('/invites/accept', { token, displayName: 'Pat', password: PASSWORD }),
      org.id,
    );

    server.setClock((await org.admin.get(`/members/${pat.id}`)).accessEndsAt);
    await assert.rejects(pat.get('/people'), { code: 'NO_ACTIVE_MEMBERSHIP' });
    server.setClock(server.runtime.now() - 1500);
    await (await pat.connect()).next('disconnect');
    assert.equal((await org.admin.patch(`/members/${pat.id}`, { status: 'active' })).accessEndsAt, null);
    assert.equal((await pat.get('/people')).items.length, 1);
  });
});

it('reviews where a partner comes from, when they were active and whom they can find', async () => {
  const contractor = await addContractor();
  const { host, group } = await addHost('Shop', contractor);
  await host.addPerson('Contact', { groupIds: [group.id] });
  const path = `/partners/${contractor.cleo.id}`;
  await contractor.cleo.get('/people');
  assert.equal((await host.admin.get(path)).lastActiveAt, null);
  const found = await contractor.cleo.inOrg(host.id).get('/people');
  const { sources, knownPeople, groups, lastActiveAt } = await host.admin.get(path);
  assert.deepEqual([sources, knownPeople, groups], [['Cleaners'], 1, [{ id: group.id, name: 'Cleaning' }]]);
  assert.ok(lastActiveAt);
  assert.deepEqual(await host.admin.get(`${path}/people`), found);
  await assert.rejects(host.admin.get(`/partners/${host.admin.id}/people`), { status: 404 });
});

it('exports each partner with their own figures, and tells the host when the roster changes', async () => {
  const contractor = await addContractor();
  const { host, group } = await addHost('Shop', contractor);
  const socket = await host.admin.connect();
  await contractor.guest.addPerson('Noor', { groupIds: [contractor.crew.id] });
  while ((await socket.next('changed')).kind !== 'member');

  const pat = await host.addPerson('Pat', { role: 'partner' });
  await host.admin.post('/tasks', { title: 'Mop', audience: { groupIds: [group.id] } });
  await host.admin.post('/tasks', { title: 'Lock up', audience: { userIds: [contractor.cleo.id, pat.id] } });
  const [, ...rows] = parse(await host.admin.get('/partners/export'), { bom: true });
  assert.deepEqual(
    rows.map(([name, , source, , , people, tasks]) => [name, source === 'Cleaners', people, tasks]),
    [
      ['Cleo', true, '1', '2'],
      ['Noor', true, '1', '1'],
      ['Pat', false, '0', '1'],
    ],
  );
});
