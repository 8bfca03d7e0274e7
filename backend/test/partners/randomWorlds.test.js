import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { linkGroups } from '#testing/links.js';
import { useServer } from '#testing/server.js';
import { createModel } from './rules.js';

const server = await useServer();
const SEEDS = (process.env.WORLD_SEEDS ?? '1,2').split(',').map(Number);
const ROUNDS = 4;
const CHANGES_PER_ROUND = 25;
const sorted = (values) => values.toSorted();
const pick = (values, n) => values[n % values.length];

const PUBLISH = {
  posts: () => ({ text: 'Post' }),
  news: () => ({ title: 'Article', body: 'Text', status: 'published' }),
  tasks: () => ({ title: 'Task' }),
  forms: () => ({ title: 'Form', fields: [{ type: 'yesNo', label: 'Yes?' }], status: 'published' }),
  documents: async (admin) => ({ title: 'Document', fileUrl: (await admin.upload('a.txt', 'Text')).url }),
};

const change = fc.record({
  what: fc.constantFrom(
    'place',
    'place',
    'place',
    'link',
    'link',
    'unlink',
    'bar',
    'publish',
    'publish',
    'comment',
    'comment',
  ),
  org: fc.nat(2),
  user: fc.nat(5),
  n: fc.nat(59),
  role: fc.constantFrom('member', 'member', 'manager', 'partner'),
  active: fc.constantFrom(true, true, true, false),
  groups: fc.subarray([0, 1, 2, 3]),
  allOrg: fc.boolean(),
});

async function buildWorld(model) {
  const orgs = [];
  for (const name of ['A', 'B', 'C']) {
    const org = await server.addOrganization(name);
    const region = await org.addGroup('Region');
    const partnerGroup = (groupName) => org.addGroup(groupName, { kind: 'partner' });
    org.groups = [
      region,
      await org.addGroup('Store', { parentId: region.id }),
      await partnerGroup('P'),
      await partnerGroup('Q'),
    ];
    for (const group of org.groups) model.groups.set(group.id, group);
    model.own.set(`${org.id} ${org.admin.id}`, { role: 'admin', active: true, groupIds: [] });
    orgs.push(org);
  }
  const users = [];
  for (const n of [0, 1, 2, 3, 4, 5]) {
    const [org, groupIds] = [pick(orgs, n), [pick(orgs, n).groups[n % 2].id]];
    users.push(await org.addPerson(`User ${n}`, { groupIds }));
    model.own.set(`${org.id} ${users[n].id}`, { role: 'member', active: true, groupIds });
  }
  return { orgs, users };
}

/** Each makes a change on the server and in the model, or none where the rules would not allow it. */
const changesIn = (model, orgs) => ({
  async place({ org, user, role, active, groupIds }) {
    const key = `${org.id} ${user.id}`;
    const chosen = groupIds.filter((id) => role !== 'partner' || model.groups.get(id).kind === 'partner');
    if (!model.own.has(key)) await org.addPerson(user.name, { email: user.email });
    // What a link gives is not the admin's to give again.
    const { linkedGroupIds } = await org.admin.get(`/members/${user.id}`);
    const given = chosen.filter((id) => !linkedGroupIds.includes(id));
    await org.admin.patch(`/members/${user.id}`, {
      role,
      groupIds: given,
      status: active ? 'active' : 'deactivated',
    });
    model.own.set(key, { role, active, groupIds: given });
  },
  async link({ org, n }) {
    const guest = pick(
      orgs.filter((other) => other !== org),
      n,
    );
    const [group, guestGroup] = [org.groups[2 + ((n >> 1) % 2)], guest.groups[(n >> 2) % 2]];
    if (model.links.some((link) => link.groupId === group.id && link.guestGroupId === guestGroup.id)) return;
    const { id } = await linkGroups(org, group, guest, guestGroup);
    model.links.push({ id, host: org.id, groupId: group.id, guest: guest.id, guestGroupId: guestGroup.id });
  },
  async unlink({ org, n }) {
    const link = pick(
      model.links.filter(({ host, guest }) => [host, guest].includes(org.id)),
      n,
    );
    if (!link) return;
    await org.admin.post(`/links/${link.id}/end`);
    model.links.splice(model.links.indexOf(link), 1);
  },
  async bar({ user, active }) {
    const link = model.links.find((candidate) => model.isOnLink(candidate, user.id));
    if (!link) return;
    const { admin } = orgs.find(({ id }) => id === link.host);
    await admin.post(`/links/${link.id}/people`, {
      userIds: [user.id],
      decision: active ? 'bar' : 'approve',
    });
    model.barred[active ? 'add' : 'delete'](`${link.host} ${user.id}`);
  },
  async publish({ org, user, n, allOrg, groupIds }) {
    const kind = pick([...Object.keys(PUBLISH), 'posts'], n);
    const named = n % 4 === 0 && model.standing(org.id, user.id).active ? [user.id] : [];
    const audience = { allOrg, groupIds, userIds: [org.admin.id, ...named] };
    const { id } = await org.admin.post(`/${kind}`, { ...(await PUBLISH[kind](org.admin)), audience });
    model.items.push({ id, kind, org: org.id, author: org.admin.id, audience, comments: [] });
  },
  async comment({ user }) {
    for (const post of model.items.filter((item) => item.kind === 'posts' && model.reads(user.id, item))) {
      const { id } = await user.inOrg(post.org).post(`/posts/${post.id}/comments`, { text: 'Comment' });
      post.comments.push({ id, author: user.id });
    }
  },
});

async function assertAgrees(model, org, user, everyone) {
  const client = user.inOrg(org.id);
  const listed = async (path, key = 'id') =>
    sorted((await client.get(`${path}?limit=100`)).items.map((entry) => entry[key]));
  const { role, active } = model.standing(org.id, user.id);
  const memberships = (await user.get('/me/memberships')).items;
  assert.equal(memberships.find(({ orgId }) => orgId === org.id)?.role, active ? role : undefined);
  if (!active) return assert.rejects(client.get('/posts'), { status: 403 });

  const known = everyone.filter(
    (id) => model.standing(org.id, id).active && model.knows(org.id, user.id, id),
  );
  assert.deepEqual(await listed('/people', 'userId'), sorted(known));
  const readable = model.items.filter((item) => item.org === org.id && model.reads(user.id, item));
  for (const kind of ['posts', 'news', 'documents']) {
    assert.deepEqual(
      await listed(`/${kind}`),
      sorted(readable.filter((item) => item.kind === kind).map(({ id }) => id)),
      kind,
    );
  }
  for (const item of model.items) {
    const { status, json } = await client.raw('GET', `/${item.kind}/${item.id}`);
    assert.equal(status, readable.includes(item) ? 200 : 404, item.kind);
    if (status !== 200 || item.kind !== 'posts') continue;
    const seen = sorted(model.commentsSeen(user.id, item).map(({ id }) => id));
    assert.deepEqual(
      [await listed(`/posts/${item.id}/comments`), json.data.commentCount],
      [seen, seen.length],
    );
  }
  if (role !== 'partner') return;
  const review = await org.admin.get(`/partners/${user.id}`);
  assert.deepEqual(
    [review.knownPeople, Object.values(review.readable).reduce((a, b) => a + b)],
    [known.length - 1, readable.length],
  );
}

for (const seed of SEEDS) {
  it(`gives every user what the model does, in the random world ${seed}`, async () => {
    const model = createModel();
    const { orgs, users } = await buildWorld(model);
    const everyone = [...users, ...orgs.map(({ admin }) => admin)].map(({ id }) => id);
    const apply = changesIn(model, orgs);
    const changes = fc.sample(change, { seed, numRuns: ROUNDS * CHANGES_PER_ROUND });

    while (changes.length) {
      for (const next of changes.splice(0, CHANGES_PER_ROUND)) {
        const org = orgs[next.org];
        await apply[next.what]({
          ...next,
          org,
          user: users[next.user],
          groupIds: next.groups.map((n) => org.groups[n].id),
        });
      }
      await Promise.all(orgs.flatMap((org) => users.map((user) => assertAgrees(model, org, user, everyone))));
    }
  });
}
