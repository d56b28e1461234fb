import { z } from 'zod';

import { createPhoneSchema } from './phone';
import { profileSchema } from './profile';
import { normalizeCode, normalizePastedText } from './text';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_RESEND_DELAY_SECONDS = 30;

export const emailSchema = z
  .string()
  .max(300)
  .overwrite(text => normalizePastedText(text).trim().toLowerCase())
  .pipe(
    z
      .email({ pattern: z.regexes.html5Email })
      .regex(/@.+\./, 'domain must contain a dot')
      .max(254),
  );

export const verificationCodeSchema = z
  .string()
  .max(64)
  .overwrite(normalizeCode)
  .regex(/^\d{6}$/, `must be ${CODE_LENGTH} digits`);

export const addressSchema = z
  .object({
    email: emailSchema.optional(),
    phone: createPhoneSchema().optional(),
  })
  .refine(
    ({ email, phone }) => (email === undefined) !== (phone === undefined),
    'exactly one of email and phone is required',
  );
export type AddressInput = z.infer<typeof addressSchema>;

export const verifyAddressSchema = addressSchema.safeExtend({
  code: verificationCodeSchema,
});
export type VerifyAddressInput = z.infer<typeof verifyAddressSchema>;

export const authMethodsSchema = z.object({
  email: z.boolean(),
  phone: z.boolean(),
});
export type AuthMethods = z.infer<typeof authMethodsSchema>;
export type AuthMethod = keyof AuthMethods;

export const signInResultSchema = z.object({
  token: z.string(),
  /** Null until POST /profile. */
  profile: profileSchema.nullable(),
});
export type SignInResult = z.infer<typeof signInResultSchema>;
