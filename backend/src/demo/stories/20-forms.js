// Sample data. The translations are model-translated.

const TRANSLATED = ['de', 'pl', 'pt'];

/** `[original, de, pl, pt]` as a text under `key`, with its translations. */
const worded = (key, [original, ...others], options = []) => ({
  [key]: original,
  translations: Object.fromEntries(
    TRANSLATED.map((tag, index) => [
      tag,
      { [key]: others[index], options: options.map((texts) => texts[index + 1]) },
    ]),
  ),
});

const field = (id, type, labels, { options, ...rest } = {}) => ({
  id,
  type,
  required: true,
  ...worded('label', labels, options),
  options: options?.map(([original]) => original),
  ...rest,
});

const ifYes = (fieldId) => ({ showIf: { fieldId, equals: true } });

const RECALL = {
  ...worded('title', [
    'Recall confirmation',
    'Rückrufbestätigung',
    'Potwierdzenie wycofania',
    'Confirmação de recolha',
  ]),
  fields: [
    field('inStock', 'yesNo', [
      'Was the batch in stock?',
      'War die Charge vorrätig?',
      'Czy partia była na stanie?',
      'O lote estava em stock?',
    ]),
    field(
      'units',
      'number',
      ['Units removed', 'Entfernte Stückzahl', 'Liczba wycofanych sztuk', 'Unidades retiradas'],
      { min: 0, ...ifYes('inStock') },
    ),
    field('photo', 'photo', [
      'Photo of the shelf',
      'Foto des Regals',
      'Zdjęcie półki',
      'Fotografia da prateleira',
    ]),
  ],
};

const HYGIENE = {
  ...worded('title', ['Hygiene check', 'Hygienekontrolle', 'Kontrola higieny', 'Controlo de higiene']),
  fields: [
    field(
      'fridge',
      'number',
      [
        'Fridge temperature in °C',
        'Kühltemperatur in °C',
        'Temperatura lodówki w °C',
        'Temperatura do frigorífico em °C',
      ],
      { min: -10, max: 30 },
    ),
    field('clean', 'yesNo', [
      'Are all surfaces clean?',
      'Sind alle Flächen sauber?',
      'Czy wszystkie powierzchnie są czyste?',
      'Todas as superfícies estão limpas?',
    ]),
    field('signed', 'signature', ['Signature', 'Unterschrift', 'Podpis', 'Assinatura'], { required: false }),
  ],
};

const DAMAGE = {
  ...worded('title', [
    'Damaged delivery',
    'Beschädigte Lieferung',
    'Uszkodzona dostawa',
    'Entrega danificada',
  ]),
  fields: [
    field('day', 'date', ['Day of delivery', 'Tag der Lieferung', 'Dzień dostawy', 'Dia da entrega']),
    field(
      'damage',
      'multipleChoice',
      ['What was wrong?', 'Was war nicht in Ordnung?', 'Co było nie tak?', 'Qual foi o problema?'],
      {
        options: [
          ['Crushed', 'Eingedrückt', 'Zgniecione', 'Esmagado'],
          ['Too warm', 'Zu warm', 'Za ciepłe', 'Demasiado quente'],
          ['Past its date', 'Abgelaufen', 'Po terminie', 'Fora de validade'],
        ],
      },
    ),
    field('photo', 'photo', ['Photo', 'Foto', 'Zdjęcie', 'Fotografia'], { required: false }),
  ],
};

const RETURNED = field('returned', 'yesNo', [
  'Did the driver take it back?',
  'Hat der Fahrer die Ware zurückgenommen?',
  'Czy kierowca zabrał towar?',
  'O motorista levou a mercadoria?',
]);

const daysAgo = (days) => new Date(Date.now() - days * 24 * 3600_000).toJSON().slice(0, 10);

/** Makes two forms for tasks to carry, and one that is published, with responses to two versions. */
export default async function forms({ retail }) {
  const { manager, member, jonas, zofia, ines, franz } = retail.people;
  const create = (form) => manager.post('/forms', { language: 'en', ...form });
  retail.forms = { recall: await create(RECALL), hygiene: await create(HYGIENE) };

  const { id } = await create({ ...DAMAGE, status: 'published', audience: { allOrg: true } });
  const report = (person, days, answers) =>
    person.post(`/forms/${id}/responses`, { answers: { day: daysAgo(days), ...answers } });
  await report(jonas, 6, { damage: ['Crushed'] });
  await report(zofia, 4, { damage: ['Crushed', 'Too warm'] });
  await report(ines, 3, { damage: ['Too warm'] });
  await manager.patch(`/forms/${id}`, { fields: [...DAMAGE.fields, RETURNED] });
  await report(franz, 1, { damage: ['Past its date'], returned: true });
  await report(member, 0, { damage: ['Crushed'], returned: false });
}
