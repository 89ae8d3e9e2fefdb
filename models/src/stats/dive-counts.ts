import { countBy, range } from 'es-toolkit';
import { type NumberedDive } from '../logbook';
import { getMonth, getYear, getYearMonth } from '../time';

const MONTHS_PER_YEAR = 12;

function addMonths(yearMonth: string, monthCount: number): string {
  const date = new Date(`${yearMonth}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getYearMonth(date.toISOString());
}

/** Counts January to December, each summed over all years of `dives`. */
export function countDivesByCalendarMonth(dives: readonly NumberedDive[]) {
  const counts = countBy(dives, ({ log }) => getMonth(log.dateTime));
  return range(1, MONTHS_PER_YEAR + 1).map(month => ({
    month,
    diveCount: counts[month] ?? 0,
  }));
}

/**
 * Counts the 12 months up to `currentYearMonth`, or up to the newest dive if that is
 * outside them. `dives` must be ordered from oldest to newest, and not empty.
 */
export function countDivesByRecentMonth(
  dives: readonly NumberedDive[],
  currentYearMonth: string,
) {
  const listMonthsUpTo = (lastYearMonth: string) =>
    range(1 - MONTHS_PER_YEAR, 1).map(offset =>
      addMonths(lastYearMonth, offset),
    );
  const newestYearMonth = getYearMonth(dives.at(-1)!.log.dateTime);
  const recentMonths = listMonthsUpTo(currentYearMonth);
  const yearMonths = recentMonths.includes(newestYearMonth)
    ? recentMonths
    : listMonthsUpTo(newestYearMonth);

  const counts = countBy(dives, ({ log }) => getYearMonth(log.dateTime));
  return yearMonths.map(yearMonth => ({
    yearMonth,
    month: getMonth(yearMonth),
    diveCount: counts[yearMonth] ?? 0,
  }));
}

/** Counts the years that have dives, newest first. */
export function countDivesByYear(dives: readonly NumberedDive[]) {
  const counts = countBy(dives, ({ log }) => getYear(log.dateTime));
  return Object.entries(counts)
    .map(([year, diveCount]) => ({ year, diveCount }))
    .sort((a, b) => Number(b.year) - Number(a.year));
}
