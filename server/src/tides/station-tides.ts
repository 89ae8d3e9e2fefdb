import {
  FORECAST_DAY_COUNT,
  type TidePrediction,
} from '@sumbi/models/conditions';
import type { Position } from '@sumbi/models/geo';
import { DAY_MS } from '@sumbi/models/time';
import { round } from 'es-toolkit';
import { z } from 'zod';

/** A more distant station can lie on another coast, or another sea. */
const MAX_STATION_DISTANCE_KM = 50;

// The stations that neaps returns have this property, but their type omits it.
const attributedStationSchema = z.object({ attribution: z.string() });

/** Loads neaps lazily, because it takes about 0.3 s and 110 MB. */
export function loadTideLibrary() {
  return import('neaps');
}

/**
 * Predicts the tides of all forecast days at the nearest harmonic station whose licence
 * allows commercial use. Returns null if none lies within `MAX_STATION_DISTANCE_KM`.
 */
export async function predictStationTides(
  { lat, lon }: Position,
  nowMs: number,
): Promise<TidePrediction | null> {
  const { stationsNear } = await loadTideLibrary();
  const [station] = stationsNear({
    lat,
    lon,
    maxDistance: MAX_STATION_DISTANCE_KM,
    maxResults: 1,
    filter: ({ kind, license }) => kind === 'tide' && license.commercial_use,
  });
  if (!station) {
    return null;
  }
  // Whole UTC days, with a margin that covers the local days of every time zone.
  const utcMidnightMs = nowMs - (nowMs % DAY_MS);
  const timeSpan = {
    start: new Date(utcMidnightMs - DAY_MS),
    end: new Date(utcMidnightMs + (FORECAST_DAY_COUNT + 1) * DAY_MS),
  };
  const { timeline } = station.getTimelinePrediction({
    ...timeSpan,
    timeFidelity: 3600,
  });
  const { extremes } = station.getExtremesPrediction(timeSpan);
  return {
    station: {
      name: station.name,
      distanceKm: round(station.distance ?? 0, 1),
      attribution: attributedStationSchema.parse(station).attribution,
    },
    levels: timeline.map(({ time, level }) => ({
      timeMs: time.getTime(),
      levelM: level,
    })),
    extremes: extremes.map(({ time, level, high }) => ({
      timeMs: time.getTime(),
      levelM: level,
      type: high ? 'high' : 'low',
    })),
  };
}
