import type { Difficulty, Spot } from '../catalog';
import {
  CONDITIONS_TTL_MS,
  type Conditions,
  type ConditionsSummary,
} from './conditions';
import { buildDayForecast, summarizeDay } from './day-forecast';
import { listLocalDays } from './local-days';
import { getUtcOffsetMin } from './local-time';
import { selectScore, type DiveScore } from './score';
import { getDayTide, type TidePrediction } from './tides';
import { listWarnings } from './warnings';
import {
  findHour,
  getRecentRainMm,
  hasThunderstorm,
  type WeatherSeries,
} from './weather-series';
import { getWeatherType } from './weather-type';

/** A position whose conditions are derived. Every catalogue `Spot` is one. */
export interface ConditionsSite
  extends Pick<Spot, 'id' | 'lat' | 'lon' | 'waterType' | 'entryTypes'> {
  /** Null selects the time zone that the weather source reports. */
  timeZone: string | null;
  difficulty: Difficulty | null;
}

/** The result of one weather fetch for a site. */
export interface WeatherRecord {
  fetchedAt: Date;
  series: WeatherSeries;
  modelScore: DiveScore | null;
}

export function isWeatherFresh(fetchedAt: Date, nowMs: number): boolean {
  return nowMs - fetchedAt.getTime() < CONDITIONS_TTL_MS;
}

/** Returns null if the series does not cover `nowMs`. */
export function buildConditionsSummary(
  site: ConditionsSite,
  { fetchedAt, series, modelScore }: WeatherRecord,
  nowMs: number,
): ConditionsSummary | null {
  const timeZone = site.timeZone ?? series.timeZone;
  const hour = findHour(series, nowMs);
  const days = listLocalDays(series, timeZone, nowMs);
  const [today] = days;
  if (!hour || !today) {
    return null;
  }
  const hasShoreEntry = site.entryTypes.includes('shore');
  return {
    spotId: site.id,
    fetchedAt: fetchedAt.toISOString(),
    validAt: new Date(hour.timeMs).toISOString(),
    utcOffsetMin: getUtcOffsetMin(hour.timeMs, timeZone),
    waterTempC: hour.waterTempC,
    airTempC: hour.airTempC,
    waveHeightM: hour.waveHeightM,
    windSpeedMs: hour.windSpeedMs,
    ...selectScore(hour, isWeatherFresh(fetchedAt, nowMs) ? modelScore : null),
    warnings: listWarnings({
      ...hour,
      recentRainMm: getRecentRainMm(series, hour.timeMs),
      hasShoreEntry,
      hasThunderstormNow: hasThunderstorm(hour),
      hasThunderstormInDay: today.hours.some(hasThunderstorm),
    }),
    forecast: days.map(day => summarizeDay(day, series, hasShoreEntry)),
  };
}

/** Returns null if the series does not cover `nowMs`. */
export function buildConditions(
  site: ConditionsSite,
  record: WeatherRecord,
  tides: TidePrediction,
  nowMs: number,
): Omit<Conditions, 'source'> | null {
  const { series } = record;
  const summary = buildConditionsSummary(site, record, nowMs);
  const hour = findHour(series, nowMs);
  if (!summary || !hour) {
    return null;
  }
  const days = listLocalDays(series, site.timeZone ?? series.timeZone, nowMs);
  return {
    ...summary,
    wavePeriodS: hour.wavePeriodS,
    waveDirectionDeg: hour.waveDirectionDeg,
    windGustMs: hour.windGustMs,
    windDirectionDeg: hour.windDirectionDeg,
    weather: getWeatherType(hour.weatherCode),
    forecast: days.map((day, index) => ({
      ...buildDayForecast(day, summary.forecast[index]!, nowMs),
      tide: getDayTide(tides, day),
    })),
    tideStation: tides.station,
  };
}
