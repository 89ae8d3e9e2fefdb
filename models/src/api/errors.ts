import { z } from 'zod';

/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUSES = {
  badRequest: 400,
  unauthorized: 401,
  accountDeleted: 401,
  notFound: 404,
  recordDeleted: 410,
  payloadTooLarge: 413,
  validationFailed: 422,
  limitExceeded: 422,
  rateLimited: 429,
  internalError: 500,
  conditionsUnavailable: 503,
  serviceUnavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

/** Maps the dotted path of a field to a code that the app translates. */
export type FieldErrors = Record<string, string>;

export const errorResponseSchema = z.object({
  error: z.object({
    // Not an enum: an installed app must accept the codes of a newer server.
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

function getFieldErrorCode(issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case 'custom':
      return issue.message;
    case 'too_big':
      return issue.origin === 'string' ? 'tooLong' : 'tooLarge';
    case 'too_small':
      return issue.origin === 'string' || issue.origin === 'array'
        ? 'required'
        : 'tooSmall';
    default:
      return 'invalid';
  }
}

/** Returns the first error code of each field. The message of a refinement is its code. */
export function getFieldErrors(error: z.ZodError): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of error.issues) {
    fieldErrors[issue.path.join('.')] ??= getFieldErrorCode(issue);
  }
  return fieldErrors;
}
