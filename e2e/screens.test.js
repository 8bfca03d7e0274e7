import assert from 'node:assert/strict';
import { accessibilityBreaches, test, useApp } from './support/index.js';
import { startDemo } from './tour/demo.js';
import { routeOf, tour } from './tour/index.js';
import { ROUTES } from './tour/routes.js';
import { listStops } from './tour/screens.js';

const { server, open } = await useApp();

const DEAD_END = /Your role cannot open this page|This could not be loaded|Something went wrong/;
const PLAN = listStops({});

let demo;

test('every route has a stop in e2e/tour/screens.js', () => {
  const unvisited = ROUTES.filter((route) => !PLAN.some((stop) => routeOf(stop) === route));
  assert.deepEqual(
    unvisited.map(({ name }) => name),
    [],
  );
});

for (const as of new Set(PLAN.map((stop) => stop.as))) {
  test(`as ${as ?? 'a visitor'}, each screen opens, and axe finds no breach of WCAG 2.2 AA`, async () => {
    const { people, ids } = await (demo ??= startDemo(server));
    const faults = [];
    await tour({
      stops: listStops(ids).filter((stop) => stop.as === as),
      people,
      async open(person) {
        const page = await open(person, { language: 'en' });
        page.on(
          'response',
          (reply) => reply.status() > 401 && faults.push(`${reply.status()} ${reply.url()}`),
        );
        return page;
      },
      async look(page, { name, address }) {
        const found = await accessibilityBreaches(page);
        if (new URL(page.url()).pathname !== address.split('?')[0]) found.push(`it led to ${page.url()}`);
        found.push(...(await page.getByText(DEAD_END).filter({ visible: true }).allTextContents()));
        faults.push(...found.map((fault) => `${name}: ${fault}`));
      },
    });
    assert.deepEqual(faults, []);
  });
}
