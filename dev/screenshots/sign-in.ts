import { randomUUID } from 'node:crypto';
import type { Language } from '@sumbi/models/language';
import axios from 'axios';
import type { Page } from 'playwright-core';
import { createApiClient } from '../../services/api-client';
import { openLocalStorage } from '../../services/local-storage';
import { createAccountStore } from '../../stores/account-store';
import { createSampleData } from '../sample-data';
import { createSamplePhotos } from '../sample-photos';
import type { DevServer } from '../server';
import { createMemoryStorage } from '../stand-ins/memory-storage';
import { createPlainTokenStorage } from '../stand-ins/token-storage';
import { createTestLogins, TEST_LOGINS } from '../test-logins';

/** Resets every account, signs in outside the browser, and copies the resulting device storage into `page`. */
export async function signInBrowser(
  login: keyof typeof TEST_LOGINS,
  {
    page,
    server,
    previewUrl,
    language,
  }: { page: Page; server: DevServer; previewUrl: string; language: Language },
): Promise<void> {
  await server.pool.query(
    'TRUNCATE accounts, rate_limits, spot_ratings CASCADE',
  );
  await createTestLogins(server.pool);
  await createSampleData(server.pool);
  await createSamplePhotos(server);

  const { email } = TEST_LOGINS[login];
  const storage = createMemoryStorage();
  const apiClient = createApiClient(
    axios.create({ baseURL: server.url, proxy: false }),
  );
  const { requestCode, verifyCode } = createAccountStore({
    apiClient,
    storage: openLocalStorage(storage),
    deviceServices: {
      tokenStorage: createPlainTokenStorage(storage),
      reportError: console.error,
    },
  }).getState();
  await requestCode(email, 'en');
  await verifyCode(email, server.mailer.getLastCode(email)!);
  // The profile's language takes precedence over the device's.
  await apiClient.sendCommand({
    method: 'PATCH',
    path: '/v1/profile',
    body: { language },
    headers: { 'Idempotency-Key': randomUUID() },
  });

  const entries = storage
    .listKeys()
    .map(name => ({ name, value: storage.getString(name)! }));
  await page.context().setStorageState({
    cookies: [],
    origins: [{ origin: new URL(previewUrl).origin, localStorage: entries }],
  });
}
