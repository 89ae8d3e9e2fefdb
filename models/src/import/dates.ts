import { addMinutes, MINUTES_PER_DAY } from '../time';

export const DATE_ORDERS = ['DMY', 'MDY', 'YMD'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface ParsedDate {
  /** The digits of the day, month and year, in the order written. */
  parts: string[];
  /** Undefined if the notation does not determine it, as in "03/04/2025". */
  order?: DateOrder;
  /** The text after the date. */
  timeText: string;
}

const MINUTES_PER_HALF_DAY = 12 * 60;

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);
const MONTH_NAME_PATTERN = new RegExp(`(${MONTH_NAMES.join('|')})[a-z]*`);
const WEEKDAY_PATTERN =
  /\(\D{1,3}\)|\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]*|.요일|.曜日|星期.|周./;
const DATE_PATTERN =
  /^(\d{1,4})[-/., 年년]+(\d{1,2})[-/., 月월]+(\d{1,4})(?![\d:])[.,日号일]?(.*)$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})(?!\d)(.*)$/;
const SERIAL_DATE_PATTERN = /^\d{5}([.,]\d+)?$/;
const SERIAL_TIME_PATTERN = /^0[.,]\d+$/;
/** Day 0 of spreadsheet serial dates. */
const SERIAL_EPOCH = '1899-12-30T00:00';
/** A two-digit year from this one on is in the 1900s. */
const CENTURY_PIVOT_YEAR = 50;

const ISO_DATE_TIME_PATTERN = /^(\d{4}-\d\d-\d\dT\d\d:\d\d)(:\d\d)?$/;
const AM_PATTERN = /a\.?m\.?|오전|午前|上午|早上|中午(?=11)/;
const PM_PATTERN = /p\.?m\.?|오후|午後|下午|晚上|中午(?!11)/;
const UTC_OFFSET_PATTERN = /(z|utc|gmt)?([+-]\d{1,2}(:?\d{2})?)?$/;
const TIME_PATTERNS = [
  /^(\d{1,2}):(\d{1,2})(?::\d{1,2}(?:[.,]\d+)?)?$/,
  /^(\d{1,2})[.h]?(\d{2})$/,
  /^(\d{2})(\d{2})\d{2}$/,
  /^(\d{1,2})[時时点시](?:(\d{1,2})[分분]?(?:\d{1,2}[秒초])?)?$/,
];

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** A spreadsheet saves a date or time without a cell format as a number of days. */
function convertSerialNumber(text: string): string {
  const dayCount = Number(text.replace(',', '.'));
  return addMinutes(SERIAL_EPOCH, Math.round(dayCount * MINUTES_PER_DAY));
}

export function parseDate(text: string): ParsedDate | undefined {
  const normalizedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, ' ')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .trim();
  if (SERIAL_DATE_PATTERN.test(normalizedText)) {
    return parseDate(convertSerialNumber(normalizedText));
  }

  const monthNameIndex = normalizedText.search(MONTH_NAME_PATTERN);
  const numericText = normalizedText
    .replace(
      MONTH_NAME_PATTERN,
      (_name, prefix) => ` ${MONTH_NAMES.indexOf(prefix) + 1} `,
    )
    .trim();
  const match =
    DATE_PATTERN.exec(numericText) ?? COMPACT_DATE_PATTERN.exec(numericText);
  if (!match) {
    return undefined;
  }
  const date = {
    parts: match.slice(1, 4),
    timeText: match[4]!.trim().replace(/^t/, ''),
  };
  if (/^(\d{4}|\d+ ?[年년])/.test(numericText)) {
    return { ...date, order: 'YMD' };
  }
  if (monthNameIndex >= 0) {
    return { ...date, order: monthNameIndex === 0 ? 'MDY' : 'DMY' };
  }
  return date;
}

/** Returns "YYYY-MM-DD", or undefined if no such day exists. `defaultOrder` applies if `date` has no order. */
export function convertDate(
  date: ParsedDate,
  defaultOrder?: DateOrder,
): string | undefined {
  const order = date.order ?? defaultOrder;
  if (!order) {
    return undefined;
  }
  const yearText = date.parts[order.indexOf('Y')]!;
  const month = Number(date.parts[order.indexOf('M')]);
  const day = Number(date.parts[order.indexOf('D')]);
  const century = Number(yearText) < CENTURY_PIVOT_YEAR ? '20' : '19';
  const year = yearText.length === 2 ? century + yearText : yearText;
  const utcDate = new Date(Date.UTC(Number(year), month - 1, day));
  const isValid =
    year.length === 4 &&
    utcDate.getUTCMonth() === month - 1 &&
    utcDate.getUTCDate() === day;
  return isValid ? `${year}-${padNumber(month)}-${padNumber(day)}` : undefined;
}

/** Returns "HH:mm" as written: seconds and a UTC offset are ignored. */
export function parseTime(text: string): string | undefined {
  const normalizedText = text.normalize('NFKC').toLowerCase();
  if (SERIAL_TIME_PATTERN.test(normalizedText)) {
    return convertSerialNumber(normalizedText).slice(-'HH:mm'.length);
  }
  const isAm = AM_PATTERN.test(normalizedText);
  const isPm = PM_PATTERN.test(normalizedText);
  const digits = normalizedText
    .replace(AM_PATTERN, '')
    .replace(PM_PATTERN, '')
    .replace(/\s/g, '')
    .replace(/[半반]$/, '30')
    .replace(UTC_OFFSET_PATTERN, '');
  const isWholeHour = (isAm || isPm) && /^\d{1,2}$/.test(digits);
  const [, hourText, minuteText = '0'] = isWholeHour
    ? [digits, digits]
    : TIME_PATTERNS.find(pattern => pattern.test(digits))?.exec(digits) ?? [];
  const hour = Number(hourText);
  const minute = Number(minuteText);
  const hourOfDay = isAm || isPm ? (hour % 12) + (isPm ? 12 : 0) : hour;
  return hour < 24 && minute < 60
    ? `${padNumber(hourOfDay)}:${padNumber(minute)}`
    : undefined;
}

/** A dive can pass midnight, or 12:59 on a 12-hour clock. Returns NaN if either time is unreadable. */
export function getElapsedMin(startText: string, endText: string): number {
  const [startMin = NaN, endMin = NaN] = [startText, endText].map(text => {
    const [hour, minute] = parseTime(text)?.split(':') ?? [];
    return Number(hour) * 60 + Number(minute);
  });
  return (endMin - startMin + MINUTES_PER_DAY) % MINUTES_PER_HALF_DAY;
}

/**
 * Returns a log's `dateTime`, not yet validated, or an empty string for unreadable text.
 * `timeText` takes precedence over a time in `dateText`. Without either, the time is 00:00.
 */
export function parseDateTime(
  dateText: string,
  timeText = '',
  defaultOrder?: DateOrder,
): string {
  // The common case skips normalization, which is a tenth of a large import's time.
  const isoMatch = ISO_DATE_TIME_PATTERN.exec(`${dateText}T${timeText}`);
  if (isoMatch) {
    return isoMatch[1]!;
  }
  const date = parseDate(dateText);
  const isoDate = date && convertDate(date, defaultOrder);
  const time = parseTime(timeText || date?.timeText || '00:00');
  return isoDate && time ? `${isoDate}T${time}` : '';
}
