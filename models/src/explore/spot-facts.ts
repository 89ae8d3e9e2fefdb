import type { Spot } from '../catalog';
import { getDistanceKm } from '../geo';
import { localizeText, type Language } from '../language';

const LOCAL_LANGUAGES: Record<string, Language> = {
  CN: 'zh',
  HK: 'zh',
  JP: 'ja',
  KR: 'ko',
  TW: 'zh',
};

const MAX_NEARBY_SPOT_COUNT = 4;
const MAX_NEARBY_SPOT_DISTANCE_KM = 150;

/** Inclusive. `lastMonth` is the smaller one in a range that spans the new year. */
export interface MonthRange {
  firstMonth: number;
  lastMonth: number;
}

/**
 * Returns the name that local operators use, which is the English one outside East Asia.
 * Null if it is also the name in `language`.
 */
export function getLocalName(spot: Spot, language: Language): string | null {
  const localLanguage = LOCAL_LANGUAGES[spot.countryCode] ?? 'en';
  const localName = localizeText(spot.name, localLanguage);
  return localName === localizeText(spot.name, language) ? null : localName;
}

/** Returns the other spots within a day trip of `origin`, nearest first. */
export function findNearbySpots(origin: Spot, spots: readonly Spot[]): Spot[] {
  return spots
    .filter(spot => spot.id !== origin.id)
    .map(spot => ({ spot, distanceKm: getDistanceKm(origin, spot) }))
    .filter(({ distanceKm }) => distanceKm <= MAX_NEARBY_SPOT_DISTANCE_KM)
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .slice(0, MAX_NEARBY_SPOT_COUNT)
    .map(({ spot }) => spot);
}

function shiftMonthNumber(month: number, offset: number): number {
  return ((month + offset + 11) % 12) + 1;
}

export function isWholeYear(months: readonly number[]): boolean {
  return months.length === 12;
}

/** Groups consecutive months. A whole year has no first month and gives no range. */
export function listMonthRanges(months: readonly number[]): MonthRange[] {
  return months
    .filter(month => !months.includes(shiftMonthNumber(month, -1)))
    .map(firstMonth => {
      let lastMonth = firstMonth;
      while (months.includes(shiftMonthNumber(lastMonth, 1))) {
        lastMonth = shiftMonthNumber(lastMonth, 1);
      }
      return { firstMonth, lastMonth };
    });
}
