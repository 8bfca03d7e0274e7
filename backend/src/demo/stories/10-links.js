/** The cleaning contractor works for both the retailer and the hospital, and neither knows of the other. */
export default async function linkContractor({ retail, hospital, contractor }) {
  const jobs = [
    [retail, 'Deep-clean the bakery floor'],
    [hospital, 'Disinfect the Ward 3 corridor'],
  ];
  for (const [{ people }, title] of jobs) {
    const group = await people.admin.post('/groups', { name: 'Cleaning contractor', kind: 'partner' });
    const { code } = await people.admin.post('/links', { groupId: group.id });
    await contractor.people.admin.post('/links/accept', { code, groupId: contractor.groups.crew.id });
    await people.manager.post('/tasks', { title, audience: { groupIds: [group.id] } });
  }
}
