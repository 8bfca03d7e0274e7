import { readFile } from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';
import { setOnline } from '../support/page.js';

const DATA = /\/api\/v1\/(?!auth\/|me\/memberships)/;

/** The server's own words for a failure, with a status that the app does not try again by itself. */
async function fail(route) {
  const language = await route
    .request()
    .frame()
    .evaluate(() => document.documentElement.lang);
  const words = await readFile(new URL(`../../backend/locales/${language}/errors.json`, import.meta.url));
  const message = JSON.parse(words).SERVER_ERROR;
  await route.fulfill({
    status: 400,
    json: { success: false, message, error: { code: 'SERVER_ERROR', details: {} } },
  });
}

/** Arrives with every request for data handled by `handle`, and waits a fixed time, since nothing may ever load. */
const arriveWith = (handle, waitMs) => async (page, go) => {
  await page.unrouteAll();
  await page.route(DATA, handle);
  await go();
  await delay(waitMs);
};

/** The ways to arrive at a screen, for pictures. What the first screen loaded is cached, and so stays full. */
export const STATES = {
  full: undefined,
  loading: arriveWith(() => {}, 600),
  error: arriveWith(fail, 900),
  async offline(page, go) {
    // It holds the code of the screens, which could otherwise only say that they are not on the device.
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await setOnline(page, false);
    await go();
    await delay(600);
  },
};
