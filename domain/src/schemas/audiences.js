import { LIMITS } from '../limits.js';
import { yup } from '../validation.js';
import { audience, clientId, text } from './common.js';

export const savedAudienceSchema = yup.object({
  name: text(LIMITS.name).required(),
  audience: audience().required(),
  clientId: clientId(),
});
