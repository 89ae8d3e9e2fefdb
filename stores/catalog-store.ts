import type { Achievement, Species, Spot } from '@sumbi/models/catalog';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../services/api-client';
import { openCatalogLists } from '../services/catalog-lists';
import type { LocalStorage } from '../services/local-storage';

export interface CatalogState {
  spots: Spot[];
  spotsById: ReadonlyMap<string, Spot>;
  species: Species[];
  speciesById: ReadonlyMap<string, Species>;
  achievements: Achievement[];
  /** Rejects with a `RequestError` and keeps the current data if the server is unreachable. */
  refreshCatalog(): Promise<void>;
}

function indexById<Item extends { id: string }>(
  items: Item[],
): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

export function createCatalogStore({
  storage,
  apiClient,
}: {
  storage: LocalStorage;
  apiClient: ApiClient;
}) {
  const lists = openCatalogLists(storage, apiClient);
  const getSpotState = () => ({
    spots: lists.spots.getItems(),
    spotsById: indexById(lists.spots.getItems()),
  });
  const getSpeciesState = () => ({
    species: lists.species.getItems(),
    speciesById: indexById(lists.species.getItems()),
  });

  return createStore<CatalogState>(set => ({
    ...getSpotState(),
    ...getSpeciesState(),
    achievements: lists.achievements.getItems(),

    async refreshCatalog() {
      // Species come first, because spots refer to them.
      if (await lists.species.refreshItems()) {
        set(getSpeciesState());
      }
      if (await lists.spots.refreshItems()) {
        set(getSpotState());
      }
      if (await lists.achievements.refreshItems()) {
        set({ achievements: lists.achievements.getItems() });
      }
    },
  }));
}
