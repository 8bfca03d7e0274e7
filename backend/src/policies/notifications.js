import { audienceOf, EMPTY_AUDIENCE } from '#domain/audiences.js';
import { listWithUnread } from '#repositories/chat/participants.js';
import { findItemReach } from '#repositories/notifications/recipients.js';

/** Who may be told of something now, which can be fewer people than when the notification was queued. */
export async function audienceAtDelivery(ctx, { kind, id }) {
  if (kind === 'conversation') return audienceOf(await listWithUnread(ctx, id));
  const item = await findItemReach(ctx, id);
  return item?.live ? item.audience : EMPTY_AUDIENCE;
}
