import { pino, type DestinationStream, type Logger } from 'pino';

/** Omits the other properties of an error: pg's `detail`, for one, quotes the values of a row. */
function serializeError(error: Error & { code?: unknown }) {
  return {
    name: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack,
  };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
