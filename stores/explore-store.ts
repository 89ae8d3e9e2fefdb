import {
  EMPTY_FILTERS,
  type SpotFilters,
  type SpotSort,
} from '@sumbi/models/explore';
import { WORLD_REGION, type MapRegion } from '@sumbi/models/map';
import { createStore } from 'zustand/vanilla';
import type { LocalStorage } from '../services/local-storage';

const REGION_KEY = 'exploreRegion';

export interface ExploreState {
  view: 'map' | 'list';
  query: string;
  filters: SpotFilters;
  /** The sort without a query. */
  browseSort: SpotSort;
  /** The sort of the current search. Each search starts with `relevance`. */
  searchSort: SpotSort;
  /** The last viewed region. It is the only state that survives a restart. */
  region: MapRegion;
  setView(view: ExploreState['view']): void;
  setQuery(query: string): void;
  setSort(sort: SpotSort): void;
  setRegion(region: MapRegion): void;
  updateFilters(changes: Partial<SpotFilters>): void;
  clearQueryAndFilters(): void;
  /** Replaces the query and the filters, so that Explore shows every spot where the species lives. */
  filterBySpecies(speciesId: string): void;
}

function hasQuery({ query }: ExploreState): boolean {
  return query.trim() !== '';
}

export function createExploreStore({
  storage,
  reportError,
}: {
  storage: LocalStorage;
  reportError(error: unknown): void;
}) {
  return createStore<ExploreState>((set, get) => ({
    view: 'map',
    query: '',
    filters: EMPTY_FILTERS,
    browseSort: 'distance',
    searchSort: 'relevance',
    region: storage.readValue<MapRegion>(REGION_KEY) ?? WORLD_REGION,

    setView: view => set({ view }),
    setQuery: query =>
      set(hasQuery(get()) ? { query } : { query, searchSort: 'relevance' }),
    setSort: sort =>
      set(hasQuery(get()) ? { searchSort: sort } : { browseSort: sort }),
    updateFilters: changes =>
      set({ filters: { ...get().filters, ...changes } }),
    clearQueryAndFilters: () => set({ query: '', filters: EMPTY_FILTERS }),
    filterBySpecies: speciesId =>
      set({ query: '', filters: { ...EMPTY_FILTERS, speciesId } }),

    setRegion(region) {
      set({ region });
      try {
        storage.writeValue(REGION_KEY, region);
      } catch (error) {
        // Panning must keep working on a phone whose storage is full.
        reportError(error);
      }
    },
  }));
}
