// Sample data. The translations are model-translated.

const LANGUAGES = ['de', 'pl', 'pt'];
const DAY_MS = 24 * 3600_000;

/** A task's wording from texts of `[original, de, pl, pt]`. */
function worded({ title, description, steps }) {
  const inLanguage = (index) => ({
    title: title[index],
    description: description[index],
    checklist: steps.map((texts, step) => ({ id: `step-${step}`, text: texts[index], required: true })),
  });
  const translations = Object.fromEntries(LANGUAGES.map((tag, index) => [tag, inLanguage(index + 1)]));
  return { language: 'en', ...inLanguage(0), translations };
}

const RECALL = worded({
  title: [
    'Recall: organic hummus 200 g',
    'Rückruf: Bio-Hummus 200 g',
    'Wycofanie: hummus bio 200 g',
    'Recolha: húmus biológico 200 g',
  ],
  description: [
    'Batch L2417 may contain undeclared peanuts. Take it off sale now.',
    'Charge L2417 kann nicht deklarierte Erdnüsse enthalten. Bitte sofort aus dem Verkauf nehmen.',
    'Partia L2417 może zawierać niezadeklarowane orzeszki ziemne. Należy natychmiast wycofać ją ze sprzedaży.',
    'O lote L2417 pode conter amendoim não declarado. Retire-o já de venda.',
  ],
  steps: [
    [
      'Clear the shelf and the stockroom',
      'Regal und Lager räumen',
      'Opróżnić półkę i magazyn',
      'Esvaziar a prateleira e o armazém',
    ],
    [
      'Put up the customer notice',
      'Kundenaushang anbringen',
      'Wywiesić informację dla klientów',
      'Afixar o aviso aos clientes',
    ],
  ],
});

const HYGIENE = worded({
  title: [
    'Weekly hygiene check',
    'Wöchentliche Hygienekontrolle',
    'Cotygodniowa kontrola higieny',
    'Controlo semanal de higiene',
  ],
  description: ['Before opening.', 'Vor der Öffnung.', 'Przed otwarciem.', 'Antes da abertura.'],
  steps: [['Refill the soap', 'Seife nachfüllen', 'Uzupełnić mydło', 'Repor o sabonete']],
});

const EMPTY_SHELF = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
  <rect width="800" height="600" fill="gainsboro"/>
  ${[170, 350, 530].map((y) => `<rect x="30" y="${y}" width="740" height="22" fill="slategray"/>`).join('')}
  <rect x="300" y="230" width="200" height="120" fill="white" stroke="crimson" stroke-width="10"/></svg>`;

const inDays = (days) => new Date(Date.now() + days * DAY_MS);

async function answerRecall(person, task, units) {
  const { default: sharp } = await import('sharp');
  const photo = await person.upload('shelf.png', await sharp(Buffer.from(EMPTY_SHELF)).png().toBuffer());
  await person.post(`/forms/${task.formId}/responses`, {
    taskId: task.id,
    answers: { inStock: true, units, photo },
  });
  await person.post(`/tasks/${task.id}/done`, { checkedIds: task.checklist.map(({ id }) => id) });
}

/** A recall under way, a weekly check, and a few everyday tasks. */
export default async function tasks({ retail, hospital }) {
  const { manager, admin, lena, tim, franz, zofia, jonas } = retail.people;
  const { germany, poland, portugal, hamburg, refrigeration } = retail.groups;
  const stores = { groupIds: [germany.id, poland.id, portugal.id] };
  await manager.post('/audiences/saved', { name: 'All stores', audience: stores });
  const toStores = { audience: stores, completion: 'onePerLocation', coOwnerIds: [admin.id] };

  await manager.post('/tasks', {
    ...HYGIENE,
    ...toStores,
    formId: retail.forms.hygiene.id,
    repeat: { frequency: 'weekly', weekdays: [1], time: '06:00', dueTime: '10:00' },
  });

  const dueLocal = `${inDays(1).toJSON().slice(0, 10)}T12:00`;
  const recall = await manager.post('/tasks', {
    ...RECALL,
    ...toStores,
    formId: retail.forms.recall.id,
    dueLocal,
  });
  await answerRecall(lena, recall, 14);
  await answerRecall(tim, recall, 2);
  await answerRecall(franz, recall, 9);
  await answerRecall(zofia, recall, 21);
  await manager.post(`/tasks/${recall.id}/assignments/${franz.id}/reopen`, {
    reason: 'The photo is blurred.',
  });

  const send = (sender, title, group, days) =>
    sender.post('/tasks', { title, audience: { groupIds: [group.id] }, dueAt: inDays(days) });
  const exits = await send(manager, 'Walk the fire exits', hamburg, -1);
  await jonas.post(`/tasks/${exits.id}/done`, {});
  await send(manager, 'Service the freezer in Store 12', refrigeration, 3);
  await send(hospital.people.manager, 'Check the resuscitation trolley', hospital.groups.ward, 1);
}
