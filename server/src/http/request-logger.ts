import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/**
 * Logs one entry per request. It has the route's pattern and no URL, header, body
 * or client address, because each of those can identify a person.
 */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('close', () => {
      const entry = {
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      };
      logger.info(
        entry,
        response.writableEnded ? 'Request completed' : 'Request aborted',
      );
    });
    next();
  };
}
