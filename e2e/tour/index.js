import { readFile } from 'node:fs/promises';
import { addressOf, ROUTES } from './routes.js';

const CATALOGUES = new URL('../../mobile/src/i18n/locales/', import.meta.url);
const CONTENT = /\/(api|_expo)\//;
const WAIT_MS = 20_000;

export const routeOf = (stop) => ROUTES.find(({ name }) => name === stop.name.split('-')[0]);

async function wording(language, key) {
  const [namespace, path] = key.split(':');
  const catalogue = JSON.parse(await readFile(new URL(`${language}/${namespace}.json`, CATALOGUES)));
  return path.split('.').reduce((part, name) => part[name], catalogue);
}

/** Gives a function that waits until the page's requests are answered and drawn, and no shimmer is left. */
function watchLoading(page) {
  const open = new Set();
  let started = 0;
  page.on('request', (request) => {
    if (!CONTENT.test(request.url())) return;
    open.add(request);
    started += 1;
  });
  for (const event of ['requestfinished', 'requestfailed']) page.on(event, (request) => open.delete(request));
  page.on('load', () => open.clear());

  const isDrawn = () =>
    document.querySelector('[role=heading]') &&
    ![...document.querySelectorAll('[aria-busy=true]')].some((part) => part.checkVisibility());
  const frames = async () => {
    for (let frame = 0; frame < 4; frame += 1) await new Promise(requestAnimationFrame);
  };

  return async function settle() {
    const deadline = Date.now() + WAIT_MS;
    let seen;
    do {
      if (Date.now() > deadline) throw new Error(`No answer to ${[...open].map((request) => request.url())}`);
      seen = open.size ? null : started;
      await page.evaluate(frames);
      await page.waitForFunction(isDrawn);
    } while (seen !== started);
  };
}

/** Moves as the browser's Back button would, which spares loading the app again. */
function goWithin(address) {
  history.replaceState(null, '', address);
  dispatchEvent(new PopStateEvent('popstate'));
}

/**
 * Visits `stops` with one page for each person, and calls `look(page, stop)` once each is drawn.
 * `open(person)` gives a page, `language` is the one that it shows, and `arrive(page, go)` replaces the wait.
 */
export async function tour({ stops, people, open, language = 'en', arrive, look }) {
  for (const as of new Set(stops.map((stop) => stop.as))) {
    const page = await open(people[as] ?? null);
    const settle = watchLoading(page);
    await settle();

    for (const stop of stops.filter((other) => other.as === as)) {
      const address = stop.path ?? addressOf(routeOf(stop), stop.params);
      const go = () => (stop.path ? page.goto(address) : page.evaluate(goWithin, address));
      await (arrive ? arrive(page, go) : go().then(settle));
      for (const key of stop.press ?? []) {
        const text = await wording(language, key);
        await page.getByText(text, { exact: true }).filter({ visible: true }).last().click();
        await settle();
      }
      await look(page, { ...stop, address });
      if (stop.press) await page.keyboard.press('Escape');
    }
    await page.context().close();
  }
}
