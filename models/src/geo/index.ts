import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** WGS84 coordinates in degrees. */
export interface Position {
  lat: number;
  lon: number;
}

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .refine(isTimeZone, 'Expected an IANA time zone name');

export const hemisphereSchema = z.enum(['north', 'south']);
export type Hemisphere = z.infer<typeof hemisphereSchema>;

export function getHemisphere(lat: number): Hemisphere {
  return lat < 0 ? 'south' : 'north';
}

const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Position, to: Position): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      lonSine ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
