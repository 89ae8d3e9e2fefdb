import { createUserTextSchema } from '../api';

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 10_000;

export const spotNameSchema = createUserTextSchema(MAX_NAME_LENGTH).min(1);

/** Creates the schema of text that becomes null if it is absent or blank. */
export function createOptionalTextSchema(maxLength: number) {
  return createUserTextSchema(maxLength)
    .transform(text => text || null)
    .nullable()
    .default(null);
}
