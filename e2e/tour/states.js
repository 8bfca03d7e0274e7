import { setTimeout as delay } from 'node:timers/promises';
import { setOnline } from '../support/page.js';

const DATA = /\/api\/v1\/(?!auth\/|me\/memberships)/;
const FAILURE = { success: false, message: '', error: { code: 'SERVER_ERROR', details: {} } };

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
  error: arriveWith((route) => route.fulfill({ status: 400, json: FAILURE }), 900),
  async offline(page, go) {
    await setOnline(page, false);
    await go();
    await delay(600);
  },
};
