import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { allItems } from '#core/paging.js';
import { useServer } from '#testing/server.js';

const server = await useServer();
const refusesField = (field) => (error) => error.status === 400 && field in error.fields;
const names = ({ items }) => items.map((item) => item.displayName ?? item.name);

describe('members', () => {
  it('lose access at once when deactivated, on open sockets too, and get it back', async () => {
    const org = await server.addOrganization();
    const mia = await org.addPerson('Mia');
    const socket = await mia.connect();
    await org.admin.patch(`/members/${mia.id}`, { status: 'deactivated' });
    await assert.rejects(mia.get('/people'), { status: 403, code: 'NO_ACTIVE_MEMBERSHIP' });
    assert.deepEqual(await socket.next('access:changed'), { orgId: org.id });
    await socket.next('disconnect');
    await assert.rejects(mia.connect(), (error) => error.data.code === 'NO_ACTIVE_MEMBERSHIP');
    await org.admin.patch(`/members/${mia.id}`, { status: 'active' });
    assert.deepEqual(names(await mia.get('/people')), ['Ada Admin', 'Mia']);
  });

  it('always include an admin, even when two step down at once', async () => {
    const org = await server.addOrganization();
    for (const change of [{ role: 'member' }, { status: 'deactivated' }]) {
      await assert.rejects(org.admin.patch(`/members/${org.admin.id}`, change), { code: 'LAST_ADMIN' });
    }
    const admins = [org.admin, await org.addPerson('Bo', { role: 'admin' })];
    const replies = await Promise.all(
      admins.map((admin) => admin.raw('PATCH', `/members/${admin.id}`, { role: 'member' })),
    );
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  });

  it('keep only partner groups on becoming a partner, and then know only those', async () => {
    const org = await server.addOrganization();
    const [store, crew] = [await org.addGroup('Store'), await org.addGroup('Crew', { kind: 'partner' })];
    await org.addPerson('Contact', { groupIds: [crew.id] });
    const mia = await org.addPerson('Mia', { groupIds: [store.id, crew.id] });
    assert.deepEqual((await org.admin.patch(`/members/${mia.id}`, { role: 'partner' })).groupIds, [crew.id]);
    await assert.rejects(
      org.admin.patch(`/members/${mia.id}`, { groupIds: [store.id] }),
      refusesField('groupIds'),
    );
    assert.deepEqual(names(await mia.get('/people')), ['Contact', 'Mia']);
    assert.deepEqual(names(await mia.post('/people/lookup', { userIds: [org.admin.id] })), []);
    assert.deepEqual(names(await mia.get('/groups')), ['Crew']);
    await assert.rejects(mia.post('/audiences/count', { groupIds: [crew.id] }), { status: 403 });
  });

  it('are found without case or accents, with wildcards as plain text, and in pages', async () => {
    const org = await server.addOrganization();
    for (const name of ['Łukasz Weiß', 'Émile Zola', 'IŞIK 100%']) await org.addPerson(name);
    await org.admin.post('/invites', { email: 'invited@example.test', displayName: 'Fay' });
    const search = async (q) => names(await org.admin.get(`/people?q=${encodeURIComponent(q)}`));
    assert.deepEqual(await search('weiss luk'), ['Łukasz Weiß']);
    assert.deepEqual(await search('ışık'), ['IŞIK 100%']);
    assert.deepEqual(await search('%'), ['IŞIK 100%']);
    const listed = [];
    for await (const member of allItems((cursor = '') =>
      org.admin.get(`/members?limit=2&cursor=${cursor}`),
    )) {
      listed.push(member.displayName);
    }
    assert.deepEqual(listed, ['Ada Admin', 'Émile Zola', 'Fay', 'IŞIK 100%', 'Łukasz Weiß']);
    await assert.rejects(org.admin.get('/members?cursor=nonsense'), refusesField('cursor'));
  });
});

describe('groups', () => {
  it('inherit time zones and refuse cycles, partner nesting, namesakes and foreign parents', async () => {
    const org = await server.addOrganization();
    const country = await org.addGroup('Portugal', { kind: 'region', timeZone: 'Europe/Lisbon' });
    const store = await org.addGroup('Porto', { parentId: country.id });
    const foreign = await (await server.addOrganization()).addGroup('Foreign');
    assert.equal(store.effectiveTimeZone, 'Europe/Lisbon');
    await org.admin.patch(`/groups/${country.id}`, { timeZone: 'Atlantic/Azores' });
    assert.equal((await org.admin.get(`/groups/${store.id}`)).effectiveTimeZone, 'Atlantic/Azores');

    for (const parentId of [store.id, country.id, foreign.id]) {
      await assert.rejects(org.admin.patch(`/groups/${country.id}`, { parentId }), refusesField('parentId'));
    }
    await assert.rejects(
      org.addGroup('Crew', { kind: 'partner', parentId: country.id }),
      refusesField('parentId'),
    );
    await assert.rejects(org.addGroup('Mars', { timeZone: 'Mars/Olympus' }), refusesField('timeZone'));
    await assert.rejects(org.addGroup('porto', { parentId: country.id }), { code: 'GROUP_NAME_TAKEN' });
    await assert.rejects(org.admin.patch(`/groups/${country.id}`, { archived: true }), {
      code: 'GROUP_HAS_CHILDREN',
    });
    await assert.rejects(org.admin.patch(`/groups/${foreign.id}`, { name: 'Mine' }), { status: 404 });
    await org.admin.patch(`/groups/${store.id}`, { archived: true });
    assert.deepEqual(names(await org.admin.get('/groups')), ['Portugal']);
  });

  it('are made once by requests that share a clientId', async () => {
    const org = await server.addOrganization();
    const made = await Promise.all([1, 2, 3].map(() => org.addGroup('Store', { clientId: 'tap-1' })));
    assert.equal(new Set(made.map(({ id }) => id)).size, 1);
  });
});

describe('audiences', () => {
  it('refuse what belongs to another organization, and what a member may not address', async () => {
    const [org, other] = [await server.addOrganization(), await server.addOrganization()];
    const [own, next] = [await org.addGroup('Own'), await org.addGroup('Next')];
    const mia = await org.addPerson('Mia', { groupIds: [own.id] });
    for (const foreign of [
      { groupIds: [(await other.addGroup('Theirs')).id] },
      { userIds: [other.admin.id] },
    ]) {
      await assert.rejects(org.admin.post('/audiences/count', foreign), refusesField('audience'));
    }
    assert.equal((await mia.post('/audiences/count', { allOrg: true })).count, 2);
    await org.admin.patch('/organization', { membersPostToAll: false });
    for (const audience of [{ allOrg: true }, { groupIds: [next.id] }, { userIds: [org.admin.id] }]) {
      await assert.rejects(mia.post('/audiences/count', audience), { code: 'AUDIENCE_NOT_ALLOWED' });
    }
  });

  it('can be saved for all managers, and broken down by location and language', async () => {
    const org = await server.addOrganization();
    const store = await org.addGroup('Store');
    const max = await org.addPerson('Max', { role: 'manager', groupIds: [store.id], language: 'pl' });
    const { id, audience } = await org.admin.post('/audiences/saved', {
      name: 'All',
      audience: { allOrg: true },
    });
    assert.deepEqual(names(await max.get('/audiences/saved')), ['All']);
    assert.deepEqual(await max.post('/audiences/breakdown', audience), {
      locations: [
        { groupId: store.id, name: 'Store', count: 1 },
        { groupId: null, name: null, count: 1 },
      ],
      languages: [
        { language: 'en', count: 1 },
        { language: 'pl', count: 1 },
      ],
    });
    await assert.rejects(max.delete(`/audiences/saved/${id}`), { status: 403 });
    await org.admin.delete(`/audiences/saved/${id}`);
    assert.deepEqual(names(await max.get('/audiences/saved')), []);
  });

  it('count as a simple model does, while groups move and people change', async () => {
    const org = await server.addOrganization();
    const groups = [];
    for (const n of [0, 1, 2, 3, 4, 5])
      groups.push(await org.addGroup(`G${n}`, { kind: n < 4 ? 'team' : 'partner' }));
    const people = [];
    for (const n of [0, 1, 2, 3, 4, 5, 6])
      people.push({ id: (await org.addPerson(`P${n}`)).id, role: 'member', status: 'active', groupIds: [] });

    const someGroups = fc.subarray(groups.map(({ id }) => id));
    const step = fc.record({
      person: fc.constantFrom(...people.keys()),
      role: fc.constantFrom('member', 'manager', 'partner'),
      status: fc.constantFrom('active', 'active', 'deactivated'),
      groupIds: someGroups,
      moved: fc.nat(3),
      under: fc.option(fc.nat(3)),
      audience: fc.record({
        allOrg: fc.boolean(),
        groupIds: someGroups,
        userIds: fc.subarray(
          people.map(({ id }) => id),
          { maxLength: 2 },
        ),
      }),
    });
    const groupOf = (id) => groups.find((group) => group.id === id);
    const upwards = (id) => (id ? [id, ...upwards(groupOf(id).parentId)] : []);

    for (const { person, role, status, groupIds, moved, under, audience } of fc.sample(step, {
      seed: 7,
      numRuns: 60,
    })) {
      const change = {
        role,
        status,
        groupIds: groupIds.filter((id) => role !== 'partner' || groupOf(id).kind === 'partner'),
      };
      await org.admin.patch(`/members/${people[person].id}`, change);
      Object.assign(people[person], change);

      const parentId = groups[under]?.id ?? null;
      const isCycle = upwards(parentId).includes(groups[moved].id);
      assert.equal(
        (await org.admin.raw('PATCH', `/groups/${groups[moved].id}`, { parentId })).status,
        isCycle ? 400 : 200,
      );
      if (!isCycle) groups[moved].parentId = parentId;

      const reached = people.filter(
        (p) =>
          p.status === 'active' &&
          ((audience.allOrg && p.role !== 'partner') ||
            audience.userIds.includes(p.id) ||
            p.groupIds.flatMap(upwards).some((id) => audience.groupIds.includes(id))),
      );
      const { count, partnerCount } = await org.admin.post('/audiences/count', audience);
      const admin = audience.allOrg ? 1 : 0;
      assert.deepEqual(
        [count, partnerCount],
        [reached.length + admin, reached.filter((p) => p.role === 'partner').length],
      );
    }
  });
});
