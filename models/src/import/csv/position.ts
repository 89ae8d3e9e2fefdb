import { parseCoordinates } from '../../coordinates';
import type { Position } from '../../geo';

/** Spreadsheet number formats, such as "1.2E+01", "(1.2)" and "1.2-", which `parseCoordinates` would misread. */
const SPREADSHEET_FORMAT_PATTERN = /\dE[+-]\d|\(\d+[.,]?\d*\)|\d-(;|$)/i;

/** Returns undefined for unreadable or ambiguous text. */
export function parsePosition(text: string): Position | undefined {
  const result = parseCoordinates(text);
  return result.status === 'parsed' && !SPREADSHEET_FORMAT_PATTERN.test(text)
    ? result.position
    : undefined;
}
