import { yup } from '../validation.js';
import { choice, clientId, id, ids, instant, text } from './common.js';

const MAX_DECISIONS = 1000;

export const linkOfferSchema = yup.object({
  groupId: id().required(),
  requiresApproval: yup.boolean().default(false),
  endsAt: instant().nullable().default(null),
  clientId: clientId(),
});

export const linkChangesSchema = yup.object({
  requiresApproval: yup.boolean(),
  endsAt: instant().nullable(),
});

export const linkCodeSchema = yup.object({ code: text(100).required() });

export const linkAcceptanceSchema = linkCodeSchema.shape({ groupId: id().required() });

export const linkDecisionSchema = yup.object({
  userIds: ids(MAX_DECISIONS).min(1).required(),
  decision: choice(['approve', 'bar']).required(),
});
