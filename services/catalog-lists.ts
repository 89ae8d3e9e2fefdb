import { createListSchema } from '@sumbi/models/api';
import {
  achievementSchema,
  speciesSchema,
  spotSchema,
} from '@sumbi/models/catalog';
import type { z } from 'zod';
import bundledAchievements from '../catalog/build/achievements.json';
import bundledSpecies from '../catalog/build/species.json';
import bundledSpots from '../catalog/build/spots.json';
import type { ApiClient } from './api-client';
import type { LocalStorage } from './local-storage';

interface Snapshot<Item> {
  etag: string | undefined;
  items: Item[];
}

/** Opens each list from the last download, or from the bundled snapshot if there has been none. */
export function openCatalogLists(storage: LocalStorage, apiClient: ApiClient) {
  function openList<Item>(
    name: string,
    itemSchema: z.ZodType<Item>,
    bundledSnapshot: Snapshot<unknown>,
  ) {
    const storageKey = `catalog/${name}`;
    // The catalogue build validated the bundled snapshot with the same schema.
    let snapshot =
      storage.readValue<Snapshot<Item>>(storageKey) ??
      (bundledSnapshot as Snapshot<Item>);

    return {
      getItems: () => snapshot.items,

      /** Resolves to true if the list changed. */
      async refreshItems(): Promise<boolean> {
        const response = await apiClient.fetchIfModified(
          `/v1/${name}`,
          createListSchema(itemSchema),
          snapshot.etag,
        );
        if (response) {
          const newSnapshot = {
            etag: response.etag,
            items: response.body.items,
          };
          storage.writeValue(storageKey, newSnapshot);
          snapshot = newSnapshot;
        }
        return response !== undefined;
      },
    };
  }

  return {
    spots: openList('spots', spotSchema, bundledSpots),
    species: openList('species', speciesSchema, bundledSpecies),
    achievements: openList(
      'achievements',
      achievementSchema,
      bundledAchievements,
    ),
  };
}
