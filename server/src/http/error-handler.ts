import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../database-errors';
import { ApiError } from './api-error';

export const rejectUnknownRoute: RequestHandler = request => {
  throw new ApiError(
    'notFound',
    `No route matches ${request.method} ${request.path}.`,
  );
};

/** Express and its body parser report a client error as an Error with a 4xx `status`. */
function convertToApiError(
  error: Error & { status?: number; limit?: number },
): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.status === 413) {
    return new ApiError(
      'payloadTooLarge',
      `The request body exceeds ${error.limit} bytes.`,
    );
  }
  if (error.status !== undefined && error.status >= 400 && error.status < 500) {
    return new ApiError('badRequest', error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('serviceUnavailable', 'The database is unavailable.');
  }
  return new ApiError(
    'internalError',
    'The server failed to handle the request.',
  );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { status, code, message, fields } = convertToApiError(error);
    if (status >= 500 && !(error instanceof ApiError)) {
      logger.error(
        { err: error, method: request.method, route: request.route?.path },
        'Request failed',
      );
    }
    if (response.headersSent) {
      response.destroy();
    } else {
      response.status(status).json({ error: { code, message, fields } });
    }
  };
}
