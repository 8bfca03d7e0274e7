import { seedDemo } from '../../backend/src/demo/index.js';

/** Fills a test server with the demo, and gives the retailer's people and the ids of what they made. */
export async function startDemo(server) {
  const [{ password }] = await seedDemo(server);

  async function signIn(key) {
    const session = await server.stranger.post('/auth/sign-in', { email: `${key}@retail.example`, password });
    const { items } = await server.actAs(session).get('/me/memberships');
    const { orgId } = items.find(({ orgName }) => orgName.startsWith('Northwind'));
    return { ...server.actAs(session, orgId), password };
  }

  const keys = ['admin', 'manager', 'member', 'lena', 'partner', 'safety'];
  const people = Object.fromEntries(await Promise.all(keys.map(async (key) => [key, await signIn(key)])));
  const { admin, manager, member, lena, partner } = people;

  async function find(person, path, words = '') {
    const item = (await person.get(path)).items.find((found) => JSON.stringify(found).includes(words));
    if (!item) throw new Error(`The demo has nothing with "${words}" in ${path}`);
    return item.id;
  }

  const form = await find(manager, '/forms?view=owned', 'Damaged delivery');
  const ids = {
    form,
    response: await find(manager, `/forms/${form}/responses`),
    recall: await find(manager, '/tasks?owned=sent', 'hummus'),
    spring: await find(manager, '/news', 'spring range'),
    policy: await find(manager, '/news', 'llergen'),
    post: await find(member, '/posts', 'fruit'),
    ownPost: await find(admin, '/posts', 'Welcome'),
    chat: await find(member, '/conversations', 'Store 12 team'),
    document: await find(member, '/documents?folder=', 'handbook'),
    group: await find(admin, '/groups?limit=100', 'Store 12'),
    link: await find(admin, '/links'),
    member: member.id,
    lena: lena.id,
    partner: partner.id,
  };

  await admin.post('/invites', { email: 'noor@retail.example', role: 'member', groupIds: [ids.group] });
  const invite = (await server.nextMail('noor@retail.example')).token;

  // Signed in, with no organization chosen yet.
  await (
    await server.addOrganization('Harbour Hotel (sample)')
  ).addPerson('Lena Vogt', { email: lena.email });
  return { people: { ...people, undecided: { ...lena, orgId: null } }, ids: { ...ids, invite } };
}
