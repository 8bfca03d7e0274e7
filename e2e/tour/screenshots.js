import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from 'playwright-core';
import sharp from 'sharp';
import { startServer } from '#testing/server.js';
import { chromiumPath, skip } from '../support/chromium.js';
import { openDevice } from '../support/device.js';
import { startDemo } from './demo.js';
import { tour } from './index.js';
import { listStops } from './screens.js';
import { STATES } from './states.js';

const USAGE = `npm run screenshots                 the README's pictures, into docs/screenshots
npm run screenshots -- <screens>    into e2e/screenshots: "all", or names from e2e/tour/screens.js
  --width 360,390,1280   --language en,de,ar   --state ${Object.keys(STATES)},empty   --height 844`;

const README_PICTURES = [
  { file: 'task', name: 'Task', width: 390 },
  { file: 'progress', name: 'TaskProgress', width: 390 },
  { file: 'news', name: 'News', width: 390, language: 'ar' },
  { file: 'partner', name: 'Partner', width: 390 },
  { file: 'desk', name: 'ArticleReach', width: 1280 },
];

const list = (values) => ({ type: 'string', default: values });
const { values: asked, positionals: names } = parseArgs({
  allowPositionals: true,
  options: { width: list('390'), language: list('en'), state: list('full'), height: { type: 'string' } },
});

function refuse(problem) {
  console.error(`${problem}\n\n${USAGE}`);
  process.exit(2);
}

if (skip) refuse(skip);
const states = asked.state.split(',');
if (!states.every((state) => state in STATES || state === 'empty')) refuse(`No such state: ${asked.state}`);
const known = listStops({}).map(({ name }) => name);
const unknown = names.find((name) => name !== 'all' && !known.includes(name));
if (unknown) refuse(`No such screen: ${unknown}. Choose from: ${known.join(' ')}`);

const [server, browser] = await Promise.all([
  startServer(),
  chromium.launch({ executablePath: chromiumPath }),
]);
const demo = await startDemo(server);
const stopsNamed = (wanted) =>
  listStops(demo.ids).filter(({ name }) => wanted.includes('all') || wanted.includes(name));

/** An organization with nothing in it, where the screens that need no item can be seen. */
async function emptyCast(stops) {
  const { admin, addPerson } = await server.addOrganization('New Store (sample)');
  const people = { admin, manager: admin, member: await addPerson('Mia Lawson') };
  return { people, stops: stops.filter(({ as, params }) => as in people && !params) };
}

/** Without data there may be no button to press, and without a network no page to load. */
const canShow =
  (state) =>
  ({ press, path }) =>
    state === 'full' || !(press || (path && state === 'offline'));

async function picture(stops, { width, language = 'en', state = 'full', scale = 1 }, save) {
  const viewport = { width, height: Number(asked.height ?? (width < 900 ? 844 : 800)) };
  const device = {
    viewport,
    language,
    deviceScaleFactor: scale,
    serviceWorkers: state === 'offline' ? 'allow' : 'block',
  };
  await tour({
    ...(state === 'empty'
      ? await emptyCast(stops)
      : { stops: stops.filter(canShow(state)), people: demo.people }),
    language,
    arrive: STATES[state],
    open: (person) => openDevice({ server, browser, onError: console.error }, person, device),
    async look(page, { name }) {
      await page.mouse.move(0, 0);
      await page.evaluate(() => document.fonts.ready);
      console.log(await save(await page.screenshot({ animations: 'disabled' }), name));
    },
  });
}

async function write(image, folder, file) {
  await mkdir(folder, { recursive: true });
  await image.toFile(join(folder, file));
  return join(folder, file);
}

try {
  if (names.length === 0) {
    for (const { file, name, ...view } of README_PICTURES) {
      await picture(stopsNamed([name]), { ...view, scale: 1.5 }, (png) =>
        write(sharp(png).webp({ quality: 85 }), 'docs/screenshots', `${file}.webp`),
      );
    }
  } else {
    for (const state of states)
      for (const language of asked.language.split(','))
        for (const width of asked.width.split(',').map(Number)) {
          const suffix = [width, language, state].join('-');
          await picture(stopsNamed(names), { width, language, state }, (png, name) =>
            write(sharp(png), 'e2e/screenshots', `${name}-${suffix}.png`),
          );
        }
  }
} finally {
  await browser.close().then(server.close);
}
