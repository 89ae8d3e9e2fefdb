import { createApiClient } from '../services/api-client';
import type { DeviceServices } from '../services/device-services';
import { openLocalStorage } from '../services/local-storage';
import { createCatalogStore } from './catalog-store';
import { createDeviceStore } from './device-store';
import { createLocationStore } from './location-store';
import { createSettingsStore } from './settings-store';
import { createToastStore } from './toast-store';

/** Creates every store from device storage. Starts nothing: see `startBackgroundTasks`. */
export function createStores(deviceServices: DeviceServices) {
  const storage = openLocalStorage(deviceServices.keyValueStorage);
  const apiClient = createApiClient(deviceServices.httpClient);

  return {
    catalog: createCatalogStore({ storage, apiClient }),
    device: createDeviceStore(),
    location: createLocationStore({
      storage,
      locationService: deviceServices.location,
    }),
    settings: createSettingsStore({ storage, locale: deviceServices.locale }),
    toast: createToastStore(),
  };
}

export type Stores = ReturnType<typeof createStores>;
