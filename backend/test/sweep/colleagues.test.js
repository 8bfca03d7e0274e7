import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { useServer } from '#testing/server.js';
import { bodiesNaming } from './calls.js';
import { plantConversation, plantItems, SECRET, SHARED } from './planting.js';
import { allOperations, sweep } from './sweeping.js';

// The leak sweep for an organization's own staff, who know all its people and groups but not all its items.

const server = await useServer();
const org = await server.addOrganization();
const [store, otherStore] = [await org.addGroup('Store'), await org.addGroup('Other store')];
const author = org.admin;
const insider = await org.addPerson('Xinsiderx', { groupIds: [store.id] });
const colleague = (role) => org.addPerson(role, { role, groupIds: [otherStore.id] });
const [member, manager, admin] = await Promise.all(['member', 'manager', 'admin'].map(colleague));
await author.patch('/organization', { readTracking: 'named' });

const ITEM_ROUTES = /^\/(tasks|news|forms|responses|posts|documents|files|conversations)\b/;
const operations = (await allOperations(server)).filter(({ path }) => ITEM_ROUTES.test(path));
const isAimed = (route) => route.includes('{');
const chat = await plantConversation(author, [insider], SECRET);

/** Plants one item of each kind, and returns a sweep that is aimed at them and at the insider's answers. */
async function plant(marker, groups) {
  const cast = { author, insiders: [insider], comment: marker };
  const planted = await plantItems(cast, marker, { groupIds: groups.map(({ id }) => id) });
  const ids = {
    ...Object.fromEntries(Object.entries(planted.ids).map(([kind, id]) => [kind, [id]])),
    ...planted.left,
    files: [planted.ids.files, ...planted.left.files, chat.fileId],
    conversations: [chat.id],
    messages: [chat.messageId],
    people: [insider.id],
    groups: [store.id],
  };
  const bodies = bodiesNaming(ids, planted.optionId);
  const sweepAs = async (person, words, isChosen = () => true) => {
    const chosen = operations.filter(({ route }) => isChosen(route));
    return (await sweep(person, chosen, ids, bodies, words)).filter(isAimed);
  };
  return { ids, sweepAs };
}

describe('outside the audience, no item exists for', async () => {
  const { ids, sweepAs } = await plant(SECRET, [store]);
  const words = [SECRET, ...['tasks', 'news', 'forms', 'responses', 'files'].flatMap((kind) => ids[kind])];
  const MODERATION = 'DELETE /posts/{id}';

  it('a member', async () => assert.deepEqual(await sweepAs(member, words), []));

  it('a manager', async () => {
    assert.deepEqual(await sweepAs(manager, words, (route) => route !== MODERATION), []);
  });

  it('an admin, who can only delete its posts', async () => {
    // Admins own all documents.
    await admin.delete(`/documents/${ids.documents[0]}`);
    assert.deepEqual(await sweepAs(admin, words), [MODERATION]);
  });
});

const READER_ROUTES = [
  ...['GET /files/{id}', 'GET /files/{id}/thumbnail', 'GET /documents/{id}'],
  ...['GET /tasks/{id}', 'PUT /tasks/{id}/ticks', 'POST /tasks/{id}/done'],
  ...['GET /forms/{id}', 'POST /forms/{id}/responses'],
  ...['GET /news/{id}', 'POST /news/{id}/read', 'POST /news/{id}/ack'],
  ...['GET /posts/{id}', 'PUT /posts/{id}/vote', 'PUT /posts/{id}/like', 'DELETE /posts/{id}/like'],
  ...['GET /posts/{id}/comments', 'POST /posts/{id}/comments'],
];

const FOLLOW_UP_ROUTES = [
  ...['progress', 'progress/groups', 'assignments', 'export'].map((part) => `GET /tasks/{id}/${part}`),
  ...['responses', 'summary', 'export'].map((part) => `GET /forms/{id}/${part}`),
  ...['reach', 'reach/breakdown', 'reach/export'].map((part) => `GET /news/{id}/${part}`),
  ...['people', 'acknowledgements', 'acknowledgements/export'].map((part) => `GET /news/{id}/${part}`),
  ...['POST /tasks/{id}/remind', 'POST /news/{id}/remind'],
];

describe("inside the audience, nobody runs the items or learns another store's answers, not", () => {
  async function routesAnswering(person) {
    const { ids, sweepAs } = await plant(SHARED, [store, otherStore]);
    const words = [SECRET, ...ids.responses];
    // A post shows who wrote each comment. Nothing else may name the insider, by id or in an export.
    const isSocial = (route) => / \/(posts|conversations)/.test(route);
    const naming = [insider.id, insider.name.toLowerCase()];
    const onWork = await sweepAs(
      person,
      [...words, ...naming],
      (route) => !isSocial(route) && isAimed(route),
    );
    // Deleting the post would leave nothing for the routes that follow.
    const isModeration = (route) => route === 'DELETE /posts/{id}';
    const onPosts = await sweepAs(person, words, (route) => isSocial(route) && !isModeration(route));
    return [...onWork, ...onPosts, ...(await sweepAs(person, words, isModeration))].sort();
  }

  it('a member', async () => assert.deepEqual(await routesAnswering(member), READER_ROUTES.toSorted()));

  it('a manager, who follows up their own groups', async () => {
    const expected = [...READER_ROUTES, ...FOLLOW_UP_ROUTES, 'DELETE /posts/{id}'];
    assert.deepEqual(await routesAnswering(manager), expected.sort());
  });
});
