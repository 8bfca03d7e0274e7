import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { useServer } from '#testing/server.js';

const server = await useServer();

const HOUR = 3600_000;
const STORES = [0, 1, 2];
const PEOPLE = [0, 1, 2];

/** The rules for one task, sent to stores 0 and 1, written plainly and without a look at the server's code. */
class Model {
  closed = false;
  pastDeadline = false;
  /** By person: { state: 'open' | 'done' | 'withdrawn', stores }. */
  work = new Map();
  /** By store, where one answer settles it: who has answered. */
  answers = new Map();

  constructor(perStore, autoAdd, roster) {
    Object.assign(this, { perStore, autoAdd, roster });
    this.follow(PEOPLE, true);
  }

  storesOf = (person) => this.roster[person].filter((store) => store < 2);
  reads = (person) => this.storesOf(person).length > 0;

  follow(people, adds) {
    for (const person of people) {
      const { state, stores: before } = this.work.get(person) ?? {};
      if (state === 'done' || (state !== 'open' && !(adds && this.reads(person)))) continue;
      const stores = this.reads(person) ? this.storesOf(person) : before;
      for (const store of stores) this.answers.set(store, this.answers.get(store) ?? []);
      const settled = this.perStore && stores.every((store) => this.answers.get(store).length);
      this.work.set(person, { stores, state: !this.reads(person) ? 'withdrawn' : settled ? 'done' : 'open' });
    }
  }

  move({ person, stores }) {
    this.roster[person] = stores;
    if (!this.closed) this.follow([person], this.autoAdd);
    return true;
  }

  done({ person, store }) {
    const work = this.work.get(person);
    if (this.closed || !this.reads(person) || !work || work.state === 'withdrawn') return false;
    if (this.perStore && !work.stores.includes(store)) return false;
    if (this.perStore) this.answers.get(store).push(person);
    else work.state = 'done';
    this.follow(PEOPLE, false);
    return true;
  }

  reopen({ person, store }) {
    const work = this.work.get(person);
    const isDone = this.perStore
      ? work?.stores.includes(store) && this.answers.get(store).length
      : work?.state === 'done';
    if (this.closed || !isDone) return false;
    if (this.perStore) this.answers.set(store, []);
    const asked = this.perStore
      ? [...this.work.values()].filter(({ stores }) => stores.includes(store))
      : [work];
    for (const one of asked) if (one.state === 'done') one.state = 'open';
    this.follow(PEOPLE, false);
    return true;
  }

  add() {
    if (!this.closed) this.follow(PEOPLE, true);
    return !this.closed;
  }

  wait() {
    this.pastDeadline ||= !this.closed;
    return true;
  }

  close = () => (this.closed = true);

  stateOf(person) {
    const state = this.work.get(person)?.state;
    return state === 'open' && this.pastDeadline ? 'overdue' : state;
  }

  get progress() {
    const units = this.perStore
      ? [...this.answers.values()].map((who) => who.length > 0)
      : [...this.work.values()]
          .filter(({ state }) => state !== 'withdrawn')
          .map(({ state }) => state === 'done');
    const done = units.filter(Boolean).length;
    return { assigned: units.length, done, overdue: this.pastDeadline ? units.length - done : 0 };
  }
}

const person = fc.constantFrom(...PEOPLE);
const store = fc.constantFrom(0, 1);
const step = (type, weight, fields) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});
const steps = fc.array(
  fc.oneof(
    step('done', 10, { person, store }),
    step('reopen', 6, { person, store }),
    step('move', 7, { person, stores: fc.subarray(STORES) }),
    step('add', 2),
    step('wait', 2),
    step('close', 1),
  ),
  { maxLength: 16, size: 'max' },
);

test('task states follow a plain model through any order of events', async () => {
  const org = await server.addOrganization();
  const { admin } = org;
  const storeIds = [];
  const people = [];
  for (const index of STORES) storeIds.push((await org.addGroup(`Store ${index}`)).id);
  for (const index of PEOPLE) people.push(await org.addPerson(`Person ${index}`));
  const move = ({ person, stores }) =>
    admin.patch(`/members/${people[person].id}`, { groupIds: stores.map((index) => storeIds[index]) });

  const property = fc.asyncProperty(fc.boolean(), fc.boolean(), steps, async (perStore, autoAdd, events) => {
    server.setClock();
    const roster = [[0], [0, 1], [2]];
    for (const person of PEOPLE) await move({ person, stores: roster[person] });
    const model = new Model(perStore, autoAdd, roster);
    const { id } = await admin.post('/tasks', {
      title: 'Count',
      audience: { groupIds: storeIds.slice(0, 2) },
      completion: perStore ? 'onePerLocation' : 'everyone',
      dueAt: new Date(Date.now() + HOUR),
      autoAdd,
    });
    const real = {
      move,
      done: ({ person, store }) => people[person].post(`/tasks/${id}/done`, { locationId: storeIds[store] }),
      reopen: ({ person, store }) =>
        admin.post(`/tasks/${id}/assignments/${people[person].id}/reopen`, { locationId: storeIds[store] }),
      add: () => admin.post(`/tasks/${id}/newcomers`),
      close: () => admin.post(`/tasks/${id}/close`),
      wait: async () => server.setClock(Date.now() + 2 * HOUR),
    };

    for (const event of events) {
      const accepted = await real[event.type](event).then(
        () => true,
        (error) => (error.status < 500 ? false : Promise.reject(error)),
      );
      assert.equal(accepted, model[event.type](event), `${event.type} was accepted`);
      const { items } = await admin.get(`/tasks/${id}/assignments`);
      const states = people.map((one) => items.find(({ userId }) => userId === one.id)?.state);
      assert.deepEqual(
        states,
        PEOPLE.map((index) => model.stateOf(index)),
      );
    }
    const { assigned, done, overdue } = await admin.get(`/tasks/${id}/progress`);
    assert.deepEqual({ assigned, done, overdue }, model.progress);
    assert.deepEqual((await real.close()).progress, { assigned, done });
  });
  await fc.assert(property, { seed: 3, numRuns: Number(process.env.PROPERTY_RUNS ?? 20) });
});
