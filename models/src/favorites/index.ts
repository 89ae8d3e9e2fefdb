import { orderBy } from 'es-toolkit';
import type { Spot } from '../catalog';
import type { Favorite } from '../records';

/** Returns the spots of `favorites`, most recently added first, without those withdrawn from the catalogue. */
export function listFavoriteSpots(
  favorites: Iterable<Favorite>,
  spotsById: ReadonlyMap<string, Spot>,
): Spot[] {
  return orderBy([...favorites], ['createdAt'], ['desc']).flatMap(
    ({ spotId }) => spotsById.get(spotId) ?? [],
  );
}
