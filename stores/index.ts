import { createApiClient } from '../services/api-client';
import type { DeviceServices } from '../services/device-services';
import { openLocalStorage } from '../services/local-storage';
import { createAccountStore } from './account-store';
import { createAchievementsStore } from './achievements-store';
import { createCatalogStore } from './catalog-store';
import { createConditionsStore } from './conditions-store';
import { createDeviceStore } from './device-store';
import { createExploreStore } from './explore-store';
import { createImportStore } from './import-store';
import { createLocationStore } from './location-store';
import { createMediaStore } from './media-store';
import { createMySpotConditionsStore } from './my-spot-conditions-store';
import { linkProfileSettings } from './profile-settings';
import { createRatingsStore } from './ratings-store';
import { createRecordsStore } from './records-store';
import { createReviewsStore } from './reviews-store';
import { createSettingsStore } from './settings-store';
import { createSignInStore } from './sign-in-store';
import { createToastStore } from './toast-store';
import { createUploadsStore } from './uploads-store';

/** Creates every store from device storage. Starts nothing: see `startBackgroundTasks`. */
export function createStores(deviceServices: DeviceServices) {
  const storage = openLocalStorage(deviceServices.keyValueStorage);
  const apiClient = createApiClient(deviceServices.httpClient);

  const account = createAccountStore({ storage, apiClient, deviceServices });
  const records = createRecordsStore({
    accountStore: account,
    apiClient,
    deviceServices,
  });
  const settings = createSettingsStore({
    storage,
    locale: deviceServices.locale,
  });
  const catalog = createCatalogStore({ storage, apiClient });
  const ratings = createRatingsStore({ storage, apiClient });
  linkProfileSettings(records, settings);
  const device = createDeviceStore();
  const media = createMediaStore({
    storage,
    accountStore: account,
    recordsStore: records,
    deviceServices,
  });
  const achievements = createAchievementsStore({
    recordsStore: records,
    catalogStore: catalog,
    deviceServices,
  });

  return {
    account,
    device,
    media,
    catalog,
    ratings,
    records,
    settings,
    achievements,
    conditions: createConditionsStore({ localStorage: storage, apiClient }),
    explore: createExploreStore({
      storage,
      reportError: deviceServices.reportError,
    }),
    import: createImportStore({
      accountStore: account,
      recordsStore: records,
      catalogStore: catalog,
      achievementsStore: achievements,
      deviceServices,
    }),
    location: createLocationStore({
      storage,
      locationService: deviceServices.location,
    }),
    mySpotConditions: createMySpotConditionsStore({
      accountStore: account,
      recordsStore: records,
      apiClient,
    }),
    reviews: createReviewsStore({
      storage,
      apiClient,
      ratingsStore: ratings,
      reportError: deviceServices.reportError,
    }),
    signIn: createSignInStore(),
    toast: createToastStore(),
    uploads: createUploadsStore({
      storage,
      apiClient,
      accountStore: account,
      deviceStore: device,
      mediaStore: media,
      recordsStore: records,
      deviceServices,
    }),
  };
}

export type Stores = ReturnType<typeof createStores>;
