import { emitAndWait, isSocketIn } from '../socket';

/** The socket serves only the active organization. Work queued in another leaves by the event's twin route. */
export const deliver = (api, { event, route }, { conversationId, ...body }) =>
  isSocketIn(api.orgId)
    ? emitAndWait(api.orgId, event, { conversationId, ...body })
    : api.post(`/conversations/${conversationId}/${route}`, body);
