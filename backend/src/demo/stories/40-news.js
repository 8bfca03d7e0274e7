import { ALLERGEN_POLICY, SPRING_RANGE, TRADING_HOURS } from '../sampleArticles.js';

const EVERYONE = { allOrg: true };

/** A sunrise over hills. */
async function springCover() {
  const { default: sharp } = await import('sharp');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="600">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#12506B"/><stop offset="1" stop-color="#F7C58A"/></linearGradient>
    <rect width="1200" height="600" fill="url(#sky)"/><circle cx="820" cy="330" r="110" fill="#FFE7A3"/>
    <path d="M0 380Q250 250 560 380T1200 350V600H0Z" fill="#3F9D72"/>
    <path d="M0 500Q380 360 720 460T1200 430V600H0Z" fill="#23745A"/>
    <path d="M0 540Q300 600 640 530T1200 560V600H0Z" fill="#134A40"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}

async function publish(author, article, { read = [], acknowledged = [] } = {}) {
  const { id } = await author.post('/news', {
    language: 'en',
    status: 'published',
    audience: EVERYONE,
    ...article,
  });
  for (const person of read) await person.post(`/news/${id}/read`);
  for (const person of acknowledged) await person.post(`/news/${id}/ack`);
}

export default async function news({ retail, hospital }) {
  const { admin, manager, storeManager, layla, emre, jonas, lena, tim, franz, camille, zofia, ines } =
    retail.people;
  const coOwnerIds = [admin.id];

  await publish(
    manager,
    { ...TRADING_HOURS, audience: { groupIds: [retail.groups.hamburg.id] } },
    { read: [storeManager, jonas] },
  );
  await publish(manager, {
    title: 'Service visits: sign in at the goods entrance',
    body: 'From Monday, technicians sign the visitor list at the **goods entrance** before they start work.',
    audience: { groupIds: [retail.groups.refrigeration.id] },
  });
  await publish(
    manager,
    {
      ...SPRING_RANGE,
      coOwnerIds,
      pinned: true,
      cover: await manager.upload('spring.jpg', await springCover()),
    },
    { read: [storeManager, layla, emre, jonas, lena, tim, franz, camille, zofia, ines] },
  );
  await publish(
    manager,
    { ...ALLERGEN_POLICY, coOwnerIds, requiresAck: true },
    { read: [emre, tim], acknowledged: [storeManager, jonas, lena, franz, zofia] },
  );
  await manager.post('/news', { title: 'Summer party: save the date', body: 'Details follow.' });

  await publish(hospital.people.manager, {
    title: 'New visiting hours on Ward 3',
    body: 'Visitors are welcome from **14:00 to 19:30**, two at a bedside.',
  });
}
