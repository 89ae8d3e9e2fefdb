import { round } from 'es-toolkit';
import { convertToMetric, type Measure } from '../units';

export type Quantity =
  | 'depth'
  | 'temperature'
  | 'weight'
  | 'pressure'
  | 'duration'
  | 'tankVolume'
  | 'oxygen';

interface UnitDefinition {
  quantity: Quantity;
  /** Matches the unit's spellings in lower case, without spaces. */
  pattern: RegExp;
  /** Converts to the unit of the log's field. */
  convertValue(value: number): number;
}

function defineUnit(
  quantity: Quantity,
  spellings: string,
  convertValue = (value: number) => value,
): UnitDefinition {
  return { quantity, pattern: new RegExp(`^(${spellings})$`), convertValue };
}

function defineImperialUnit(quantity: Quantity & Measure, spellings: string) {
  return defineUnit(quantity, spellings, value =>
    convertToMetric(quantity, value, 'imperial'),
  );
}

/** Includes the look-alikes "º" and "˚", as NFKC normalizes them. */
const DEGREE_SPELLINGS = '(°|o|\u030A|deg)?';

const UNITS = {
  m: defineUnit('depth', 'm|meters?|metres?|m[sf]w|미터|メートル|米'),
  ft: defineImperialUnit('depth', "ft|feet|foot|f[sf]w|'|피트|フィート|英尺"),
  C: defineUnit('temperature', `${DEGREE_SPELLINGS}c|celsius|도|度|摄氏度`),
  F: defineImperialUnit(
    'temperature',
    `${DEGREE_SPELLINGS}f|fahrenheit|华氏度`,
  ),
  kg: defineUnit('weight', 'kgs?|kilos?|킬로|キロ|公斤|千克'),
  lb: defineImperialUnit('weight', 'lbs?|pounds?|파운드|ポンド|磅'),
  bar: defineUnit('pressure', 'bars?|바|バール|気圧|巴'),
  psi: defineImperialUnit('pressure', 'psi'),
  MPa: defineUnit('pressure', 'mpa', value => round(value * 10, 4)),
  h: defineUnit(
    'duration',
    'h|hrs?|hours?|hh?:mm(:ss)?|시간|時間|小时',
    value => value * 60,
  ),
  min: defineUnit(
    'duration',
    "m|mins?|minutes?|'|mm?:ss|min:sec|분|分|分間|分钟",
  ),
  s: defineUnit('duration', 's|secs?|seconds?|초|秒', value => value / 60),
  L: defineUnit('tankVolume', 'l|liters?|litres?|리터|リットル|升'),
  // Converting cubic feet of gas needs the tank's rated pressure, which no table states.
  cuft: defineUnit('tankVolume', 'cuft|cf|ft3|cubicfeet', () => NaN),
  '%': defineUnit('oxygen', '%'),
};

export type Unit = keyof typeof UNITS;
const UNIT_NAMES = Object.keys(UNITS) as Unit[];

/** The units in which a dive has values above 1,000, so that "3,000" and "3.000" are thousands. */
const LARGE_VALUE_UNITS: Unit[] = ['psi', 's'];

const SINGLE_GROUP_PATTERN = /^[1-9]\d?[.,]\d{3}$/;
const GROUP_SEPARATOR_PATTERN =
  /,(?=\d{3}\.\d+$)|\.(?=\d{3},\d+$)|[ '](?=\d{3}([.,]\d+)?$)/;
const QUANTITY_PATTERN =
  /^([+-]?[.,]?\d(?:[\d.,' ]*\d)?(?:e[+-]?\d+)?)\s*(\D*)$/;

export function findUnit(text: string, quantity?: Quantity): Unit | undefined {
  const spelling = text.normalize('NFKC').toLowerCase().replace(/[\s.]/g, '');
  return UNIT_NAMES.find(
    name =>
      (!quantity || UNITS[name].quantity === quantity) &&
      UNITS[name].pattern.test(spelling),
  );
}

/** Splits "25,5 m (84 ft)" into "25,5" and "m". Returns undefined unless `text` has one number. */
export function splitQuantity(
  text: string,
): { numberText: string; unitText: string } | undefined {
  const [, numberText, unitText = ''] =
    QUANTITY_PATTERN.exec(
      text
        .normalize('NFKC')
        .toLowerCase()
        .replace(/^[−–]/, '-')
        .replace(/\s*\([^()]*\)$|°$/, ''),
    ) ?? [];
  return numberText === undefined ? undefined : { numberText, unitText };
}

function parseNumber(text: string, unit: Unit): number {
  if (LARGE_VALUE_UNITS.includes(unit) && SINGLE_GROUP_PATTERN.test(text)) {
    return Number(text.replace(/[.,]/, ''));
  }
  return Number(text.replace(GROUP_SEPARATOR_PATTERN, '').replace(',', '.'));
}

/**
 * Converts `text` to the unit of the log's field. A unit in `text` takes precedence
 * over `defaultUnit`. Returns NaN if the number or the unit is unknown.
 */
export function parseQuantity(
  text: string,
  quantity: Quantity,
  defaultUnit?: Unit,
): number {
  const parts = splitQuantity(text);
  const unit = parts?.unitText
    ? findUnit(parts.unitText, quantity)
    : defaultUnit;
  return parts && unit
    ? UNITS[unit].convertValue(parseNumber(parts.numberText, unit))
    : NaN;
}

/**
 * Splits "25:20 min" into [25, 20]. `unit` is that of the first part, if `text` determines it. A spreadsheet
 * saves the minutes and seconds "25:20" as "25:20:00", so a third part of 0 does not imply hours.
 */
export function splitClockDuration(
  text: string,
): { parts: number[]; unit?: Unit } | undefined {
  const [, digits, unitText = ''] =
    /^(\d+(?::[0-5]\d){1,2})(?:[.,]\d+)?\s*(\D*)$/.exec(
      text.normalize('NFKC'),
    ) ?? [];
  const unit = findUnit(unitText, 'duration');
  if (!digits || (unitText && !unit)) {
    return undefined;
  }
  const parts = digits.split(':').map(Number);
  return { parts, unit: parts[2] ? 'h' : unit };
}

/** The unit of the first number, for each notation that does not state it. */
export interface DurationUnits {
  /** "45" */
  duration?: Unit;
  /** "1:05" */
  twoPartDuration?: Unit;
  /** "1:05:00" */
  threePartDuration?: Unit;
}

/** Parses "45", "51 min", "1 h 5 min" and "25:20". Returns NaN for other text. */
export function parseDurationMin(text: string, units: DurationUnits): number {
  const clockDuration = splitClockDuration(text);
  if (clockDuration) {
    const [first = 0, second = 0, third] = clockDuration.parts;
    const unit =
      clockDuration.unit ??
      (third === undefined ? units.twoPartDuration : units.threePartDuration);
    const value = first + second / 60 + (third ?? 0) / 3600;
    return unit ? round(UNITS[unit].convertValue(value), 4) : NaN;
  }
  const [, firstTerm, otherTerms] =
    /^(\d+\s*[^\d\s.,(e'-]+)\s*(\d.*)$/i.exec(text.normalize('NFKC')) ?? [];
  if (firstTerm && otherTerms) {
    // "1h05" omits the unit of its minutes.
    const isAfterHours = findUnit(firstTerm.replace(/\d/g, '')) === 'h';
    return (
      parseQuantity(firstTerm, 'duration') +
      parseDurationMin(otherTerms, { duration: isAfterHours ? 'min' : 's' })
    );
  }
  return parseQuantity(text, 'duration', units.duration);
}
