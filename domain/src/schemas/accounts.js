import { LIMITS } from '../limits.js';
import { SECTORS } from '../roles.js';
import { yup } from '../validation.js';
import { choice, clientId, email, languageTag, text, timeZone, verbatim } from './common.js';

export const PASSWORD_LENGTH = { min: 10, max: 256 };
export const READ_TRACKING_MODES = ['aggregate', 'named'];

const typedPassword = () => verbatim(PASSWORD_LENGTH.max).required();
const newPassword = () => typedPassword().min(PASSWORD_LENGTH.min);
const token = () => text(200).required();
const name = () => text(LIMITS.name);

const organization = yup.object({
  name: name().required(),
  defaultLanguage: languageTag().default('en'),
  sector: choice(SECTORS).default('other'),
  timeZone: timeZone().default('UTC'),
});

export const newAccountSchema = yup.object({ displayName: name().required(), password: newPassword() });

export const setupSchema = newAccountSchema.shape({
  token: token(),
  email: email().required(),
  organization: organization.required(),
});

export const signInSchema = yup.object({ email: email().required(), password: typedPassword() });
export const linkRequestSchema = yup.object({ email: email().required() });
export const linkSchema = yup.object({ token: token() });
export const resetPasswordSchema = linkSchema.shape({ password: newPassword() });
export const refreshSchema = yup.object({ refreshToken: text(200) });

/** Someone without an account must also meet newAccountSchema. */
export const acceptInviteSchema = linkSchema.shape({
  displayName: name(),
  password: typedPassword(),
  language: languageTag(),
});

export const deletionSchema = yup.object({ password: typedPassword() });

export const changePasswordSchema = yup.object({ currentPassword: typedPassword(), password: newPassword() });
export const profileSchema = yup.object({
  displayName: name().notBlank(),
  language: languageTag().nullable(),
});

export const newOrganizationSchema = organization.shape({
  adminEmail: email().required(),
  clientId: clientId(),
});

export const organizationChangesSchema = yup.object({
  name: name().notBlank(),
  defaultLanguage: languageTag(),
  sector: choice(SECTORS),
  timeZone: timeZone(),
  readTracking: choice(READ_TRACKING_MODES),
  membersPostToAll: yup.boolean(),
});
