import { isEqual, range, round, uniqWith } from 'es-toolkit';
import type { Position } from '../geo';
import {
  convertToDegrees,
  getAxis,
  hasValidMinutesAndSeconds,
  parseAngle,
  type Angle,
} from './angle';
import { normalizeCoordinates } from './normalize';

const MAX_TEXT_LENGTH = 100;
/** About 10 cm. */
const DECIMAL_COUNT = 6;

export type CoordinatesError =
  | 'unrecognized'
  | 'singleCoordinate'
  | 'ambiguousComma'
  | 'signAndDirection'
  | 'sameAxis'
  | 'minutesOutOfRange'
  | 'longitudeFirst'
  | 'outOfRange';

export type CoordinatesResult =
  | { status: 'parsed'; position: Position }
  | { status: 'ambiguous'; candidates: [Position, Position] }
  | { status: 'invalid'; error: CoordinatesError };

type AnglePair = [Angle, Angle];

function createFailure(error: CoordinatesError): CoordinatesResult {
  return { status: 'invalid', error };
}

/** Returns every way to split `text` into two coordinates. A comma at the split is their separator. */
function listAnglePairs(text: string): AnglePair[] {
  const pairs = range(1, text.length).flatMap((index): AnglePair[] => {
    const isInsideNumber = /^[\d.]{2}/.test(text.slice(index - 1));
    const first = parseAngle(text.slice(0, index));
    const second = parseAngle(text.slice(index).replace(/^,/, ''));
    return first && second && !isInsideNumber ? [[first, second]] : [];
  });
  // People write both coordinates in one notation: "43,2 5,4" is not 43° and 2°5.4'.
  const uniformPairs = pairs.filter(
    ([first, second]) => first.parts.length === second.parts.length,
  );
  return uniqWith(uniformPairs.length > 0 ? uniformPairs : pairs, isEqual);
}

function convertToPosition(pair: AnglePair): CoordinatesResult {
  if (!pair.every(hasValidMinutesAndSeconds)) {
    return createFailure('minutesOutOfRange');
  }
  if (pair.some(angle => angle.hasMinusSign && getAxis(angle))) {
    return createFailure('signAndDirection');
  }
  const [first, second] = pair;
  if (getAxis(first) && getAxis(first) === getAxis(second)) {
    return createFailure('sameAxis');
  }
  const isReversed = getAxis(first) === 'lon' || getAxis(second) === 'lat';
  const lat = convertToDegrees(isReversed ? second : first);
  const lon = convertToDegrees(isReversed ? first : second);
  if (!isInRange(lat, lon)) {
    const hasDirection = pair.some(getAxis);
    return createFailure(
      !hasDirection && isInRange(lon, lat) ? 'longitudeFirst' : 'outOfRange',
    );
  }
  return {
    status: 'parsed',
    position: {
      lat: round(lat, DECIMAL_COUNT),
      lon: round(lon, DECIMAL_COUNT),
    },
  };
}

function isInRange(lat: number, lon: number): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/**
 * Parses a latitude and a longitude in decimal degrees or degrees, minutes and seconds,
 * with signs or compass letters. Text with two valid interpretations is never guessed.
 */
export function parseCoordinates(text: string): CoordinatesResult {
  const normalizedText = normalizeCoordinates(text);
  if (normalizedText.length > MAX_TEXT_LENGTH) {
    return createFailure('unrecognized');
  }
  const singleAngle = parseAngle(normalizedText);
  if (singleAngle && hasValidMinutesAndSeconds(singleAngle)) {
    const isIntegerPair = /^-?\d+,\d{1,3}$/.test(normalizedText);
    return createFailure(isIntegerPair ? 'ambiguousComma' : 'singleCoordinate');
  }

  const results = listAnglePairs(normalizedText).map(convertToPosition);
  const [position, otherPosition] = results.flatMap(result =>
    result.status === 'parsed' ? result.position : [],
  );
  if (!position) {
    return results[0] ?? createFailure('unrecognized');
  }
  return otherPosition
    ? { status: 'ambiguous', candidates: [position, otherPosition] }
    : { status: 'parsed', position };
}
