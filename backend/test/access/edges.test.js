import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { followUpScope } from '#policies/items.js';
import { loadLink } from '#policies/links.js';
import { findFormDetails } from '#repositories/forms/forms.js';
import { loadActor } from '#services/shared/callers.js';
import { inOrganization } from '#services/shared/context.js';
import { picture } from '#testing/pictures.js';
import { useServer } from '#testing/server.js';
import { addChain, addForm, done, respond, titlesOf } from '../tasks/chain.js';

// Cases in which one check alone stands between a person and what is not theirs.

const server = await useServer();
const { org, lead, germany, hamburg, munich, porto, contractor, join, move, send } = await addChain(server);
const [mia, jon] = [await join('Mia', [hamburg]), await join('Jon', [hamburg])];
const ines = await join('Ines', [porto]);
const local = await join('Sabine', [hamburg], { role: 'manager' });
const partner = await join('Pat', [contractor], { role: 'partner' });

const to = (...groups) => ({ groupIds: groups.map(({ id }) => id) });
const idsOf = async (person, path) => (await person.get(path)).items.map(({ id }) => id);
const keysAmong = (record, ...keys) => keys.filter((key) => key in record);

describe('an author who is no longer a manager', () => {
  async function demoted(role) {
    const author = await join('Otto', [contractor], { role: 'manager' });
    const task = await author.post('/tasks', { title: 'Mine', audience: to(hamburg) });
    await org.admin.patch(`/members/${author.id}`, { role });
    const seen = await author.get(`/tasks/${task.id}`);
    return [seen.canManage, ...keysAmong(seen, 'progress', 'audience', 'translations')];
  }

  it('reads the task, and no longer runs it', async () => {
    assert.deepEqual(await demoted('member'), [false, 'audience', 'translations']);
  });

  it('loses its audience and settings too on becoming a partner', async () => {
    assert.deepEqual(await demoted('partner'), [false]);
  });

  it('is no co-owner to name, and follows up nobody', async () => {
    await assert.rejects(send([hamburg], { coOwnerIds: [mia.id] }), ({ fields }) => 'coOwnerIds' in fields);
    assert.throws(() => followUpScope({ role: 'member' }, {}), { code: 'FORBIDDEN' });
  });
});

describe('a member', () => {
  it('neither searches for managers nor makes a poll', async () => {
    await assert.rejects(mia.get('/people?managers=true'), { code: 'FORBIDDEN' });
    const poll = { options: [{ text: 'A' }, { text: 'B' }], closesAt: '2090-01-01T00:00:00Z' };
    await assert.rejects(mia.post('/posts', { text: 'Which?', audience: to(hamburg), poll }), {
      code: 'FORBIDDEN',
    });
  });

  it("sees neither a task's audience and settings, nor a colleague's answer", async () => {
    const task = await send([hamburg], { completion: 'onePerLocation', formId: (await addForm(lead)).id });
    const { id: responseId } = await respond(jon, task, 1);
    await done(jon, task);
    assert.deepEqual(keysAmong(await mia.get(`/tasks/${task.id}`), 'audience', 'translations'), []);
    const answerSeenBy = async (person) =>
      (await person.get(`/tasks/${task.id}/assignments/${mia.id}`)).history.at(-1).responseId;
    assert.deepEqual([await answerSeenBy(mia), await answerSeenBy(local)], [null, responseId]);
  });

  it('no longer lists a finished task after leaving its audience', async () => {
    const leaver = await join('Lev', [munich]);
    await done(leaver, await send([munich], { title: 'Munich only' }));
    await move(leaver, [porto]);
    assert.deepEqual(await titlesOf(leaver, 'state=done'), []);
  });

  it('reaches no message through another conversation', async () => {
    const talk = (from, other) => from.post('/conversations', { memberIds: [other.id] });
    const { id } = await jon.post(`/conversations/${(await talk(jon, ines)).id}/messages`, {
      text: 'Private',
    });
    await assert.rejects(mia.delete(`/conversations/${(await talk(mia, jon)).id}/messages/${id}`), {
      status: 404,
    });
  });
});

describe('a manager of one store', () => {
  it('neither reopens, reminds nor sees the other store of someone who works in both', async () => {
    const both = await join('Bo', [hamburg, porto]);
    const task = await send([germany, porto], { completion: 'onePerLocation' });
    assert.deepEqual(await local.post(`/tasks/${task.id}/remind`, { groupId: porto.id }), { count: 0 });
    await done(both, task, { locationId: porto.id });
    const path = `/tasks/${task.id}/assignments/${both.id}`;
    await assert.rejects(local.post(`${path}/reopen`), { code: 'TASK_NOT_DONE' });
    assert.deepEqual(
      (await local.get(path)).locations.map(({ name }) => name),
      ['Hamburg'],
    );
  });

  it("reads their people's responses only to forms and tasks that they read", async () => {
    const fields = [{ id: 'units', type: 'number', label: 'Units' }];
    const audience = { userIds: [mia.id] };
    const form = await lead.post('/forms', { title: 'Review', fields, status: 'published', audience });
    const direct = await mia.post(`/forms/${form.id}/responses`, { answers: {} });
    const inTask = await respond(mia, await send([], { formId: form.id, audience }), 1);
    for (const { id } of [direct, inTask])
      await assert.rejects(local.get(`/responses/${id}`), { status: 404 });
  });

  it("does not even have the responses to another's form counted", async () => {
    const { id } = await addForm(lead);
    const countFor = (person) =>
      inOrganization(server.runtime, org.id, async (ctx) => {
        const actor = await loadActor(ctx, person.id);
        return (await findFormDetails({ ...ctx, actor }, id)).responseCount;
      });
    assert.deepEqual([await countFor(lead), await countFor(local)], [0, null]);
  });

  it("gets no languages of another's article, and none of their drafts", async () => {
    await org.admin.patch('/organization', { readTracking: 'named' });
    const article = { title: 'Policy', audience: to(germany) };
    const { id } = await lead.post('/news', { ...article, status: 'published' });
    const languagesFor = async (person) => (await person.get(`/news/${id}/reach/breakdown`)).languages.length;
    assert.deepEqual([await languagesFor(lead), await languagesFor(local)], [1, 0]);
    await assert.rejects(lead.get(`/news/${id}/people?state=pending`), { code: 'ACK_NOT_ASKED' });
    await lead.post('/news', { ...article, status: 'draft' });
    assert.deepEqual(await idsOf(local, '/news?status=draft'), []);
  });
});

describe('an owner outside the audience', () => {
  it('is not asked to read, confirm or fill in', async () => {
    const owned = { title: 'Porto', status: 'published', audience: to(porto), coOwnerIds: [local.id] };
    const { id } = await lead.post('/news', { ...owned, requiresAck: true });
    assert.equal((await local.get('/news')).items.find((card) => card.id === id).awaitsAck, false);
    await assert.rejects(local.post(`/news/${id}/ack`), { code: 'ACK_NOT_ASKED' });
    await lead.post('/forms', { ...owned, fields: [{ type: 'yesNo', label: 'Clean?' }] });
    assert.equal((await local.get('/forms?view=owned')).items[0].inAudience, false);
  });

  it('cannot remind of a task that has not been sent', async () => {
    const { id } = await send([porto], { status: 'draft' });
    await assert.rejects(lead.post(`/tasks/${id}/remind`), { code: 'TASK_NOT_SENT' });
  });
});

it("a picture's address ends when it is replaced", async () => {
  const setPicture = async () => jon.upload('me.png', await picture(), 'image/png', '/me/avatar', 'PUT');
  const { avatarUrl } = await setPicture();
  await setPicture();
  await assert.rejects(mia.get(avatarUrl), { status: 404 });
});

describe('a partner', () => {
  it('finds no comment that it cannot see, not even to be told that it is not its own', async () => {
    const post = await lead.post('/posts', { text: 'Hello', audience: to(hamburg, contractor) });
    const { id } = await mia.post(`/posts/${post.id}/comments`, { text: 'Staff talk' });
    await assert.rejects(partner.delete(`/posts/${post.id}/comments/${id}`), { status: 404 });
  });

  it('gets no picture of someone who only writes for others', async () => {
    const { avatarUrl } = await ines.upload('me.png', await picture(), 'image/png', '/me/avatar', 'PUT');
    await ines.post('/posts', { text: 'Olá', audience: to(porto) });
    await assert.rejects(partner.get(avatarUrl), { status: 404 });
  });

  it('gets no headcount of its own group', async () => {
    const [group] = (await partner.get('/groups')).items;
    assert.deepEqual(keysAmong(group, 'name', 'memberCount'), ['name']);
  });

  it('is not told whether partners read a post, nor of each like', async () => {
    const { id } = await partner.post('/posts', { text: 'Done for today', audience: to(contractor) });
    assert.equal((await partner.get(`/posts/${id}`)).partnersRead, false);
    const contact = await join('Cora', [contractor]);
    const socket = await partner.connect();
    await contact.put(`/posts/${id}/like`);
    await socket.settled();
    assert.deepEqual(socket.events, []);
  });
});

it('a link is not found by a third organization', async () => {
  const { id } = await org.admin.post('/links', { groupId: contractor.id });
  const third = await server.addOrganization('Third');
  await assert.rejects(
    inOrganization(server.runtime, third.id, (ctx) => loadLink(ctx, id)),
    { code: 'NOT_FOUND' },
  );
});

it('an access review is of partners, and no way to look through the eyes of staff', async () => {
  await assert.rejects(org.admin.get(`/partners/${mia.id}/people`), { status: 404 });
});

it('an article for others shows in no badge, and its translation in no search', async () => {
  const shop = await server.addOrganization();
  const store = await shop.addGroup('Store');
  const language = 'de';
  const people = [
    await shop.addPerson('Reader', { language, groupIds: [store.id] }),
    await shop.addPerson('Colleague', { language }),
    await shop.addPerson('Partner', { language, role: 'partner' }),
  ];
  const article = {
    title: 'Closure',
    body: 'Soon',
    translations: { de: { title: 'Schließung', body: 'Bald' } },
  };
  for (const audience of [to(store), { allOrg: true }])
    await shop.admin.post('/news', { ...article, audience, status: 'published' });

  const badgeOf = async (person) => (await person.get('/me/memberships')).items[0].unreadCount;
  const hitsOf = async (person) => (await idsOf(person, '/news?q=bald')).length;
  assert.deepEqual(await Promise.all(people.map(badgeOf)), [2, 1, 0]);
  assert.deepEqual(await Promise.all(people.map(hitsOf)), [2, 1, 0]);
});
