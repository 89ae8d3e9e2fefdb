import type { MySpot } from '@sumbi/models/records';
import { createSearchIndex, searchItems } from '@sumbi/models/search';
import { useMemo } from 'react';
import { useAppStore, useFormatter } from '../common';

/** Returns the user's spots that match `query`, best first. A blank query matches all. */
export function useMySpotSearch(query: string): MySpot[] {
  const { getCountryName } = useFormatter();
  const spotsById = useAppStore('records', state => state.records.mySpot);
  const index = useMemo(
    () =>
      createSearchIndex([...spotsById.values()], spot => [
        [spot.name],
        [spot.countryCode && getCountryName(spot.countryCode), spot.notes],
      ]),
    [spotsById, getCountryName],
  );
  return useMemo(() => searchItems(index, query), [index, query]);
}
