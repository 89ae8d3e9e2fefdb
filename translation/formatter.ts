import type { Position } from '@sumbi/models/geo';
import {
  localizeText,
  type Language,
  type LocalizedText,
} from '@sumbi/models/language';
import {
  convertToDisplay,
  getDisplayUnit,
  type Measure,
  type UnitSystem,
} from '@sumbi/models/units';
import { memoize, round } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { COUNTRY_NAMES } from '../services/country-names';
import type { DeviceLocale } from '../services/device-services';

const DATE_STYLES = {
  /** 9:10 */
  time: { hour: 'numeric', minute: '2-digit' },
  /** Thu */
  weekday: { weekday: 'short' },
  /** Thursday */
  longWeekday: { weekday: 'long' },
  /** J */
  narrowMonth: { month: 'narrow' },
  /** Jan */
  month: { month: 'short' },
  /** January */
  longMonth: { month: 'long' },
  /** Jan 7 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Thu, Jan 7 */
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Jan 7, 9:10 */
  monthDayTime: {
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
  /** January 2027 */
  yearMonth: { year: 'numeric', month: 'long' },
  /** Jan 7, 2027 */
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Jan 7, 2027, 9:10 */
  dateTime: {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Distances of at least this value have no decimal. */
const INTEGER_DISTANCE_KM = 10;

/** Xiaomi devices report a system property that need not be a valid region subtag. */
const REGION_SUBTAG = /^([a-z]{2}|\d{3})$/i;

/** iOS would use the region's calendar, such as 2570 BE for 2027 in Thailand. */
const NON_GREGORIAN_COUNTRY_CODES = ['AF', 'IR', 'SA', 'TH'];

function getDateLocaleTag(language: Language, countryCode: string): string {
  // Without the script, a device in Taiwan or Hong Kong would select Traditional characters.
  if (language === 'zh') {
    return 'zh-Hans';
  }
  const isRegionSupported =
    REGION_SUBTAG.test(countryCode) &&
    !NON_GREGORIAN_COUNTRY_CODES.includes(countryCode);
  return isRegionSupported ? `${language}-${countryCode}` : language;
}

interface FormatterOptions {
  language: Language;
  units: UnitSystem;
  locale: DeviceLocale;
  t: TFunction;
}

/** Converts stored values to text in the user's language, units and date format. */
export function createFormatter({
  language,
  units,
  locale,
  t,
}: FormatterOptions) {
  const localeTag = getDateLocaleTag(language, locale.countryCode);
  const numberFormat = new Intl.NumberFormat(language, {
    maximumFractionDigits: 2,
  });

  // Constructing a DateTimeFormat is slow on Hermes.
  const getDateFormat = memoize(
    ({ style, timeZone }: { style: DateStyle; timeZone?: string }) =>
      new Intl.DateTimeFormat(localeTag, {
        ...DATE_STYLES[style],
        // On Android, the default matcher replaces a tag that ICU lacks, such as ko-US, with the device's locale.
        localeMatcher: 'lookup',
        hourCycle: locale.uses24HourClock ? 'h23' : 'h12',
        timeZone,
      }),
    { getCacheKey: ({ style, timeZone }) => `${style} ${timeZone}` },
  );

  function formatValue(
    measure: Measure,
    metricValue: number,
    decimalCount?: number,
  ): string {
    return numberFormat.format(
      convertToDisplay(measure, metricValue, units, decimalCount),
    );
  }

  function getUnitSymbol(measure: Measure): string {
    return getDisplayUnit(measure, units).symbol;
  }

  /** "18.5 m". `decimalCount` replaces the unit's own precision. */
  function formatMeasure(
    measure: Measure,
    metricValue: number,
    decimalCount?: number,
  ): string {
    return `${formatValue(measure, metricValue, decimalCount)} ${getUnitSymbol(
      measure,
    )}`;
  }

  function getCountryName(countryCode: string): string {
    return localizeText(
      COUNTRY_NAMES[countryCode] ?? { en: countryCode },
      language,
    );
  }

  return {
    language,
    units,
    formatMeasure,
    getUnitSymbol,
    getCountryName,
    localizeText: (text: LocalizedText) => localizeText(text, language),
    formatNumber: (value: number) => numberFormat.format(value),

    /** "4.0". Every supported language uses a decimal point. */
    formatRating: (ratingAvg: number) => round(ratingAvg, 1).toFixed(1),

    /** "3–18 m" */
    formatRange: (
      measure: Measure,
      minValue: number,
      maxValue: number,
      decimalCount?: number,
    ) =>
      `${formatValue(measure, minValue, decimalCount)}–${formatMeasure(
        measure,
        maxValue,
        decimalCount,
      )}`,

    formatDistance: (distanceKm: number) =>
      formatMeasure(
        'distance',
        distanceKm,
        distanceKm < INTEGER_DISTANCE_KM ? 1 : 0,
      ),

    /** "45 min", "2 h" or "2 h 5 min" */
    formatDuration(durationMin: number): string {
      const hours = Math.floor(durationMin / 60);
      const minutes = durationMin % 60;
      if (hours === 0) {
        return t('common.minutes', { minutes });
      }
      return t(minutes === 0 ? 'common.hours' : 'common.hoursAndMinutes', {
        hours: numberFormat.format(hours),
        minutes,
      });
    },

    /** "Okinawa, Japan", or "Palau" alone where the region has the name of its country. */
    formatRegion({
      regionName,
      countryCode,
    }: {
      regionName: LocalizedText;
      countryCode: string;
    }): string {
      const region = localizeText(regionName, language);
      const country = getCountryName(countryCode);
      return region === country
        ? country
        : t('common.regionAndCountry', { region, country });
    },

    /** "26.4450° N, 127.7720° E", a form that map apps accept in every language. */
    formatCoordinates: ({ lat, lon }: Position) =>
      `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(
        lon,
      ).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`,

    /** Formats "2027-01-07" or "2027-01-07T09:10" as written, with no time zone conversion. */
    formatWallClock: (wallClock: string, style: DateStyle) =>
      getDateFormat({ style, timeZone: 'UTC' }).format(
        new Date(wallClock.includes('T') ? `${wallClock}Z` : wallClock),
      ),

    /** Formats an instant in `timeZone`, by default the device's. */
    formatInstant: (
      instant: string | number,
      style: DateStyle,
      timeZone?: string,
    ) => getDateFormat({ style, timeZone }).format(new Date(instant)),

    /** `month` is 1 to 12. */
    formatMonth: (
      month: number,
      style: 'narrowMonth' | 'month' | 'longMonth',
    ) =>
      getDateFormat({ style, timeZone: 'UTC' }).format(
        Date.UTC(2000, month - 1),
      ),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
