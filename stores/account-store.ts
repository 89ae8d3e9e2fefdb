import {
  accountStatusSchema,
  emailSchema,
  sessionResponseSchema,
  type Profile,
  type SessionResponse,
} from '@sumbi/models/accounts';
import type { Language } from '@sumbi/models/language';
import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { ApiClient, RequestError } from '../services/api-client';
import type { DeviceServices } from '../services/device-services';
import type { LocalStorage } from '../services/local-storage';
import { openOwnerStorage, type OwnerStorage } from '../services/sync';

const ACCOUNT_KEY = 'account';

export interface Account {
  /** Names the account's data on this phone. The server's id of the account is `profile.id`. */
  ownerId: string;
  email: string;
  /** Shown until the first pull delivers the profile record. */
  initialProfile: Profile;
}

/** While the session is `restoring` or `expired`, the account's records stay usable but do not sync. */
export type SessionStatus = 'guest' | 'restoring' | 'active' | 'expired';

/** An action that calls the server rejects with a `RequestError`. */
export interface AccountState {
  account: Account | null;
  /** For drafts and other personal values. It is erased with the account's records. */
  ownerStorage: OwnerStorage | null;
  sessionStatus: SessionStatus;
  /** The server's id of the account that was last erased because it was deleted, on any phone. */
  deletedAccountId: string | null;
  /** Reads the token from the keychain. Call it once at launch. */
  restoreSession(): Promise<void>;
  /** Erases the account if its session is expired and it is deleted. An active session gets a 401 `accountDeleted` instead. */
  checkAccountDeletion(): Promise<void>;
  requestCode(email: string, language: Language): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  /** Erases the account's data from the phone, unsynced changes included. Works offline. */
  signOut(): void;
  deleteAccount(): Promise<void>;
}

/** Completes an erasure that the termination of the app interrupted. */
function loadAccount(storage: LocalStorage): Account | null {
  const account = storage.readValue<Account & { isErasing?: true }>(
    ACCOUNT_KEY,
  );
  if (account?.isErasing) {
    openOwnerStorage(storage, account.ownerId).eraseValues();
    storage.removeValue(ACCOUNT_KEY);
    return null;
  }
  return account ?? null;
}

export function createAccountStore({
  apiClient,
  storage,
  deviceServices: { tokenStorage, reportError },
}: {
  apiClient: ApiClient;
  storage: LocalStorage;
  deviceServices: Pick<DeviceServices, 'tokenStorage' | 'reportError'>;
}) {
  const storedAccount = loadAccount(storage);

  return createStore<AccountState>()((set, get) => {
    async function startSession(
      email: string,
      { token, profile }: SessionResponse,
    ): Promise<void> {
      // The email decides, not the id: an account that a restored backup lacks is
      // created again with a new id, and must get the phone's records back.
      const previous = get().account?.email === email ? get() : undefined;
      const ownerId = previous?.account?.ownerId ?? profile.id;
      const account = { ownerId, email, initialProfile: profile };

      // In this order, no interruption pairs one account's data with another's token.
      await tokenStorage.clearToken();
      storage.writeValue(ACCOUNT_KEY, account);
      await tokenStorage.setToken(token);

      apiClient.setToken(token);
      set({
        account,
        ownerStorage:
          previous?.ownerStorage ?? openOwnerStorage(storage, ownerId),
        sessionStatus: 'active',
      });
    }

    function eraseAccount(): void {
      const { account, ownerStorage } = get();
      storage.writeValue(ACCOUNT_KEY, { ...account, isErasing: true });
      ownerStorage?.eraseValues();
      storage.removeValue(ACCOUNT_KEY);
      apiClient.setToken(undefined);
      tokenStorage.clearToken().catch(reportError);
      set({ account: null, ownerStorage: null, sessionStatus: 'guest' });
    }

    /** Does nothing if `account` is no longer the current account, as after a late response. */
    function eraseDeletedAccount(account: Account | null): void {
      if (account && account === get().account) {
        eraseAccount();
        set({ deletedAccountId: account.initialProfile.id });
      }
    }

    async function checkAccountDeletion(): Promise<void> {
      const { account, sessionStatus } = get();
      if (!account || sessionStatus !== 'expired') {
        return;
      }
      const path = `/v1/accounts/${account.initialProfile.id}/status`;
      const { isDeleted } = await apiClient.sendRequest(
        { method: 'GET', path },
        accountStatusSchema,
      );
      if (isDeleted) {
        eraseDeletedAccount(account);
      }
    }

    function expireSession(): void {
      apiClient.setToken(undefined);
      set({ sessionStatus: 'expired' });
      // A failed check is repeated on reconnect, on foreground and before a sign-in.
      checkAccountDeletion().catch(noop);
    }

    apiClient.setUnauthorizedListener(error => {
      if (error.code === 'accountDeleted') {
        eraseDeletedAccount(get().account);
      } else {
        expireSession();
      }
    });

    return {
      account: storedAccount,
      ownerStorage:
        storedAccount && openOwnerStorage(storage, storedAccount.ownerId),
      sessionStatus: storedAccount ? 'restoring' : 'guest',
      deletedAccountId: null,
      checkAccountDeletion,

      async restoreSession() {
        if (!get().account) {
          // The iOS keychain keeps the token of an earlier installation.
          await tokenStorage.clearToken();
          return;
        }
        const token = await tokenStorage.getToken();
        if (get().sessionStatus !== 'restoring') {
          return;
        }
        if (token) {
          apiClient.setToken(token);
          set({ sessionStatus: 'active' });
        } else {
          expireSession();
        }
      },

      requestCode: (email, language) =>
        apiClient.sendCommand({
          method: 'POST',
          path: '/v1/auth/codes',
          body: { email, language },
        }),

      async verifyCode(email, code) {
        // Otherwise a deleted account's records would upload to the email's new account.
        await checkAccountDeletion();
        const session = await apiClient.sendRequest(
          { method: 'POST', path: '/v1/auth/sessions', body: { email, code } },
          sessionResponseSchema,
        );
        await startSession(emailSchema.parse(email), session);
      },

      signOut() {
        // If this request fails, the discarded token expires unused.
        apiClient
          .sendCommand({ method: 'DELETE', path: '/v1/auth/sessions/current' })
          .catch(noop);
        eraseAccount();
      },

      async deleteAccount() {
        const { account } = get();
        await apiClient
          .sendCommand({ method: 'DELETE', path: '/v1/profile' })
          .catch((error: RequestError) => {
            // The response to an earlier, successful attempt can have been lost.
            if (error.code !== 'accountDeleted') {
              throw error;
            }
          });
        eraseDeletedAccount(account);
      },
    };
  });
}

export type AccountStore = ReturnType<typeof createAccountStore>;
