import { z } from 'zod';
import { conditionsSchema } from '../conditions';
import type { Position } from '../geo';

/** A cell is 0.05° wide, about 5 km. */
const CELLS_PER_DEGREE = 20;

/** The rounded position whose weather a My Spot shows. The weather source never sees the exact one. */
export interface WeatherCell extends Position {
  id: string;
}

function roundToCell(degrees: number): number {
  return Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
}

export function getWeatherCell(position: Position): WeatherCell {
  const lat = roundToCell(position.lat);
  const lon = roundToCell(position.lon);
  return { id: `${lat},${lon}`, lat, lon };
}

/** The response of `GET /v1/my-spots/:id/conditions`. */
export const mySpotConditionsSchema = conditionsSchema.extend({
  /** Differs from the cell of the phone's record until a move of the spot is synced. */
  cellId: z.string(),
});
export type MySpotConditions = z.infer<typeof mySpotConditionsSchema>;
