import { parse } from 'csv-parse/sync';

/** Two countries in different zones, with three stores, a head office and a contractor. */
export async function addChain(server) {
  const org = await server.addOrganization('Chain', { timeZone: 'Europe/Berlin' });
  const germany = await org.addGroup('Germany', { kind: 'region' });
  const portugal = await org.addGroup('Portugal', { kind: 'region', timeZone: 'Europe/Lisbon' });
  const hamburg = await org.addGroup('Hamburg', { parentId: germany.id });
  const munich = await org.addGroup('Munich', { parentId: germany.id });
  const porto = await org.addGroup('Porto', { parentId: portugal.id });
  const office = await org.addGroup('Office', { kind: 'team' });
  const contractor = await org.addGroup('Contractor', { kind: 'partner' });
  const join = (name, groups, options) =>
    org.addPerson(name, { groupIds: groups.map(({ id }) => id), ...options });
  const lead = await join('Lea Lead', [office], { role: 'manager' });

  return {
    ...{ org, germany, portugal, hamburg, munich, porto, office, contractor, lead, join },
    move: (person, groups) =>
      org.admin.patch(`/members/${person.id}`, { groupIds: groups.map(({ id }) => id) }),
    send: (groups, task) =>
      lead.post('/tasks', {
        title: 'Check the fridge',
        audience: { groupIds: groups.map(({ id }) => id) },
        ...task,
      }),
    async score(task) {
      const { done, assigned } = await lead.get(`/tasks/${task.id}/progress`);
      return `${done}/${assigned}`;
    },
  };
}

export const done = (person, task, body) => person.post(`/tasks/${task.id}/done`, body ?? {});
export const assignmentOf = async (person, task) => (await person.get(`/tasks/${task.id}`)).assignment;
export const titlesOf = async (person, query) =>
  (await person.get(`/tasks?${query}`)).items.map(({ title }) => title);
export const exportOf = async (person, task) =>
  parse(await person.get(`/tasks/${task.id}/export`), { bom: true, columns: true });

export const PAST = '2020-01-01T09:00:00.000Z';
export const FUTURE = '2090-01-01T09:00:00.000Z';

export const addForm = (manager) =>
  manager.post('/forms', {
    title: 'Count',
    fields: [{ id: 'units', type: 'number', label: 'Units', required: true }],
  });
export const respond = (person, task, units) =>
  person.post(`/forms/${task.formId}/responses`, { taskId: task.id, answers: { units } });
