import { changePageSchema } from '@sumbi/models/records';
import { random } from 'es-toolkit';
import { RequestError, type ApiClient } from '../api-client';
import type { Mutation } from './mutation';
import { createMutationRequest } from './mutation-requests';
import { isRejection } from './rejection';
import type { Replica } from './replica';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

/** `offline` means that the server was unreachable and `failed` covers every other error. Both are retried. */
export type SyncStatus = 'idle' | 'syncing' | 'offline' | 'failed';

/** Exponential backoff. The jitter spreads the phones' retries after an outage. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1);
  return Math.min(delayMs, MAX_RETRY_DELAY_MS) * random(0.5, 1);
}

/** Creates the sync of one session. It runs one sync at a time and one request at a time. */
export function createSyncEngine({
  apiClient,
  replica,
  onStatusChange,
  reportError,
}: {
  apiClient: ApiClient;
  replica: Replica;
  onStatusChange(status: SyncStatus): void;
  reportError(error: unknown): void;
}) {
  let isStopped = false;
  let isSyncRequested = false;
  let activeSync: Promise<void> | undefined;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function assertRunning(): void {
    if (isStopped) {
      throw new Error('The sync engine is stopped.');
    }
  }

  /** After a stop, the API client can hold another account's token and the replica can be erased. */
  async function sendRequestUnlessStopped<Result>(
    sendRequest: () => Promise<Result>,
  ): Promise<Result> {
    assertRunning();
    return sendRequest().finally(assertRunning);
  }

  /** Sends the queue up to the first rejected mutation, which it returns. */
  async function sendMutations(): Promise<
    { mutation: Mutation; error: RequestError } | undefined
  > {
    for (
      let mutation = replica.getUnsentMutation();
      mutation;
      mutation = replica.getUnsentMutation()
    ) {
      const request = createMutationRequest(mutation);
      try {
        await sendRequestUnlessStopped(() => apiClient.sendCommand(request));
      } catch (error) {
        if (isRejection(error)) {
          return { mutation, error };
        }
        throw error;
      }
      replica.acknowledgeMutation();
    }
  }

  async function pullChanges(): Promise<'complete' | 'newEpoch'> {
    const cursor = replica.getCursor();
    const path = `/v1/changes?sinceRevision=${cursor?.revision ?? 0}`;
    const page = await sendRequestUnlessStopped(() =>
      apiClient.sendRequest({ method: 'GET', path }, changePageSchema),
    );
    if (page.epoch !== cursor?.epoch) {
      replica.startEpoch(page.epoch);
      // A page from revision 0 is valid in any epoch, so the first pull need not repeat it.
      if (!cursor) {
        replica.applyChangePage(page);
      }
      return 'newEpoch';
    }
    replica.applyChangePage(page);
    return page.nextCursor ? pullChanges() : 'complete';
  }

  async function exchangeChanges(): Promise<void> {
    const rejection = await sendMutations();
    // A rejection counts only after the pull: in a new epoch, its cause can be a
    // lost record that the phone is about to restore.
    if ((await pullChanges()) === 'newEpoch') {
      return exchangeChanges();
    }
    replica.removeAcknowledgedMutations();
    if (rejection) {
      replica.rejectMutation(rejection.mutation, rejection.error);
    }
    if (replica.getUnsentMutation()) {
      return exchangeChanges();
    }
  }

  function handleFailure(error: unknown): void {
    failureCount += 1;
    retryTimer = setTimeout(syncRecords, getRetryDelayMs(failureCount));
    if (error instanceof RequestError) {
      onStatusChange(error.code === 'networkError' ? 'offline' : 'failed');
    } else {
      reportError(error);
      onStatusChange('failed');
    }
  }

  async function runRequestedSyncs(): Promise<void> {
    while (isSyncRequested && !isStopped) {
      isSyncRequested = false;
      clearTimeout(retryTimer);
      try {
        onStatusChange('syncing');
        await exchangeChanges();
        failureCount = 0;
        onStatusChange('idle');
      } catch (error) {
        if (!isStopped) {
          handleFailure(error);
        }
      }
    }
    activeSync = undefined;
  }

  /** Syncs at once, or after the sync in progress. Resolves when that attempt ends, even in failure. */
  function syncRecords(): Promise<void> {
    isSyncRequested = true;
    // Starting in a microtask lets consecutive saves share one sync.
    activeSync ??= Promise.resolve().then(runRequestedSyncs);
    return activeSync;
  }

  function stopSync(): void {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { syncRecords, stopSync };
}

export type SyncEngine = ReturnType<typeof createSyncEngine>;
