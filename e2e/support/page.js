import assert from 'node:assert/strict';
import { fileURLToPath } from 'node:url';
import axe from 'axe-core';

const SCREENSHOTS = fileURLToPath(new URL('../screenshots/', import.meta.url));
const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// Screens lower in a stack stay in the page, hidden, so only what shows is looked at.
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

/** Waits until a text (the whole of it, or a pattern) is on screen. */
export const see = (page, text) => shown(page, text).first().waitFor();

export const seeNo = (page, text) => shown(page, text).first().waitFor({ state: 'detached' });

export const press = (page, name, role = 'button') => page.getByRole(role, { name, exact: true }).click();

export const fill = (page, label, text) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);

/** A tab's name also tells its count, so only its start is matched. */
export const openTab = (page, name) => page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();

/** Airplane mode, which also drops the socket. It first lets a signed-in app finish loading. */
export async function setOnline(page, isOnline) {
  const hasLoaded = () =>
    !localStorage['crewline.credentials'] || performance.getEntriesByName('screens prefetched').length;
  if (!isOnline) await page.waitForFunction(hasLoaded);
  await page.context().setOffline(!isOnline);
}

export const keptFileCount = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('kept-files'));
    return done(database.transaction('files').objectStore('files').count());
  });

/** Writes e2e/screenshots/<name>.png. */
export async function screenshot(page, name) {
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: `${SCREENSHOTS}${name}.png`, animations: 'disabled' });
}

/** The breaches of WCAG 2.2 AA that axe can find. */
export async function accessibilityBreaches(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async (runOnly) => (await window.axe.run({ runOnly, resultTypes: ['violations'] })).violations,
    WCAG_AA,
  );
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

export const assertAccessible = async (page) => assert.deepEqual(await accessibilityBreaches(page), []);
