import { z } from 'zod';
import { HOUR_MS, MINUTES_PER_DAY } from '../time';
import { SCORE_REASONS, SCORE_SOURCES } from './score';
import { WARNINGS } from './warnings';
import { WEATHER_TYPES } from './weather-type';

export const FORECAST_DAY_COUNT = 7;

/** How long fetched weather, and the model score derived from it, stay fresh. */
export const CONDITIONS_TTL_MS = HOUR_MS;

const measurementSchema = z.number().nullable();
const scoreSchema = z.int().min(0).max(100).nullable();
const scoreReasonSchema = z.enum(SCORE_REASONS).nullable();
const warningsSchema = z.array(z.enum(WARNINGS));
const weatherSchema = z.enum(WEATHER_TYPES).nullable();
/** Minutes since midnight on the wall clock at the spot. */
const minuteOfDaySchema = z.int().min(0).max(MINUTES_PER_DAY);

const hourForecastSchema = z.object({
  minuteOfDay: minuteOfDaySchema,
  isDaylight: z.boolean(),
  score: scoreSchema,
  /** Dangers only: cautions apply to a whole day. */
  warnings: warningsSchema,
  waveHeightM: measurementSchema,
  windSpeedMs: measurementSchema,
  weather: weatherSchema,
});
export type HourForecast = z.infer<typeof hourForecastSchema>;

const timeWindowSchema = z.object({
  startMinute: minuteOfDaySchema,
  endMinute: minuteOfDaySchema,
});
export type TimeWindow = z.infer<typeof timeWindowSchema>;

const tideLevelSchema = z.object({
  minuteOfDay: minuteOfDaySchema,
  levelM: z.number(),
});

const dayTideSchema = z.object({
  levels: z.array(tideLevelSchema),
  /** Empty without a tide station, where `levels` is only an approximate trend. */
  extremes: z.array(tideLevelSchema.extend({ type: z.enum(['high', 'low']) })),
});
export type DayTide = z.infer<typeof dayTideSchema>;

const tideStationSchema = z.object({
  name: z.string(),
  distanceKm: z.number(),
  attribution: z.string(),
});
export type TideStation = z.infer<typeof tideStationSchema>;

const daySummarySchema = z.object({
  /** The local date at the spot, as YYYY-MM-DD. */
  date: z.iso.date(),
  score: scoreSchema,
  scoreReason: scoreReasonSchema,
  warnings: warningsSchema,
  waveHeightMaxM: measurementSchema,
});
export type DaySummary = z.infer<typeof daySummarySchema>;

const dayForecastSchema = daySummarySchema.extend({
  windSpeedMaxMs: measurementSchema,
  waterTempC: measurementSchema,
  airTempMinC: measurementSchema,
  airTempMaxC: measurementSchema,
  precipitationMm: measurementSchema,
  uvIndexMax: measurementSchema,
  weather: weatherSchema,
  /** From sunrise to sunset. Null in polar day and polar night. */
  daylight: timeWindowSchema.nullable(),
  bestWindow: timeWindowSchema.nullable(),
  hours: z.array(hourForecastSchema),
  tide: dayTideSchema.nullable(),
});
export type DayForecast = z.infer<typeof dayForecastSchema>;

const linkSchema = z.url({ protocol: /^https$/ });

const weatherSourceSchema = z.object({
  name: z.string(),
  url: linkSchema.nullable(),
  license: z
    .object({ name: z.string(), url: linkSchema, attribution: z.string() })
    .nullable(),
});
export type WeatherSource = z.infer<typeof weatherSourceSchema>;

/** Parsing full conditions with this schema reduces them to their summary. */
export const conditionsSummarySchema = z.object({
  spotId: z.string(),
  /** When the weather was fetched from its source. */
  fetchedAt: z.iso.datetime(),
  /** The start of the hour that the current values describe. */
  validAt: z.iso.datetime(),
  utcOffsetMin: z.int(),
  waterTempC: measurementSchema,
  airTempC: measurementSchema,
  waveHeightM: measurementSchema,
  windSpeedMs: measurementSchema,
  score: scoreSchema,
  scoreReason: scoreReasonSchema,
  scoreSource: z.enum(SCORE_SOURCES),
  warnings: warningsSchema,
  forecast: z.array(daySummarySchema),
});
export type ConditionsSummary = z.infer<typeof conditionsSummarySchema>;

/** The response of `GET /v1/conditions`. */
export const conditionsListSchema = z.object({
  items: z.array(conditionsSummarySchema),
  source: weatherSourceSchema,
});
export type ConditionsList = z.infer<typeof conditionsListSchema>;

/** The response of `GET /v1/spots/:id/conditions`. */
export const conditionsSchema = conditionsSummarySchema.extend({
  wavePeriodS: measurementSchema,
  waveDirectionDeg: measurementSchema,
  windGustMs: measurementSchema,
  windDirectionDeg: measurementSchema,
  weather: weatherSchema,
  forecast: z.array(dayForecastSchema),
  tideStation: tideStationSchema.nullable(),
  source: weatherSourceSchema,
});
export type Conditions = z.infer<typeof conditionsSchema>;
