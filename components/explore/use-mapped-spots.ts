import type { Spot } from '@sumbi/models/catalog';
import { hasPosition, type LocatedMySpot } from '@sumbi/models/my-spots';
import { useEffect, useEffectEvent, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useAppStore } from '../common';
import type { ExploreResults } from './use-explore-results';

const DEBOUNCE_MS = 300;

export type MappedSpot = Spot | LocatedMySpot;

export function isMySpot(spot: MappedSpot): spot is LocatedMySpot {
  return typeof spot.name === 'string';
}

/**
 * Returns the spots of `results` for clustering. It follows them once typing pauses and only while
 * `isEnabled`, and then calls `onUpdate`. The array keeps its identity if only order or scores change.
 */
export function useMappedSpots(
  results: ExploreResults,
  isEnabled: boolean,
  onUpdate: () => void,
): MappedSpot[] {
  const catalogSpots = useAppStore('catalog', state => state.spots);

  function listResultSpots(): MappedSpot[] {
    const resultSpots = new Set(results.listings.map(({ spot }) => spot));
    return [
      ...catalogSpots.filter(spot => resultSpots.has(spot)),
      ...results.mySpots.filter(hasPosition),
    ];
  }

  const [mappedSpots, setMappedSpots] = useState(listResultSpots);
  const updateSpots = useEffectEvent(() => {
    const resultSpots = listResultSpots();
    if (!shallow(resultSpots, mappedSpots)) {
      setMappedSpots(resultSpots);
    }
    onUpdate();
  });

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const timer = setTimeout(() => updateSpots(), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [results, isEnabled]);

  return mappedSpots;
}
