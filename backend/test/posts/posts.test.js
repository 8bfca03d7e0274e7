import assert from 'node:assert/strict';
import { afterEach, describe, it } from 'node:test';
import fc from 'fast-check';
import { erasePerson, exportPerson } from '#services/posts/hooks.js';
import { inOrganization } from '#services/shared/context.js';
import { useServer } from '#testing/server.js';

const server = await useServer();
const org = await server.addOrganization();
const [store, depot] = [await org.addGroup('Store 12'), await org.addGroup('Depot')];
const cleaners = await org.addGroup('Cleaners', { kind: 'partner' });
const rivals = await org.addGroup('Rivals', { kind: 'partner' });
const join = (name, role, ...groups) => org.addPerson(name, { role, groupIds: groups.map(({ id }) => id) });
const manager = await join('Max Manager', 'manager', store);
const mia = await join('Mia Member', 'member', store);
const contact = await join('Cora Contact', 'member', store, cleaners);
const dan = await join('Dan Depot', 'member', depot);
const pat = await join('Pat Partner', 'partner', cleaners);
const rita = await join('Rita Rival', 'partner', rivals);
const foreigner = (await server.addOrganization('Elsewhere')).admin;
afterEach(() => server.setClock());

const EVERYONE = { allOrg: true };
const WITH_PARTNERS = { allOrg: true, groupIds: [cleaners.id, rivals.id] };
const TOMORROW = new Date(Date.now() + 86_400_000);
const share = (author, audience = EVERYONE, more) =>
  author.post('/posts', { text: 'Hello', audience, ...more });
const ask = (poll, author = manager) =>
  share(author, WITH_PARTNERS, {
    poll: { options: [{ text: 'A' }, { text: 'B' }, { text: 'C' }], closesAt: TOMORROW, ...poll },
  });
const inFeed = async (person, { id }) => (await person.get('/posts')).items.find((post) => post.id === id);
const choose = (person, post, ...places) =>
  person.put(`/posts/${post.id}/vote`, { optionIds: places.map((place) => post.poll.options[place].id) });
const tally = ({ poll }) => poll.options.map(({ votes }) => votes);
const refusedAt = (field) => (error) => error.status === 400 && field in error.fields;
const inDatabase = (work) => inOrganization(server.runtime, org.id, work);

describe('posts', () => {
  it('reach their audience and no one else, with their files', async () => {
    const file = await mia.upload('rota.txt', 'Monday');
    const post = await share(mia, { groupIds: [store.id] }, { text: '', media: [file] });
    assert.deepEqual(await inFeed(mia, post), post);
    assert.equal((await inFeed(contact, post)).audience, undefined);
    assert.equal(String(await contact.get(post.media[0].url)), 'Monday');
    for (const outsider of [dan, pat, org.admin, foreigner]) {
      assert.equal(await inFeed(outsider, post), undefined);
      for (const path of [`/posts/${post.id}`, `/posts/${post.id}/comments`, file.url]) {
        await assert.rejects(outsider.get(path), { status: 404 });
      }
      await assert.rejects(outsider.put(`/posts/${post.id}/like`), { status: 404 });
      await assert.rejects(outsider.post(`/posts/${post.id}/comments`, { text: 'Hi' }), { status: 404 });
    }
  });

  it('come newest first, in pages that take one statement each', async () => {
    const loner = await join('Lone Partner', 'partner');
    const made = [];
    for (let n = 0; n < 5; n++) made.unshift((await share(manager, { userIds: [loner.id] })).id);
    const first = await loner.get('/posts?limit=3');
    const second = await loner.get(`/posts?limit=3&cursor=${first.nextCursor}`);
    assert.deepEqual(
      [...first.items, ...second.items].map(({ id }) => id),
      made,
    );
    assert.equal(second.nextCursor, null);
    for (const reader of [manager, loner]) {
      const [, ...afterSignIn] = await server.statementsDuring(() => reader.get('/posts?limit=100'));
      assert.equal(afterSignIn.length, 1);
    }
  });

  it('refuse bad input by its field, and are made once per clientId', async () => {
    await assert.rejects(share(mia, EVERYONE, { text: '  ' }), refusedAt('text'));
    await assert.rejects(share(mia, EVERYONE, { text: 'x'.repeat(10_001) }), refusedAt('text'));
    await assert.rejects(share(mia, {}), refusedAt('audience'));
    await assert.rejects(
      share(mia, EVERYONE, { media: [await dan.upload('a.txt', 'a')] }),
      refusedAt('media'),
    );
    await assert.rejects(share(mia, { groupIds: [depot.id] }), { status: 403 });
    await assert.rejects(share(pat), { status: 403 });
    const twins = await Promise.all([1, 2].map(() => share(mia, EVERYONE, { clientId: 'once' })));
    assert.equal(twins[0].id, twins[1].id);
  });

  it('and comments are changed by their authors alone', async () => {
    const path = `/posts/${(await share(mia)).id}`;
    await assert.rejects(manager.patch(path, { text: 'Mine' }), { status: 403 });
    await assert.rejects(dan.delete(path), { status: 403 });
    await assert.rejects(mia.patch(path, { text: '' }), refusedAt('text'));
    const edited = await mia.patch(path, { text: 'Changed' });
    assert.deepEqual([edited.text, Boolean(edited.editedAt)], ['Changed', true]);

    const say = () => dan.post(`${path}/comments`, { text: 'Nice', clientId: 'once' });
    const commentPath = `${path}/comments/${(await say()).id}`;
    await say();
    await assert.rejects(mia.patch(commentPath, { text: 'Mine' }), { status: 403 });
    await assert.rejects(mia.delete(commentPath), { status: 403 });
    await dan.patch(commentPath, { text: 'Very nice' });
    assert.deepEqual(
      (await mia.get(`${path}/comments`)).items.map(({ text }) => text),
      ['Very nice'],
    );
    await dan.delete(commentPath);
    assert.equal((await mia.get(path)).commentCount, 0);
    await mia.delete(path);
    await assert.rejects(mia.get(path), { status: 404 });
  });

  it("outside a manager's audiences are listed by author and time, and their deletion is audited", async () => {
    const hidden = await share(dan, { groupIds: [depot.id] }, { text: 'Depot only' });
    const readable = await share(mia, { groupIds: [store.id] });
    const { items } = await manager.get('/posts/moderation');
    assert.deepEqual(items[0], { id: hidden.id, author: hidden.author, createdAt: hidden.createdAt });
    assert.ok(!items.some(({ id }) => id === readable.id));
    await assert.rejects(mia.get('/posts/moderation'), { status: 403 });
    await assert.rejects(manager.get(`/posts/${hidden.id}`), { status: 404 });
    for (const person of [mia, foreigner])
      await assert.rejects(person.delete(`/posts/${hidden.id}`), { status: 404 });

    await manager.delete(`/posts/${hidden.id}`);
    assert.equal(await inFeed(dan, hidden), undefined);
    const entries = await inDatabase(({ db }) =>
      db
        .selectFrom('auditEntries')
        .select(['actorId', 'details'])
        .where('targetId', '=', hidden.id)
        .execute(),
    );
    assert.deepEqual(entries, [
      { actorId: manager.id, details: { authorId: dan.id, outsideAudience: true } },
    ]);
  });

  it("outlast their author as a former member's, whose likes and ballots are erased", async () => {
    const leaver = await join('Lee Leaver', 'member', store);
    const [post, poll] = [await share(leaver), await ask()];
    await leaver.put(`/posts/${poll.id}/like`);
    await leaver.post(`/posts/${poll.id}/comments`, { text: 'Bye' });
    await choose(leaver, poll, 1);
    const held = await inDatabase((ctx) => exportPerson(ctx, leaver.id));
    assert.deepEqual(
      [held.posts[0].id, held.comments[0].text, held.likes, held.votes[0].choices],
      [post.id, 'Bye', [{ postId: poll.id }], ['B']],
    );

    await org.admin.patch(`/members/${leaver.id}`, { status: 'deactivated' });
    await inDatabase((ctx) => erasePerson(ctx, leaver.id));
    const { author } = await inFeed(mia, post);
    assert.deepEqual([author.former, author.displayName], [true, null]);
    const left = await inFeed(mia, poll);
    assert.deepEqual([left.likeCount, left.commentCount, tally(left)], [0, 1, [0, 1, 0]]);
    const { likes, votes } = await inDatabase((ctx) => exportPerson(ctx, leaver.id));
    assert.deepEqual([likes, votes], [[], []]);
  });
});

describe('a partner', () => {
  const people = [manager, mia, contact, pat, rita];
  const known = new Map([
    [pat, [manager, contact, pat]],
    [rita, [manager, rita]],
    [mia, people],
  ]);

  async function play(post, moves) {
    const path = `/posts/${post.id}`;
    const likers = new Set();
    const commenters = [];
    for (const [person, move] of moves) {
      if (move === 'like') await person.put(`${path}/like`).then(() => likers.add(person));
      if (move === 'unlike') await person.delete(`${path}/like`).then(() => likers.delete(person));
      if (move === 'comment')
        await person.post(`${path}/comments`, { text: 'Hi' }).then(() => commenters.unshift(person));
    }
    for (const [reader, circle] of known) {
      const seen = (list) => [...list].filter((person) => circle.includes(person)).map(({ id }) => id);
      const { likeCount, commentCount, liked } = await inFeed(reader, post);
      assert.deepEqual(
        [likeCount, commentCount, liked],
        [seen(likers).length, seen(commenters).length, likers.has(reader)],
      );
      const { items } = await reader.get(`${path}/comments?limit=100`);
      assert.deepEqual(
        items.map(({ authorId }) => authorId),
        seen(commenters),
      );
    }
  }

  it("sees and counts only its own reactions, the author's, and those of people in its groups", () => {
    const move = fc.tuple(
      fc.nat(people.length - 1).map((n) => people[n]),
      fc.constantFrom('like', 'unlike', 'comment'),
    );
    const property = fc.asyncProperty(fc.array(move, { minLength: 6, maxLength: 14 }), async (moves) =>
      play(await share(manager, WITH_PARTNERS), moves),
    );
    return fc.assert(property, { seed: 50, numRuns: 8 });
  });

  it('gets the same counts on a busy post', async () => {
    const round = people.flatMap((person) => [[person, 'like'], ...Array(11).fill([person, 'comment'])]);
    await play(await share(manager, WITH_PARTNERS), round);
  });

  it('hears of no comment that it cannot see, and never gets an audience', async () => {
    const post = await share(manager, WITH_PARTNERS);
    const [patSocket, ritaSocket] = [await pat.connect(), await rita.connect()];
    await mia.post(`/posts/${post.id}/comments`, { text: 'Staff talk' });
    await mia.put(`/posts/${post.id}/like`);
    await contact.post(`/posts/${post.id}/comments`, { text: 'For the cleaners too' });
    await Promise.all([patSocket.settled(), ritaSocket.settled()]);
    assert.deepEqual(patSocket.events, [
      { event: 'changed', payload: { orgId: org.id, kind: 'comment', id: post.id } },
    ]);
    assert.deepEqual(ritaSocket.events, []);
    assert.equal((await share(pat, { groupIds: [cleaners.id] })).audience, undefined);
  });

  it('is announced to exactly those whose comments it would read', async () => {
    const warned = (post) =>
      Promise.all(
        [manager, mia, contact].map(async (person) => (await person.get(`/posts/${post.id}`)).partnersRead),
      );
    assert.deepEqual(await warned(await share(manager)), [false, false, false]);
    assert.deepEqual(await warned(await share(manager, WITH_PARTNERS)), [true, false, true]);
    assert.deepEqual(await warned(await share(manager, { allOrg: true, userIds: [pat.id] })), [
      true,
      false,
      true,
    ]);
    assert.deepEqual(await warned(await share(manager, { allOrg: true, groupIds: [rivals.id] })), [
      true,
      false,
      false,
    ]);
  });
});

describe('polls', () => {
  it('are made by managers, with 2 to 10 different options, and notify their audience', async () => {
    const options = (count) => Array.from({ length: count }, (_, n) => ({ text: `Option ${n}` }));
    await assert.rejects(ask({}, mia), { status: 403 });
    for (const bad of [options(1), options(11), [{ text: 'A' }, { text: ' A' }], 'AB']) {
      await assert.rejects(ask({ options: bad }), refusedAt('poll.options'));
    }
    await assert.rejects(ask({ closesAt: 'soon' }), refusedAt('poll.closesAt'));
    const socket = await mia.connect();
    const { id } = await ask({ options: options(10) });
    assert.deepEqual(await socket.next('inbox:new'), { orgId: org.id, kind: 'poll', id });
  });

  it('take one changeable ballot each, also when they arrive together, and name no voter', async () => {
    const post = await ask();
    await Promise.all([
      choose(mia, post, 0),
      choose(mia, post, 0),
      choose(dan, post, 0),
      choose(pat, post, 2),
    ]);
    const changed = await choose(mia, post, 1);
    assert.deepEqual([tally(changed), changed.poll.voterCount], [[1, 1, 1], 3]);
    assert.deepEqual(changed.poll.myOptionIds, [post.poll.options[1].id]);
    assert.doesNotMatch(
      JSON.stringify(await manager.get(`/posts/${post.id}`)),
      new RegExp(`${mia.id}|${pat.id}`),
    );

    await assert.rejects(choose(mia, post, 0, 1), refusedAt('optionIds'));
    await assert.rejects(choose(mia, post), refusedAt('optionIds'));
    await assert.rejects(mia.put(`/posts/${post.id}/vote`, { optionIds: [post.id] }), refusedAt('optionIds'));
    await assert.rejects(manager.patch(`/posts/${post.id}`, { text: 'Other' }), { code: 'POLL_HAS_VOTES' });
    await assert.rejects(choose(mia, { ...post, id: (await share(mia)).id }, 0), { code: 'NOT_A_POLL' });
    assert.deepEqual(tally(await choose(mia, await ask({ multi: true }), 0, 2, 2)), [1, 0, 1]);
  });

  it("close by the server's clock", async () => {
    const post = await ask();
    await choose(mia, post, 0);
    server.setClock(TOMORROW);
    for (const person of [mia, dan])
      await assert.rejects(choose(person, post, 1), { status: 409, code: 'POLL_CLOSED' });
    const final = await inFeed(dan, post);
    assert.deepEqual([final.poll.closed, tally(final)], [true, [1, 0, 0]]);
  });
});
