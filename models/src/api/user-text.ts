import { z } from 'zod';

// PostgreSQL stores neither NUL nor a lone surrogate in text or jsonb.
const UNSTORABLE_CHARACTER = /[\0\p{Cs}]/u;

/** Creates the schema of trimmed text typed by a user. */
export function createUserTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(text => !UNSTORABLE_CHARACTER.test(text), 'invalidCharacter');
}
