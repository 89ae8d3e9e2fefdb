import { afterAll, expect, test, vi } from 'vitest';
import { startMediaPhone, waitUntil } from '../__tests__/support/media-phone';
import { startTestServer } from '../__tests__/support/test-server';

const server = await startTestServer();
afterAll(() => server.close());

const spyOnUploads = phone =>
  vi.spyOn(phone.device.services.media, 'uploadFile');

async function startPhoneWithFailedUpload() {
  const phone = await startMediaPhone(server);
  spyOnUploads(phone).mockRejectedValueOnce(new Error('Connection reset'));
  await phone.saveLog();
  const [{ id }] = phone.listItems();
  await waitUntil(
    () => phone.getState('uploads').attempts[id]?.status === 'failed',
  );
  return phone;
}

async function startPhoneWaitingForWifi() {
  const phone = await startMediaPhone(server);
  const uploadFile = spyOnUploads(phone);
  phone.getState('uploads').setWifiOnly(true);
  phone.device.setNetwork({ isWifi: false });
  await phone.saveLog();
  await phone.syncRecords();
  return { phone, uploadFile };
}

test('a failed upload resumes on foreground', async () => {
  const phone = await startPhoneWithFailedUpload();
  phone.device.enterForeground();
  await phone.waitForStatus('uploaded');
});

test('a failed upload resumes on reconnect', async () => {
  const phone = await startPhoneWithFailedUpload();
  phone.device.setNetwork({ isOnline: false });
  phone.device.setNetwork({ isOnline: true });
  await phone.waitForStatus('uploaded');
});

test('a failed upload resumes at launch', async () => {
  const phone = await startPhoneWithFailedUpload();
  phone.restartApp();
  await phone.waitForStatus('uploaded');
});

test('the Wi-Fi setting defers files, but not records, on mobile data', async () => {
  const { phone, uploadFile } = await startPhoneWaitingForWifi();
  expect(phone.getState('records').pendingIds.diveLog.size).toBe(0);
  expect(uploadFile).not.toHaveBeenCalled();
});

test('a deferred file uploads on Wi-Fi', async () => {
  const { phone } = await startPhoneWaitingForWifi();
  phone.device.setNetwork({ isWifi: true });
  await phone.waitForStatus('uploaded');
});

test('a deferred file uploads when the Wi-Fi setting is turned off', async () => {
  const { phone } = await startPhoneWaitingForWifi();
  phone.getState('uploads').setWifiOnly(false);
  await phone.waitForStatus('uploaded');
});

test('the Wi-Fi setting survives a restart', async () => {
  const { phone } = await startPhoneWaitingForWifi();
  phone.restartApp();
  expect(phone.getState('uploads').isWifiOnly).toBe(true);
});

test('a file that a restored server lacks is uploaded again', async () => {
  const phone = await startMediaPhone(server);
  await phone.saveLog();
  await phone.waitForStatus('uploaded');
  const uploadFile = spyOnUploads(phone);

  await server.pool.query(
    `WITH deletion AS (DELETE FROM records WHERE owner_id = $1 AND type = 'mediaItem')
    UPDATE accounts SET sync_epoch = gen_random_uuid() WHERE id = $1`,
    [phone.getState('account').account.ownerId],
  );
  await phone.syncRecords();

  await phone.waitForStatus('uploaded');
  expect(uploadFile).toHaveBeenCalledOnce();
});
