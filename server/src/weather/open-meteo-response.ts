import {
  MISSING_MARINE_VALUES,
  type AtmosphereValues,
  type MarineValues,
  type WeatherSeries,
} from '@sumbi/models/conditions';
import { timeZoneSchema } from '@sumbi/models/geo';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';

interface Variable {
  name: string;
  unit: string;
  /** A value outside this physically plausible range counts as missing. */
  range: [min: number, max: number];
}

// prettier-ignore
export const FORECAST_VARIABLES: Record<keyof AtmosphereValues, Variable> = {
  airTempC:         { name: 'temperature_2m',     unit: '°C',       range: [-90, 60] },
  windSpeedMs:      { name: 'wind_speed_10m',     unit: 'm/s',      range: [0, 120] },
  windGustMs:       { name: 'wind_gusts_10m',     unit: 'm/s',      range: [0, 150] },
  windDirectionDeg: { name: 'wind_direction_10m', unit: '°',        range: [0, 360] },
  weatherCode:      { name: 'weather_code',       unit: 'wmo code', range: [0, 99] },
  precipitationMm:  { name: 'precipitation',      unit: 'mm',       range: [0, 500] },
  uvIndex:          { name: 'uv_index',           unit: '',         range: [0, 30] },
};

// prettier-ignore
export const MARINE_VARIABLES: Record<keyof MarineValues, Variable> = {
  waterTempC:       { name: 'sea_surface_temperature', unit: '°C',  range: [-5, 45] },
  waveHeightM:      { name: 'wave_height',             unit: 'm',   range: [0, 35] },
  wavePeriodS:      { name: 'wave_period',             unit: 's',   range: [0, 40] },
  waveDirectionDeg: { name: 'wave_direction',          unit: '°',   range: [0, 360] },
  swellHeightM:     { name: 'swell_wave_height',       unit: 'm',   range: [0, 35] },
  swellPeriodS:     { name: 'swell_wave_period',       unit: 's',   range: [0, 40] },
  currentSpeedMs:   { name: 'ocean_current_velocity',  unit: 'm/s', range: [0, 15] },
  seaLevelM:        { name: 'sea_level_height_msl',    unit: 'm',   range: [-15, 15] },
};

const valuesSchema = z.array(z.number().nullable());

export const marineResponseSchema = z.object({
  utc_offset_seconds: z.int(),
  hourly_units: z.record(z.string(), z.string()),
  hourly: z.object({ time: z.array(z.uint32()) }).catchall(valuesSchema),
});
type MarineResponse = z.infer<typeof marineResponseSchema>;

export const forecastResponseSchema = marineResponseSchema.extend({
  timezone: timeZoneSchema,
  daily: z.object({
    sunrise: z.array(z.uint32().nullable()),
    sunset: z.array(z.uint32().nullable()),
  }),
});
type ForecastResponse = z.infer<typeof forecastResponseSchema>;

function readColumn(
  response: MarineResponse,
  { name, unit, range: [min, max] }: Variable,
): (number | null)[] {
  const values = response.hourly[name] ?? [];
  const actualUnit = response.hourly_units[name];
  // A variable that the weather models lack has only nulls and the unit "undefined".
  if (actualUnit !== unit && values.some(value => value !== null)) {
    throw new Error(`${name} has unit "${actualUnit}"; expected "${unit}".`);
  }
  return values.map(value =>
    value !== null && value >= min && value <= max ? value : null,
  );
}

function readValuesByTime<Field extends string>(
  response: MarineResponse,
  variables: Record<Field, Variable>,
): Map<number, Record<Field, number | null>> {
  const columns = mapValues(variables, variable =>
    readColumn(response, variable),
  );
  // In a zone such as UTC+5:30, the timestamps are shifted onto whole local hours.
  const shiftS = response.utc_offset_seconds % 3600;
  return new Map(
    response.hourly.time.map((timeS, index) => [
      (timeS + shiftS) * 1000,
      mapValues(columns, column => column[index] ?? null),
    ]),
  );
}

/** Joins one location's two responses by timestamp. Throws if a variable has an unexpected unit. */
export function joinResponses(
  forecast: ForecastResponse,
  marine: MarineResponse | undefined,
): WeatherSeries {
  const atmosphereByTime = readValuesByTime(forecast, FORECAST_VARIABLES);
  const marineByTime = marine && readValuesByTime(marine, MARINE_VARIABLES);
  return {
    timeZone: forecast.timezone,
    hours: [...atmosphereByTime].map(([timeMs, atmosphereValues]) => ({
      timeMs,
      ...atmosphereValues,
      ...(marineByTime?.get(timeMs) ?? MISSING_MARINE_VALUES),
    })),
    sunTimes: forecast.daily.sunrise.flatMap((sunriseS, index) => {
      const sunsetS = forecast.daily.sunset[index];
      return sunriseS && sunsetS
        ? [{ sunriseMs: sunriseS * 1000, sunsetMs: sunsetS * 1000 }]
        : [];
    }),
  };
}
