import type { Position } from '../geo';
import type { MySpot } from '../records';

export type LocatedMySpot = MySpot & Position;

export function hasPosition(spot: MySpot): spot is LocatedMySpot {
  return spot.lat !== null && spot.lon !== null;
}
