import { onlineManager } from '@tanstack/react-query';
import i18next from 'i18next';

import { reportError } from '@/platform/crashReports';
import { entryChanged, entryRemoved } from '@/redux/outboxSlice';
import { store } from '@/redux/store';
import { backoffDelay } from '@/utils/backoff';
import { showToast } from '@/utils/toast';

import { refreshNow } from '../cache/refresh';
import { apiFor } from '../client';
import { ApiError } from '../errors';
import { reasonOf } from '../failures';
import { allEntries, eraseStoredEntry, findEntry, removeEntry, saveEntry } from './entries';
import { releaseSteps, stepType } from './stepTypes';

const LANES_AT_ONCE = 4;

/** Lane → the entry being sent. */
const sending = new Map();
/** Lane → the timer of its next try. */
const resting = new Map();

export const laneOf = (entry) => `${entry.userId}/${entry.orgId}/${entry.lane}`;

export const isBeingSent = (entry) => sending.get(laneOf(entry)) === entry.id;

const show = (entry, changes) => store.dispatch(entryChanged({ id: entry.id, changes }));

// The last step makes the record, and carries the entry's own id so that a screen can match the two.
const clientIdOf = ({ id, steps }, index) => (index === steps.length - 1 ? id : `${id}.${index}`);

/** Runs the steps that have no result yet. False if the entry was discarded, or its owner left, meanwhile. */
async function runSteps(entry) {
  let { results } = entry;
  while (results.length < entry.steps.length) {
    const step = entry.steps[results.length];
    const clientId = clientIdOf(entry, results.length);
    const result = await stepType(step.type).run(step, {
      api: apiFor(entry.orgId, clientId),
      clientId,
      results,
      entry,
      onProgress: (progress) => show(entry, { progress }),
    });
    if (!findEntry(entry.id)) return false;
    results = [...results, result ?? null];
    await saveEntry({ ...entry, results });
  }
  return true;
}

const refreshFor = ({ orgId, refresh }) => refreshNow(refresh.map((kind) => ({ orgId, kind })));

async function finish(entry) {
  await eraseStoredEntry(entry);
  // It stays on screen until the lists hold the server's version, so that nothing flickers back.
  show(entry, { status: 'sent', error: null });
  refreshFor(entry).then(() => {
    store.dispatch(entryRemoved(entry.id));
    releaseSteps(entry);
  });
}

const isDeviceFault = (error) => !(error instanceof ApiError);

// A fault on the device gets a second try: leaving a web page, for one, breaks off the reading of a file.
const mayPass = (entry, error) => error.retryable || (isDeviceFault(error) && !entry.error?.onDevice);

function retryLater(entry, error) {
  const lane = laneOf(entry);
  const { message, code } = error;
  show(entry, { failures: entry.failures + 1, error: { message, code, onDevice: isDeviceFault(error) } });
  resting.set(
    lane,
    setTimeout(() => {
      resting.delete(lane);
      sendWaiting();
    }, backoffDelay(entry.failures)),
  );
}

async function setAside(entry, error) {
  refreshFor(entry);
  if (entry.silent) return removeEntry(entry);
  const { code, status, fields } = error;
  const message = reasonOf(error);
  await saveEntry({ ...entry, status: 'refused', error: { message, code, status, fields } });
  showToast({ message: i18next.t('offline:notSentBecause', { reason: message }), tone: 'danger' });
}

async function sendEntry(entry) {
  try {
    if (await runSteps(entry)) await finish(entry);
  } catch (error) {
    const current = findEntry(entry.id);
    if (current) await (mayPass(current, error) ? retryLater : setAside)(current, error);
  }
}

/** Starts on the oldest waiting entry of each lane that is free. */
export function sendWaiting() {
  if (!onlineManager.isOnline()) return;
  for (const entry of allEntries()) {
    const lane = laneOf(entry);
    if (sending.size >= LANES_AT_ONCE) return;
    if (entry.status !== 'waiting' || sending.has(lane) || resting.has(lane)) continue;
    sending.set(lane, entry.id);
    sendEntry(entry)
      .catch((error) => {
        reportError(error);
        retryLater(entry, error);
      })
      .finally(() => {
        sending.delete(lane);
        sendWaiting();
      });
  }
}

/** The same without waiting out any backoff, for when the connection has just come back. */
export function sendWaitingNow() {
  resting.forEach((timer) => clearTimeout(timer));
  resting.clear();
  sendWaiting();
}
