import { enrolPerson } from '../enrol.js';

const DAY_MS = 24 * 3_600_000;
const inDays = (days) => new Date(Date.now() + days * DAY_MS).toISOString();

/** Links the contractor's crew to a client, whose manager becomes its contact and gives it work. */
async function engage({ people: { admin, manager } }, contractor, { task, article, endsAt }) {
  const group = await admin.post('/groups', { name: 'Cleaning contractor', kind: 'partner' });
  const { groupIds } = await admin.get(`/members/${manager.id}`);
  await admin.patch(`/members/${manager.id}`, { groupIds: [...groupIds, group.id] });
  const { code } = await admin.post('/links', { groupId: group.id, endsAt });
  await contractor.people.admin.post('/links/accept', { code, groupId: contractor.groups.crew.id });

  const { member, ayse } = contractor.people;
  await manager.post('/tasks', { ...task, audience: { userIds: [member.id, ayse.id] } });
  await manager.post('/news', { ...article, status: 'published', audience: { groupIds: [group.id] } });
}

/** The cleaning contractor works for both the retailer and the hospital, and neither knows of the other. */
export default async function linkContractor({ retail, hospital, contractor }, { runtime }) {
  await engage(retail, contractor, {
    task: { title: 'Deep-clean the bakery floor', dueAt: inDays(2) },
    article: {
      title: 'Night entrance moves to the loading dock',
      body: 'Ring twice, and sign in with the guard.',
    },
  });
  await engage(hospital, contractor, {
    task: { title: 'Disinfect the Ward 3 corridor', dueAt: inDays(1) },
    article: {
      title: 'Colour code for cloths',
      body: 'Red for washrooms, blue for wards, yellow for isolation rooms.',
    },
    endsAt: inDays(90),
  });
  // A safety adviser who manages in both, and so can send one task or article to each.
  await enrolPerson(runtime, { orgId: hospital.id, email: 'safety@retail.example', role: 'manager' });
}
