import type { Species, Spot } from '@sumbi/models/catalog';
import {
  EMPTY_FILTERS,
  filterListings,
  listAvailableSorts,
  matchSpots,
  selectMatches,
  sortListings,
  type SpotFilters,
  type SpotListing,
  type SpotSort,
} from '@sumbi/models/explore';
import type { MySpot } from '@sumbi/models/records';
import { isEqual } from 'es-toolkit';
import { useDeferredValue, useMemo } from 'react';
import { useAppStore, useFormatter } from '../common';
import { useMySpotSearch } from '../my-spots';
import { useSpotListings, useSpotSearchIndex } from '../spots';

export interface ExploreResults {
  /** The query and filters that produced `listings`. They can lag the controls by a frame. */
  query: string;
  filters: SpotFilters;
  listings: SpotListing[];
  /** The user's spots that match the query. Any filter hides them, because they lack most filtered facts. */
  mySpots: MySpot[];
  sort: SpotSort;
  availableSorts: SpotSort[];
  matchedSpeciesBySpot: ReadonlyMap<Spot, Species> | undefined;
}

/** Each step is memoized separately, so that a keystroke repeats only the search. */
export function useExploreResults(): ExploreResults {
  const { language, units } = useFormatter();
  const spots = useAppStore('catalog', state => state.spots);
  const query = useDeferredValue(
    useAppStore('explore', state => state.query.trim()),
  );
  const filters = useDeferredValue(
    useAppStore('explore', state => state.filters),
  );
  const hasQuery = query !== '';
  const chosenSort = useAppStore('explore', state =>
    hasQuery ? state.searchSort : state.browseSort,
  );

  const listings = useSpotListings(spots);
  const availableSorts = useMemo(
    () => listAvailableSorts(listings, hasQuery),
    [listings, hasQuery],
  );
  const sort = availableSorts.includes(chosenSort) ? chosenSort : 'name';
  const sortedListings = useMemo(
    () => sortListings(listings, sort, language),
    [listings, sort, language],
  );
  const filteredListings = useMemo(
    () => filterListings(sortedListings, filters, units),
    [sortedListings, filters, units],
  );
  const searchIndex = useSpotSearchIndex();
  const mySpots = useMySpotSearch(query);

  return useMemo(() => {
    const matches = query === '' ? undefined : matchSpots(searchIndex, query);
    return {
      query,
      filters,
      sort,
      availableSorts,
      mySpots: isEqual(filters, EMPTY_FILTERS) ? mySpots : [],
      matchedSpeciesBySpot: matches?.speciesBySpot,
      listings: matches
        ? selectMatches(filteredListings, matches, sort)
        : filteredListings,
    };
  }, [
    searchIndex,
    filteredListings,
    query,
    filters,
    sort,
    availableSorts,
    mySpots,
  ]);
}
