import { randomUUID } from 'node:crypto';
import { createStores } from '../../stores';

/**
 * Signs `device` in before the app launches. `records` lists the inputs to save by record
 * type, such as `{ favorite: [{ spotId }] }`. They are synced when the promise resolves.
 */
export async function signInDevice(
  device,
  server,
  {
    email = `${randomUUID()}@sumbi.test`,
    displayName = 'Test Diver',
    records = {},
  } = {},
) {
  const stores = createStores(device.services);
  // Every test connects from the same IP address.
  await server.callMethod('pool.query', 'DELETE FROM rate_limits');
  await stores.account.getState().requestCode(email, 'en');
  await stores.account
    .getState()
    .verifyCode(email, await server.callMethod('mailer.getLastCode', email));

  const { profile, patchRecord, saveRecords, startSync, syncRecords } =
    stores.records.getState();
  patchRecord('profile', profile, { displayName });
  for (const [type, inputs] of Object.entries(records)) {
    saveRecords(type, inputs);
  }
  const stopSync = startSync();
  await syncRecords();
  stopSync();
  return { email };
}
