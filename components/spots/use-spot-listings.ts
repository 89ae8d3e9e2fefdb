import type { Spot } from '@sumbi/models/catalog';
import { createSpotListings, type SpotListing } from '@sumbi/models/explore';
import type { Position } from '@sumbi/models/geo';
import { useMemo } from 'react';
import { useAppStore } from '../common';

/** Adds conditions to `spots`, and distances from `origin`, by default the user's position. */
export function useSpotListings(
  spots: readonly Spot[],
  origin?: Position,
): SpotListing[] {
  const conditionsBySpotId = useAppStore(
    'conditions',
    state => state.viewsBySpotId,
  );
  const ratingsBySpotId = useAppStore(
    'ratings',
    state => state.ratingsBySpotId,
  );
  const nowMs = useAppStore('conditions', state => state.nowMs);
  const position = useAppStore('location', state => origin ?? state.position);
  return useMemo(
    () =>
      createSpotListings(spots, {
        conditionsBySpotId,
        ratingsBySpotId,
        nowMs,
        origin: position,
      }),
    [spots, conditionsBySpotId, ratingsBySpotId, nowMs, position],
  );
}
