import { screen, waitFor } from '@testing-library/react-native';

import { saveCache } from '@/api/cache/persistence';
import { refreshNow } from '@/api/cache/refresh';
import { storageOf } from '@/platform/storage';

import { renderApp, world } from './support/app';

let org, mia, withdrawn;

async function stored() {
  await saveCache();
  return JSON.stringify(await storageOf(mia.id).read('cache'));
}

beforeEach(async () => {
  org = await world.addOrganization();
  mia = await org.addPerson('Mia Member');
  // The last words lie beyond a card's excerpt, so only the article's own copy has them.
  const publish = (title) =>
    org.admin.post('/news', {
      title,
      body: `${'Read on. '.repeat(30)}End of ${title}`,
      status: 'published',
      audience: { allOrg: true },
    });
  withdrawn = await publish('Salaries');
  await publish('Opening hours');
  await renderApp(mia, 'News');
  for (const title of ['Salaries', 'Opening hours'])
    await waitFor(async () => expect(await stored()).toContain(`End of ${title}`));
});

test('an article that is withdrawn leaves the device without being opened', async () => {
  await org.admin.patch(`/news/${withdrawn.id}`, { audience: { userIds: [org.admin.id] } });
  await waitFor(async () => expect(await stored()).not.toContain('Salaries'));
  expect(await stored()).toContain('End of Opening hours');
});

test('a refused list takes the copies of its items with it, whatever becomes of later requests', async () => {
  await org.disturb({ mode: 'fail', path: '/news/' });
  await org.disturb({ mode: 'refuse', path: '/news' });
  refreshNow([{ orgId: org.id, kind: 'article' }]);
  await screen.findByText('Your role does not allow this.');
  await waitFor(async () => expect(await stored()).not.toMatch(/Salaries|Opening hours/));
});
