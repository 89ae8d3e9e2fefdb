import type { Position } from '@sumbi/models/geo';
import {
  getResultsRegion,
  getSurroundingRegion,
  hasPanned,
  type MapRegion,
} from '@sumbi/models/map';
import { hasPosition } from '@sumbi/models/my-spots';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAppStore, type MapViewHandle } from '../common';
import type { ExploreResults } from './use-explore-results';

/** Selects the region to which the map animates. */
export function useMapCamera(results: ExploreResults) {
  const region = useAppStore('explore', state => state.region);
  const userPosition = useAppStore('location', state => state.position);
  const [initialRegion] = useState(region);
  const mapRef = useRef<MapViewHandle>(null);
  const shownSearchKeyRef = useRef('');
  // The species filter moves the map as a query does. The other filters keep the current region.
  const searchKey = results.query + (results.filters.speciesId ?? '');
  const listSpots = () => [
    ...results.mySpots.filter(hasPosition),
    ...results.listings.map(({ spot }) => spot),
  ];

  function showRegion(newRegion: MapRegion) {
    mapRef.current?.animateToRegion(newRegion);
  }

  function showSurroundingRegion(position: Position) {
    showRegion(getSurroundingRegion(position, listSpots()));
  }

  /** Does nothing if the search is unchanged, so that new scores do not undo a pan. */
  function showSearchResults() {
    const isNewSearch =
      searchKey !== '' && searchKey !== shownSearchKeyRef.current;
    shownSearchKeyRef.current = searchKey;
    const resultsRegion = isNewSearch && getResultsRegion(listSpots());
    if (resultsRegion) {
      showRegion(resultsRegion);
    }
  }

  const showFirstPosition = useEffectEvent(() => {
    if (userPosition && searchKey === '' && !hasPanned(initialRegion, region)) {
      showSurroundingRegion(userPosition);
    }
  });
  const hasUserPosition = userPosition !== undefined;
  useEffect(() => showFirstPosition(), [hasUserPosition]);

  return {
    mapRef,
    initialRegion,
    showRegion,
    showSurroundingRegion,
    showSearchResults,
  };
}
