import type { MediaItem } from '@sumbi/models/records';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../services/api-client';
import type { DeviceServices, Unsubscribe } from '../services/device-services';
import type { LocalStorage } from '../services/local-storage';
import {
  createUploader,
  type MediaSource,
  type UploadAttempts,
  type Uploader,
} from '../services/media';
import type { AccountStore } from './account-store';
import type { createDeviceStore } from './device-store';
import type { MediaStore } from './media-store';
import type { RecordsStore } from './records-store';

const WIFI_ONLY_KEY = 'uploadsOnWifiOnly';
const MEDIA_PATH = '/v1/media';

export interface UploadsState {
  attempts: UploadAttempts;
  /** The base URL of the uploaded files, with the headers of the current session. */
  mediaEndpoint: MediaSource;
  /** A setting of this phone, not of the account. */
  isWifiOnly: boolean;
  setWifiOnly(isWifiOnly: boolean): void;
  retryUpload(mediaId: string): void;
  /** Uploads each saved item as soon as it is allowed, until the returned function is called. */
  startUploads(): Unsubscribe;
}

export function createUploadsStore({
  storage,
  apiClient,
  accountStore,
  deviceStore,
  mediaStore,
  recordsStore,
  deviceServices,
}: {
  storage: LocalStorage;
  apiClient: ApiClient;
  accountStore: AccountStore;
  deviceStore: ReturnType<typeof createDeviceStore>;
  mediaStore: MediaStore;
  recordsStore: RecordsStore;
  deviceServices: Pick<DeviceServices, 'media' | 'subscribeToForeground'>;
}) {
  let activeUploader: Uploader | undefined;

  const store = createStore<UploadsState>()(set => ({
    attempts: {},
    mediaEndpoint: apiClient.getResource(MEDIA_PATH),
    isWifiOnly: storage.readValue<boolean>(WIFI_ONLY_KEY) ?? false,
    setWifiOnly(isWifiOnly) {
      storage.writeValue(WIFI_ONLY_KEY, isWifiOnly);
      set({ isWifiOnly });
      activeUploader?.resumeUploads();
    },
    retryUpload: mediaId => activeUploader?.retryUpload(mediaId),
    startUploads,
  }));

  function canUpload(): boolean {
    const { isOnline, isWifi } = deviceStore.getState();
    return (
      accountStore.getState().sessionStatus === 'active' &&
      isOnline &&
      (isWifi || !store.getState().isWifiOnly)
    );
  }

  function listItems(): MediaItem[] {
    const { records, pendingIds } = recordsStore.getState();
    return Object.keys(mediaStore.getState().localFiles)
      .filter(mediaId => !pendingIds.mediaItem.has(mediaId))
      .flatMap(mediaId => records.mediaItem.get(mediaId) ?? []);
  }

  function startUploads(): Unsubscribe {
    const uploader = createUploader({
      canUpload,
      listItems,
      sendFile: (mediaId, options) =>
        deviceServices.media.uploadFile({
          fileName: mediaStore.getState().localFiles[mediaId]!.name,
          target: apiClient.getResource(`${MEDIA_PATH}/${mediaId}/content`),
          ...options,
        }),
      onAttemptsChange: attempts => store.setState({ attempts }),
      // The pull delivers the item's new status, and detects an expired session.
      onUploadEnd: recordsStore.getState().syncRecords,
    });
    activeUploader = uploader;
    uploader.updateUploads();

    const stopFunctions = [
      mediaStore.subscribe(uploader.updateUploads),
      recordsStore.subscribe(uploader.updateUploads),
      accountStore.subscribe(uploader.resumeUploads),
      deviceServices.subscribeToForeground(uploader.resumeUploads),
      deviceStore.subscribe((state, previous) => {
        if (
          state.isOnline !== previous.isOnline ||
          state.isWifi !== previous.isWifi
        ) {
          uploader.resumeUploads();
        }
      }),
      uploader.stopUploads,
    ];
    return () => stopFunctions.forEach(stop => stop());
  }

  accountStore.subscribe(() =>
    store.setState({ mediaEndpoint: apiClient.getResource(MEDIA_PATH) }),
  );
  return store;
}
