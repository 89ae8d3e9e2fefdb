import {
  clampDuration,
  getMediaKind,
  selectMediaFiles,
  type SelectionError,
} from '@sumbi/models/media';
import { keyBy, memoize, omit } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { DeviceServices, Unsubscribe } from '../services/device-services';
import type { LocalStorage } from '../services/local-storage';
import {
  createLocalFile,
  EMPTY_DRAFT,
  isDraftEmpty,
  parseFileName,
  removeDraftItem,
  type LocalFile,
  type MediaDraft,
  type PickedFile,
  type PickerFailure,
  type PickerSource,
} from '../services/media';
import { openOwnerStorage } from '../services/sync';
import type { AccountStore } from './account-store';
import type { RecordsStore } from './records-store';

const DRAFTS_KEY = 'mediaDrafts';

export type AttachmentError = PickerFailure | SelectionError;

/** The media files on this phone, and the editors' unsaved changes to them. A failed write throws. */
export interface MediaState {
  /** By media id. */
  localFiles: Record<string, LocalFile>;
  /** By the key that the editor chooses. An empty draft is absent. */
  drafts: Record<string, MediaDraft>;
  /** The draft that is waiting for the picker, which can take long to download or convert files. */
  pickingDraftKey: string | null;
  /** Opens the picker and adds up to `maxCount` files to a draft. Resolves to the reasons for omitting any. */
  attachFiles(
    draftKey: string,
    source: PickerSource,
    maxCount: number,
  ): Promise<AttachmentError[]>;
  removeItem(draftKey: string, mediaId: string): void;
  saveDraft(draftKey: string, logId: string): void;
  discardDraft(draftKey: string): void;
  /** Loads `localFiles`, then deletes each file that becomes unused, until the returned function is called. */
  startFileTracking(): Unsubscribe;
}

export function createMediaStore({
  storage,
  accountStore,
  recordsStore,
  deviceServices: { media, createUuid, reportError },
}: {
  storage: LocalStorage;
  accountStore: AccountStore;
  recordsStore: RecordsStore;
  deviceServices: Pick<DeviceServices, 'media' | 'createUuid' | 'reportError'>;
}) {
  const store = createStore<MediaState>()(() => ({
    localFiles: {},
    drafts: readDrafts(),
    pickingDraftKey: null,
    attachFiles,
    removeItem: (draftKey, mediaId) =>
      writeDraft(draftKey, removeDraftItem(getDraft(draftKey), mediaId)),
    saveDraft,
    discardDraft,
    startFileTracking,
  }));

  function readDrafts(): MediaState['drafts'] {
    return accountStore.getState().ownerStorage?.readValue(DRAFTS_KEY) ?? {};
  }

  function getDraft(draftKey: string): MediaDraft {
    return store.getState().drafts[draftKey] ?? EMPTY_DRAFT;
  }

  function writeDraft(draftKey: string, draft: MediaDraft): void {
    const otherDrafts = omit(store.getState().drafts, [draftKey]);
    const drafts = isDraftEmpty(draft)
      ? otherDrafts
      : { ...otherDrafts, [draftKey]: draft };
    accountStore.getState().ownerStorage?.writeValue(DRAFTS_KEY, drafts);
    store.setState({ drafts });
    deleteUnusedFiles();
  }

  function addLocalFiles(files: LocalFile[]): void {
    store.setState(({ localFiles }) => ({
      localFiles: { ...localFiles, ...keyBy(files, file => file.mediaId) },
    }));
  }

  async function attachFile(
    draftKey: string,
    { uri, mimeType, durationS }: PickedFile,
    createdAt: string,
  ): Promise<void> {
    const { account } = accountStore.getState();
    if (!account) {
      throw new Error('Attaching a file requires a signed-in account.');
    }
    const item = {
      id: createUuid(),
      kind: getMediaKind(mimeType),
      durationS: clampDuration(durationS),
      createdAt,
    };
    const localFile = createLocalFile(account.ownerId, item.id, mimeType);
    await media.importFile(uri, localFile.name);
    addLocalFiles([localFile]);
    // The draft can have been discarded in the meantime.
    if (store.getState().pickingDraftKey === draftKey) {
      const { addedItems, removedIds } = getDraft(draftKey);
      writeDraft(draftKey, { addedItems: [...addedItems, item], removedIds });
    }
  }

  async function attachFiles(
    draftKey: string,
    source: PickerSource,
    maxCount: number,
  ): Promise<AttachmentError[]> {
    store.setState({ pickingDraftKey: draftKey });
    try {
      const result = await media.pickFiles(source, maxCount);
      if (result.status !== 'picked') {
        return [result.status];
      }
      const { files, errors } = selectMediaFiles(result.files, maxCount);
      const startTimeMs = Date.now();
      for (const [index, file] of files.entries()) {
        // Distinct timestamps keep the items in the order of selection.
        const createdAt = new Date(startTimeMs + index).toISOString();
        await attachFile(draftKey, file, createdAt);
      }
      return errors;
    } finally {
      store.setState({ pickingDraftKey: null });
      deleteUnusedFiles();
    }
  }

  function discardDraft(draftKey: string): void {
    store.setState({ pickingDraftKey: null });
    writeDraft(draftKey, EMPTY_DRAFT);
  }

  function saveDraft(draftKey: string, logId: string): void {
    const { addedItems, removedIds } = getDraft(draftKey);
    const { deleteRecords, saveRecords } = recordsStore.getState();
    // Deletions come first, so that a full log can have an item replaced.
    deleteRecords('mediaItem', removedIds);
    saveRecords(
      'mediaItem',
      addedItems.map(item => ({ ...item, logId })),
    );
    discardDraft(draftKey);
  }

  function listUnusedFiles(): LocalFile[] {
    const { localFiles, drafts } = store.getState();
    const { records, syncErrors } = recordsStore.getState();
    const currentOwnerId = accountStore.getState().account?.ownerId;
    const draftItems = Object.values(drafts).flatMap(draft => draft.addedItems);
    const usedIds = new Set([
      ...records.mediaItem.keys(),
      ...syncErrors.map(syncError => syncError.recordId),
      ...draftItems.map(item => item.id),
    ]);
    // An account whose session expired keeps its data while another one is signed in.
    const isOwnerErased = memoize(
      (ownerId: string) =>
        openOwnerStorage(storage, ownerId).listKeys('').length === 0,
    );
    return Object.values(localFiles).filter(({ ownerId, mediaId }) =>
      ownerId === currentOwnerId
        ? !usedIds.has(mediaId)
        : isOwnerErased(ownerId),
    );
  }

  /** A file whose deletion fails is listed and deleted again at the next launch. */
  function deleteUnusedFiles(): void {
    const files = listUnusedFiles();
    if (files.length > 0) {
      const mediaIds = files.map(file => file.mediaId);
      store.setState(({ localFiles }) => ({
        localFiles: omit(localFiles, mediaIds),
      }));
      files.forEach(file => media.deleteFile(file.name).catch(reportError));
    }
  }

  function startFileTracking(): Unsubscribe {
    media
      .listFileNames()
      .then(fileNames => addLocalFiles(fileNames.map(parseFileName)))
      .then(deleteUnusedFiles)
      .catch(reportError);

    return recordsStore.subscribe((state, previous) => {
      if (
        state.records.mediaItem !== previous.records.mediaItem ||
        state.syncErrors !== previous.syncErrors
      ) {
        // Deferred: at sign-in the records change before the account's drafts are loaded.
        queueMicrotask(deleteUnusedFiles);
      }
    });
  }

  accountStore.subscribe((state, previous) => {
    if (state.ownerStorage !== previous.ownerStorage) {
      store.setState({ drafts: readDrafts() });
      deleteUnusedFiles();
      media.clearImageCache().catch(reportError);
    }
  });
  return store;
}

export type MediaStore = ReturnType<typeof createMediaStore>;
