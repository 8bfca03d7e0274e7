import { setTimeout as delay } from 'node:timers/promises';
import { Refusal } from '#core/errors.js';
import { hashPassword } from '#core/passwords.js';
import { enrolOrganization, enrolPerson } from '../../src/demo/enrol.js';
import { PASSWORD } from './world.js';

const matches = (rule, { method, url, headers }) =>
  rule.times > 0 &&
  (!rule.method || rule.method === method) &&
  (!rule.orgId || rule.orgId === headers['x-org-id']) &&
  url.startsWith(`/api/v1${rule.path ?? ''}`);

/** The switches that turn the real server into the spec's stand-in. Only tests can load them. */
function addSwitches(app) {
  let rules = [];
  app.post('/__test/disturb', async ({ body }) => rules.push({ times: Infinity, ...body }));
  app.post(
    '/__test/calm',
    async ({ body }) => (rules = rules.filter(({ orgId }) => orgId !== body.orgId)).length,
  );

  app.addHook('onRequest', async (request, reply) => {
    const rule = rules.find((candidate) => matches(candidate, request));
    if (!rule) return;
    rule.times -= 1;
    if (rule.mode === 'delay') await delay(rule.ms);
    if (rule.mode === 'fail') throw new Refusal('SERVER_ERROR');
    if (rule.mode === 'refuse') throw new Refusal(rule.code ?? 'FORBIDDEN');
    if (rule.mode === 'loseReply') reply.raw.writeHead = () => request.raw.socket.destroy();
  });
}

/** Routes by which a test in any process builds its world and reads its mail. */
export const testControls = (mailbox) => async (app, runtime) => {
  const passwordHash = await hashPassword(PASSWORD);
  app.post('/__test/organizations', ({ body }) => enrolOrganization(runtime, body));
  app.post('/__test/people', ({ body }) => enrolPerson(runtime, { ...body, passwordHash }));
  app.post('/__test/mail', ({ body }) => mailbox.next(body.to));
  addSwitches(app);
};
