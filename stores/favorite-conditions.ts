import { listFavoriteSpots } from '@sumbi/models/favorites';
import type { Stores } from '.';

/** Stores the hourly forecasts and tides of the user's favorites for offline use. */
export function prefetchFavoriteConditions(stores: Stores): Promise<void> {
  const spots = listFavoriteSpots(
    stores.records.getState().records.favorite.values(),
    stores.catalog.getState().spotsById,
  );
  return stores.conditions
    .getState()
    .prefetchDetails(spots.map(spot => spot.id));
}
