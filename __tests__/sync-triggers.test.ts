import {
  afterAll,
  beforeAll,
  beforeEach,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import { createStores } from '../stores';
import { startBackgroundTasks } from '../stores/background-tasks';
import { createUser, signIn } from './support/accounts';
import { createTestDevice } from './support/test-device';
import { startTestServer } from './support/test-server';

const WAIT_OPTIONS = { timeout: 20_000 };

let server;
let user;
let device;

/** Resolves after a successful sync, so no retry is scheduled. */
async function launchStores() {
  const stores = createStores(device.services);
  onTestFinished(startBackgroundTasks(stores, device.services));
  await stores.account.getState().restoreSession();
  await stores.records.getState().syncRecords();
  return stores;
}

function pollDisplayName(stores) {
  return expect.poll(
    () => stores.records.getState().profile.displayName,
    WAIT_OPTIONS,
  );
}

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  user = await createUser(server);
  device = createTestDevice({ serverUrl: server.url });
  await signIn(server, createStores(device.services).account, user.email);
});
afterAll(() => server.close());

it('pulls changes on foreground', async () => {
  const stores = await launchStores();
  await user.api.patch('/v1/profile').send({ displayName: 'Renamed' });
  device.enterForeground();
  await pollDisplayName(stores).toBe('Renamed');
});

it('pulls changes on reconnect', async () => {
  const stores = await launchStores();
  device.setNetwork({ isOnline: false });
  await user.api.patch('/v1/profile').send({ displayName: 'Renamed' });
  device.setNetwork({ isOnline: true });
  await pollDisplayName(stores).toBe('Renamed');
});

it("detects the deletion of an expired session's account on foreground", async () => {
  await device.services.tokenStorage.clearToken();
  const { account } = await launchStores();
  await account.getState().checkAccountDeletion();
  await user.api.delete('/v1/profile');
  device.enterForeground();
  await expect
    .poll(() => account.getState().sessionStatus, WAIT_OPTIONS)
    .toBe('guest');
});
