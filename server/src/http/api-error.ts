import {
  ERROR_STATUSES,
  getFieldErrors,
  type ErrorCode,
  type FieldErrors,
} from '@sumbi/models/api';
import type { z } from 'zod';

/** An error whose code, message and fields are sent to the client. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: FieldErrors,
  ) {
    super(message);
    this.name = 'ApiError';
    this.status = ERROR_STATUSES[code];
  }
}

const MAX_DESCRIBED_ISSUE_COUNT = 10;

/** Parses a request's body, query or parameters. Throws a 422 that names the invalid fields. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const message = result.error.issues
    .slice(0, MAX_DESCRIBED_ISSUE_COUNT)
    .map(issue => `${issue.path.join('.') || 'body'}: ${issue.message}`)
    .join('; ');
  throw new ApiError('validationFailed', message, getFieldErrors(result.error));
}
