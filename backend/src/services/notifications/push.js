import { audienceOf } from '#domain/audiences.js';
import { topicOf } from '#domain/notifications.js';
import { gatewayReaches, postToGateway } from '#adapters/pushGateway.js';
import { wordingFor } from '#core/wording.js';
import { audienceAtDelivery } from '#policies/notifications.js';
import { deleteDevicesByToken, listDevicesOf } from '#repositories/notifications/devices.js';
import { listWillingRecipients, pageOfRecipientIds } from '#repositories/notifications/recipients.js';
import { acrossOrganizations, inOrganization, switchScope } from '../shared/context.js';

export const PUSH_JOB = 'push';
export const PEOPLE_PER_CHUNK = 500;
// The pauses before a device that Apple or Google could not serve is tried again.
const RETRY_SECONDS = [5, 60, 600];

export async function queuePush(ctx, { kind, id, audience }) {
  if (!ctx.runtime.config.pushGatewayUrl || !topicOf(kind)) return;
  const subject = { orgId: ctx.orgId, kind, id };
  await ctx.enqueue(PUSH_JOB, { subject, audience, senderId: ctx.actor?.userId });
}

async function planChunk(ctx, { subject, audience, senderId, after, sessionIds }) {
  const chunk = await pageOfRecipientIds(ctx, audience, { after, limit: PEOPLE_PER_CHUNK });
  const willing = await listWillingRecipients(
    ctx,
    chunk.filter((userId) => userId !== senderId),
    { audience: await audienceAtDelivery(ctx, subject), topic: topicOf(subject.kind) },
  );
  const people = new Map(willing.map((person) => [person.userId, person]));
  const devices = await switchScope(ctx, null, ({ db }) => listDevicesOf(db, [...people.keys()]));
  const pushes = devices
    .filter(({ platform }) => gatewayReaches(ctx.runtime.config, platform))
    .filter(({ sessionId }) => !sessionIds || sessionIds.includes(sessionId))
    .map((device) => {
      const { language, defaultLanguage, orgName } = people.get(device.userId);
      const message = wordingFor(language, defaultLanguage)(`notifications:new.${subject.kind}`);
      return { ...device, title: orgName, message };
    });
  return { pushes, nextAfter: chunk.length === PEOPLE_PER_CHUNK && chunk.at(-1) };
}

async function retryLater(ctx, { subject, attempt = 0 }, devices) {
  if (!devices.length || attempt === RETRY_SECONDS.length) return;
  const audience = audienceOf(devices.map((device) => device.userId));
  const sessionIds = devices.map((device) => device.sessionId);
  const startAfter = new Date(Date.now() + RETRY_SECONDS[attempt] * 1000);
  await ctx.enqueue(PUSH_JOB, { subject, audience, sessionIds, attempt: attempt + 1 }, { startAfter });
}

/** Pushes to one chunk of people. The next chunk joins the back of the queue, so a large send holds up no chat. */
export async function deliverPush(runtime, job) {
  const { pushes, nextAfter } = await inOrganization(
    runtime,
    job.subject.orgId,
    (ctx) => planChunk(ctx, job),
    {
      readOnly: true,
    },
  );
  const { dead, failed } = pushes.length
    ? await postToGateway(runtime.config, job.subject, pushes)
    : { dead: [], failed: [] };
  const unserved = pushes.filter(({ pushToken }) => failed.includes(pushToken));
  await acrossOrganizations(runtime, async (ctx) => {
    if (dead.length) await deleteDevicesByToken(ctx.db, dead);
    await retryLater(ctx, job, unserved);
    if (nextAfter) await ctx.enqueue(PUSH_JOB, { ...job, after: nextAfter });
  });
}
