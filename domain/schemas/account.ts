import { object, string, type InferType } from 'yup';
import { normalizeInviteCode } from '../inviteCode';
import { LIMITS } from '../limits';
import { optionalLine, typedLine, wholeNumber } from './fields';

/** Unlike yup's own, it allows umlauts in the domain. */
const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[\p{L}\d-]+(\.[\p{L}\d-]+)*$/u;

export const codeRequestSchema = object({
  email: typedLine(254)
    .lowercase()
    .matches(EMAIL_PATTERN, 'email must be an e-mail address')
    .required(),
});

export const codeCheckSchema = codeRequestSchema.shape({
  code: string()
    .transform((value: unknown) =>
      typeof value === 'string' ? value.replace(/[\s-]/g, '') : value,
    )
    .matches(/^\d{6}$/, 'code must be six digits')
    .required(),
});

export const redeemSchema = object({
  inviteCode: string()
    .transform((value: unknown) => (typeof value === 'string' ? normalizeInviteCode(value) : value))
    .max(64)
    .required(),
  deviceId: typedLine(128).required(),
  deviceName: optionalLine(LIMITS.nameLength),
});

export const refreshSchema = object({ refreshToken: string().max(256).required() });

export const profileSchema = object({
  displayName: typedLine(LIMITS.nameLength).defined(),
  practiceName: optionalLine(LIMITS.nameLength).default(null),
});
export type ProfileInput = InferType<typeof profileSchema>;

export const consentSchema = object({ version: wholeNumber.min(1).max(1000).required() });
