import { EMPTY_FILTERS } from '@sumbi/models/explore';
import { expect, test, vi } from 'vitest';
import { createMemoryStorage } from '../dev/stand-ins/memory-storage';
import { openLocalStorage } from '../services/local-storage';
import { createExploreStore } from './explore-store';

function setUpStore() {
  const storage = openLocalStorage(createMemoryStorage());
  const { getState } = createExploreStore({ storage, reportError: vi.fn() });
  return { storage, getState };
}

test('filtering by a species replaces the query and the other filters', () => {
  const { getState } = setUpStore();
  getState().setQuery('jeju');
  getState().updateFilters({ difficulties: ['beginner'] });

  getState().filterBySpecies('whale-shark');

  expect(getState()).toMatchObject({
    query: '',
    filters: { ...EMPTY_FILTERS, speciesId: 'whale-shark' },
  });
});

test('a sort chosen during a search ends with that search', () => {
  const { getState } = setUpStore();
  getState().setQuery('jeju');
  getState().setSort('score');

  getState().setQuery('');
  getState().setQuery('b');

  expect(getState()).toMatchObject({
    browseSort: 'distance',
    searchSort: 'relevance',
  });
});

test('the map still pans when storage is full', () => {
  const { storage, getState } = setUpStore();
  const region = { lat: 33, lon: 126, latDelta: 1, lonDelta: 1 };
  vi.spyOn(storage, 'writeValue').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  getState().setRegion(region);

  expect(getState().region).toEqual(region);
});
