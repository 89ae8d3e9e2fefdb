import type { Spot } from '@sumbi/models/catalog';
import { useEffect, useEffectEvent, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useAppStore } from '../common';
import type { ExploreResults } from './use-explore-results';

const DEBOUNCE_MS = 300;

/**
 * Returns the spots of `results` for clustering. It follows them once typing pauses and only while
 * `isEnabled`, and then calls `onUpdate`. The array keeps its identity if only order or scores change.
 */
export function useMappedSpots(
  results: ExploreResults,
  isEnabled: boolean,
  onUpdate: () => void,
): Spot[] {
  const catalogSpots = useAppStore('catalog', state => state.spots);

  function listResultSpots(): Spot[] {
    const resultSpots = new Set(results.listings.map(({ spot }) => spot));
    return catalogSpots.filter(spot => resultSpots.has(spot));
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
