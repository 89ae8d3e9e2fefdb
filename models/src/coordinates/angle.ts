import { compact, sumBy } from 'es-toolkit';

/** One coordinate as it is written. Its ranges are not validated. */
export interface Angle {
  /** The degrees, then the minutes and seconds if present. */
  parts: number[];
  hasMinusSign: boolean;
  /** `N`, `S`, `E`, `W`, or empty. */
  direction: string;
}

// The lookahead keeps one run of digits from matching as two parts.
const NUMBER = '(\\d+(?:[.,]\\d+)?)(?!\\d)';
const MINUTES_AND_SECONDS = `(?:${NUMBER} ?[':]? ?(?:${NUMBER} ?"? ?)?)?`;
const ANGLE = new RegExp(
  `^([NSEW]?) ?([+-]?) ?${NUMBER} ?[°:]? ?${MINUTES_AND_SECONDS}([NSEW]?)$`,
);

/** Parses normalized text. Returns undefined unless it is exactly one coordinate. */
export function parseAngle(text: string): Angle | undefined {
  const match = ANGLE.exec(text.trim());
  if (!match) {
    return undefined;
  }
  const [, prefix, sign, degrees, minutes, seconds, suffix] = match;
  const numbers = compact([degrees, minutes, seconds]).map(number =>
    number.replace(',', '.'),
  );
  const hasInnerFraction = numbers.slice(0, -1).join('').includes('.');
  if (hasInnerFraction || (prefix && suffix)) {
    return undefined;
  }
  return {
    parts: numbers.map(Number),
    hasMinusSign: sign === '-',
    direction: `${prefix}${suffix}`,
  };
}

export function hasValidMinutesAndSeconds({ parts }: Angle): boolean {
  return parts.slice(1).every(part => part < 60);
}

export function getAxis({ direction }: Angle): 'lat' | 'lon' | undefined {
  if (direction === '') {
    return undefined;
  }
  return direction === 'N' || direction === 'S' ? 'lat' : 'lon';
}

export function convertToDegrees(angle: Angle): number {
  const { parts, hasMinusSign, direction } = angle;
  const magnitude = sumBy(parts, (part, index) => part / 60 ** index);
  const isNegative = hasMinusSign || direction === 'S' || direction === 'W';
  return isNegative ? -magnitude : magnitude;
}
