import {
  type AtmosphereValues,
  type MarineValues,
  type SunTimes,
} from '@sumbi/models/conditions';
import type { Position } from '@sumbi/models/geo';
import { DAY_MS, HOUR_MS } from '@sumbi/models/time';
import { clamp, round } from 'es-toolkit';

// Every value is a smooth function of position and time, so neighbouring spots
// agree and a later fetch continues the earlier forecast.

const TAU = 2 * Math.PI;
const YEAR_MS = 365.25 * DAY_MS;
const LUNAR_TIDE_PERIOD_MS = 12.42 * HOUR_MS;
const DIURNAL_TIDE_PERIOD_MS = 23.93 * HOUR_MS;

const WEATHER_BY_INSTABILITY = [
  { minInstability: 0.975, weatherCode: 95, precipitationMm: 4 },
  { minInstability: 0.92, weatherCode: 63, precipitationMm: 1.5 },
  { minInstability: 0.84, weatherCode: 80, precipitationMm: 0.4 },
  { minInstability: 0.7, weatherCode: 3, precipitationMm: 0 },
  { minInstability: 0.45, weatherCode: 2, precipitationMm: 0 },
];

/** Returns a value from 0 to 1 that varies over days and over a few degrees. */
function getNoise({ lat, lon }: Position, timeMs: number, seed: number) {
  const days = timeMs / DAY_MS;
  const slowWave = Math.sin(days * 0.83 + lat * 0.9 + lon * 0.37 + seed);
  const fastWave = Math.sin(days * 2.1 - lat * 2.3 + lon * 3.1 + seed * 7);
  return 0.5 + 0.32 * slowWave + 0.18 * fastWave;
}

/** Returns 1 on `peakDayOfYear` and −1 half a year later. */
function getAnnualCycle(timeMs: number, peakDayOfYear: number): number {
  return Math.cos((TAU * (timeMs - peakDayOfYear * DAY_MS)) / YEAR_MS);
}

/** Returns 1 at `peakHour` of local solar time and −1 twelve hours later. */
function getDailyCycle({ lon }: Position, timeMs: number, peakHour: number) {
  return Math.cos((TAU * (timeMs / HOUR_MS + lon / 15 - peakHour)) / 24);
}

/** Returns 1 in late summer and −1 in late winter at mid-latitudes, and 0 at the equator. */
function getSeason({ lat }: Position, timeMs: number): number {
  return clamp(lat / 35, -1, 1) * getAnnualCycle(timeMs, 228);
}

function getWaterTempC(position: Position, timeMs: number): number {
  const annualMeanC = 29 - 30 * Math.sin((TAU * position.lat) / 360) ** 2;
  const anomalyC = getNoise(position, timeMs / 4, 1);
  return Math.max(
    -1.8,
    annualMeanC + 3 * getSeason(position, timeMs) + anomalyC,
  );
}

/** From 0 to about 1.4. Storms are rare, and strongest in a mid-latitude winter. */
function getStormIntensity(position: Position, timeMs: number): number {
  const climate =
    0.6 + Math.abs(position.lat) / 100 - 0.2 * getSeason(position, timeMs);
  return climate * getNoise(position, timeMs, 2) ** 2.5;
}

function getWindSpeedMs(position: Position, timeMs: number): number {
  const seaBreezeMs = 1.6 * getDailyCycle(position, timeMs, 14);
  return 3.4 + 10 * getStormIntensity(position, timeMs) + seaBreezeMs;
}

export function getAtmosphereValues(
  position: Position,
  timeMs: number,
): AtmosphereValues {
  const instability = getNoise(position, timeMs, 3);
  const weather = WEATHER_BY_INSTABILITY.find(
    ({ minInstability }) => instability >= minInstability,
  );
  const season = getSeason(position, timeMs);
  const airTempC =
    getWaterTempC(position, timeMs) -
    1.5 +
    2.5 * season +
    2.5 * getDailyCycle(position, timeMs, 14);
  const noonUvIndex = Math.max(0, 12 - Math.abs(position.lat) / 7 + 3 * season);
  const sunHeight = Math.max(0, getDailyCycle(position, timeMs, 12));
  const windSpeedMs = getWindSpeedMs(position, timeMs);
  return {
    airTempC: round(airTempC, 1),
    windSpeedMs: round(windSpeedMs, 2),
    windGustMs: round(windSpeedMs * (1.2 + 0.4 * instability), 1),
    windDirectionDeg: Math.round(360 * getNoise(position, timeMs, 4)),
    weatherCode: weather?.weatherCode ?? 0,
    precipitationMm: weather?.precipitationMm ?? 0,
    uvIndex: round(noonUvIndex * sunHeight * (1 - instability / 2), 1),
  };
}

export function getMarineValues(
  position: Position,
  timeMs: number,
): MarineValues {
  const swellHeightM =
    0.3 + 2.3 * getStormIntensity(position, timeMs - 6 * HOUR_MS);
  const windWaveHeightM = 0.11 * getWindSpeedMs(position, timeMs);
  const swellPeriodS = 6 + 8 * getNoise(position, timeMs, 5);
  const tidePhase = (TAU * timeMs) / LUNAR_TIDE_PERIOD_MS + position.lon / 9;
  const diurnalTideM = 0.2 * Math.sin((TAU * timeMs) / DIURNAL_TIDE_PERIOD_MS);
  return {
    waterTempC: round(getWaterTempC(position, timeMs), 1),
    waveHeightM: round(Math.hypot(swellHeightM, windWaveHeightM), 2),
    wavePeriodS: round(swellPeriodS * 0.8, 1),
    waveDirectionDeg: Math.round(360 * getNoise(position, timeMs / 2, 6)),
    swellHeightM: round(swellHeightM, 2),
    swellPeriodS: round(swellPeriodS, 1),
    currentSpeedMs: round(
      0.7 * getNoise(position, timeMs, 7) * Math.abs(Math.cos(tidePhase)),
      2,
    ),
    seaLevelM: round(0.6 * Math.sin(tidePhase) + diurnalTideM, 2),
  };
}

/** Solves the sunrise equation for the solar day whose noon is on the UTC day of `utcMidnightMs`. */
export function getSunTimes(
  { lat, lon }: Position,
  utcMidnightMs: number,
): SunTimes {
  const noonMs = utcMidnightMs + (12 - lon / 15) * HOUR_MS;
  const declination = (23.44 / 360) * TAU * getAnnualCycle(noonMs, 171);
  const hourAngle = Math.acos(
    clamp(-Math.tan((TAU * lat) / 360) * Math.tan(declination), -1, 1),
  );
  const halfDayMs = (hourAngle / TAU) * DAY_MS;
  return {
    sunriseMs: Math.round(noonMs - halfDayMs),
    sunsetMs: Math.round(noonMs + halfDayMs),
  };
}
