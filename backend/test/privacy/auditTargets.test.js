import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { linkGroups } from '#testing/links.js';
import { useServer } from '#testing/server.js';

const server = await useServer();

/** The two names on the newest entry of each action. */
async function namesIn(admin, ...areas) {
  const { items } = await admin.get('/audit?limit=100');
  return Object.fromEntries(
    items
      .filter(({ action }) => areas.includes(action.split('.')[0]))
      .map(({ action, targetName, relatedName }) => [action, [targetName, relatedName]])
      .reverse(),
  );
}

describe("a link's entries", () => {
  it("name each side's own group and the other organization, also once it has ended", async () => {
    const [host, guest] = [
      await server.addOrganization('Nordmarkt'),
      await server.addOrganization('Sparkle'),
    ];
    const [cleaning, crew] = [
      await host.addGroup('Cleaning', { kind: 'partner' }),
      await guest.addGroup('Crew'),
    ];
    const { id } = await linkGroups(host, cleaning, guest, crew);
    await guest.admin.post(`/links/${id}/end`);

    assert.deepEqual(await namesIn(host.admin, 'link'), {
      'link.offered': ['Cleaning', 'Sparkle'],
      'link.accepted': ['Cleaning', 'Sparkle'],
      'link.ended': ['Cleaning', 'Sparkle'],
    });
    assert.deepEqual(await namesIn(guest.admin, 'link'), {
      'link.accepted': ['Crew', 'Nordmarkt'],
      'link.ended': ['Crew', 'Nordmarkt'],
    });
    assert.match(String(await host.admin.get('/audit/export')), /link\.ended,Cleaning,.*,Sparkle\s/);
  });

  it('name no organization that only looked at the offer', async () => {
    const [host, guest] = [await server.addOrganization(), await server.addOrganization()];
    const group = await host.addGroup('Cleaning', { kind: 'partner' });
    const { code } = await host.admin.post('/links', { groupId: group.id });
    await guest.admin.post('/links/preview', { code });
    assert.deepEqual(await namesIn(host.admin, 'link'), { 'link.offered': ['Cleaning', null] });
  });
});

describe("an item's entries", () => {
  const ITEMS = ['task', 'article', 'form', 'post'];

  async function workOnItems() {
    const org = await server.addOrganization();
    const { admin } = org;
    const store = await org.addGroup('Store');
    const mia = await org.addPerson('Mia', { groupIds: [store.id] });
    const audience = { groupIds: [store.id] };
    const published = { status: 'published', audience };

    const task = await admin.post('/tasks', { title: 'Secret task', audience });
    await mia.post(`/tasks/${task.id}/done`, {});
    await admin.post(`/tasks/${task.id}/assignments/${mia.id}/reopen`, { reason: 'Secret reason' });
    await admin.post(`/tasks/${task.id}/close`);
    const article = await admin.post('/news', { title: 'Secret article', body: 'Text', ...published });
    await admin.get(`/news/${article.id}/reach/export`);
    const fields = [{ type: 'yesNo', label: 'Locked?' }];
    const form = await admin.post('/forms', { title: 'Secret form', fields, ...published });
    await admin.get(`/forms/${form.id}/export`);
    const post = await mia.post('/posts', { text: 'Secret post', audience });
    await admin.delete(`/posts/${post.id}`);
    return { org, store, mia };
  }

  it('give its title to an admin for as long as they can read it', async () => {
    const { org, store } = await workOnItems();
    const other = await org.addPerson('Otto', { role: 'admin', groupIds: [store.id] });
    assert.deepEqual(await namesIn(other, ...ITEMS), {
      'task.reopened': ['Secret task', 'Mia'],
      'task.closed': ['Secret task', null],
      'article.exported': ['Secret article', null],
      'form.exported': ['Secret form', null],
      'post.moderated': [null, 'Mia'],
    });

    await org.admin.patch(`/members/${other.id}`, { groupIds: [] });
    assert.deepEqual(await namesIn(other, ...ITEMS), {
      'task.reopened': [null, 'Mia'],
      'task.closed': [null, null],
      'article.exported': [null, null],
      'form.exported': [null, null],
      'post.moderated': [null, 'Mia'],
    });
    assert.doesNotMatch(String(await other.get('/audit/export')), /Secret/);
  });

  it('stop naming a person who is erased', async () => {
    const { org, mia } = await workOnItems();
    await mia.post('/me/deletion', { password: mia.password });
    const names = await namesIn(org.admin, ...ITEMS);
    assert.deepEqual(names['task.reopened'], ['Secret task', null]);
    assert.deepEqual(names['post.moderated'], [null, null]);
  });
});
