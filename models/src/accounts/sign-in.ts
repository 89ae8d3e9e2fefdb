import { z } from 'zod';
import { languageSchema } from '../language';
import { profileSchema } from './profile';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;
const MAX_EMAIL_LENGTH = 254;

// NFKC converts the full-width characters of CJK keyboards to ASCII.
const typedTextSchema = z.string().normalize('NFKC').trim().min(1);

export const emailSchema = typedTextSchema
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

const signInCodeSchema = typedTextSchema.regex(
  new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
);

export const codeRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.default('en'),
});

export const sessionRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
});

export const sessionResponseSchema = z.object({
  token: z.string(),
  profile: profileSchema,
});
export type SessionResponse = z.infer<typeof sessionResponseSchema>;

/** The response of `GET /v1/accounts/:id/status`. */
export const accountStatusSchema = z.object({ isDeleted: z.boolean() });
