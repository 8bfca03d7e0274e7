import assert from 'node:assert/strict';
import { assertAccessible, openTab, press, screenshot, see, seeNo, test, useApp } from './support/index.js';

const { server, open } = await useApp();

const HOUR_MS = 3_600_000;
const audience = { allOrg: true };

const publish = (org, title) =>
  org.admin.post('/news', { title, body: 'All about it.', language: 'en', status: 'published', audience });

const assign = (org, title, hours) =>
  org.admin.post('/tasks', {
    title,
    status: 'sent',
    audience,
    dueAt: new Date(Date.now() + hours * HOUR_MS),
  });

async function inTwoOrganizations() {
  const [shop, clinic] = await Promise.all([
    server.addOrganization('Nordmarkt'),
    server.addOrganization('City Clinic'),
  ]);
  const mia = await shop.addPerson('Mia Member');
  await clinic.addPerson('Mia Member', { email: mia.email });
  return { shop, clinic, mia };
}

test('the picker counts live, and a switch never shows the previous organization', async () => {
  const { shop, clinic, mia } = await inTwoOrganizations();
  await publish(shop, 'Shop news');
  const page = await open({ ...mia, orgId: null });
  await page.getByRole('button', { name: 'Nordmarkt Member 1' }).waitFor();
  await publish(clinic, 'Clinic news');
  await assign(clinic, 'Clinic task', 5);
  await page.getByRole('button', { name: 'City Clinic Member 2' }).waitFor();
  await assertAccessible(page);
  await screenshot(page, 'organizations-picker');

  await press(page, /^Nordmarkt/);
  await openTab(page, 'News');
  await see(page, 'Shop news');
  await press(page, /^Switch organization/);
  await page.evaluate(() => {
    window.states = [];
    new MutationObserver(() => {
      const hasSwitched = document.querySelector('[aria-label^="Switch organization: City Clinic"]');
      if (hasSwitched) window.states.push(document.body.textContent);
    }).observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
  });
  await press(page, /^City Clinic/);
  await openTab(page, 'News');
  await see(page, 'Clinic news');
  const states = await page.evaluate(() => window.states);
  assert.ok(states.length > 0);
  assert.deepEqual(
    states.filter((text) => /Shop news|Nordmarkt/.test(text)),
    [],
  );
});

test('My work merges organizations by urgency, opens an item in its own, and forgets one that is lost', async () => {
  const { shop, clinic, mia } = await inTwoOrganizations();
  await assign(shop, 'Count the stock', 30);
  await assign(clinic, 'Disinfect ward 3', -2);
  await publish(clinic, 'New opening hours');
  const page = await open(mia);
  await press(page, /^My work/);
  await see(page, 'New opening hours');
  await assign(clinic, 'Refill the dispensers', 3);
  await see(page, 'Refill the dispensers');

  const titles = ['Disinfect ward 3', 'Refill the dispensers', 'Count the stock', 'New opening hours'];
  const organizations = ['City Clinic', 'City Clinic', 'Nordmarkt', 'City Clinic'];
  const cards = titles.map((title, index) =>
    page.getByRole('button', { name: `${title} ${organizations[index]}` }),
  );
  const tops = await Promise.all(cards.map(async (card) => (await card.boundingBox()).y));
  assert.deepEqual(
    tops,
    tops.toSorted((a, b) => a - b),
  );
  await assertAccessible(page);
  await screenshot(page, 'organizations-my-work');

  await cards[3].click();
  await see(page, 'All about it.');
  await press(page, 'Back');
  await page.getByRole('button', { name: /^Switch organization: City Clinic/ }).waitFor();

  await clinic.admin.patch(`/members/${mia.id}`, { status: 'deactivated' });
  await page.getByRole('button', { name: /^Switch organization: Nordmarkt/ }).waitFor();
  await seeNo(page, 'Disinfect ward 3');
  await page.waitForFunction(() => !/Disinfect|City Clinic/.test(JSON.stringify(localStorage)));
});
