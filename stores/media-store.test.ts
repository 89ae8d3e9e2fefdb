import { afterAll, expect, test } from 'vitest';
import { createEmail } from '../__tests__/support/accounts';
import {
  DRAFT_KEY,
  startMediaPhone,
  waitUntil,
} from '../__tests__/support/media-phone';
import { createLogInput } from '../__tests__/support/records';
import { startTestServer } from '../__tests__/support/test-server';

const server = await startTestServer();
afterAll(() => server.close());

const countFiles = phone => phone.device.media.files.size;

test('a recording a few frames over the limit is saved as 60 s', async () => {
  const phone = await startMediaPhone(server);
  await phone.saveLog([{ mimeType: 'video/quicktime', durationS: 60.07 }]);
  expect(phone.listItems()).toMatchObject([{ kind: 'video', durationS: 60 }]);
});

test('a draft can be saved after a restart', async () => {
  const phone = await startMediaPhone(server);
  await phone.attachFiles();

  phone.restartApp();
  await phone.saveLog([]);

  await phone.waitForStatus('uploaded');
});

test('an item of a full log can be replaced', async () => {
  const phone = await startMediaPhone(server);
  phone.device.setNetwork({ isOnline: false });
  const log = await phone.saveLog(Array(10).fill({}));
  const [removedItem] = phone.listItems();

  phone.getState('media').removeItem(DRAFT_KEY, removedItem.id);
  await phone.attachFiles();
  phone.getState('media').saveDraft(DRAFT_KEY, log.id);

  expect(phone.listItems()).toHaveLength(10);
  expect(phone.listItems()).not.toContain(removedItem);
});

test('discarding a draft deletes its files', async () => {
  const phone = await startMediaPhone(server);
  await phone.attachFiles();
  phone.getState('media').discardDraft(DRAFT_KEY);
  expect(countFiles(phone)).toBe(0);
});

test('files that the picker delivers to a discarded draft are deleted', async () => {
  const phone = await startMediaPhone(server);
  const attachment = phone.attachFiles();
  phone.getState('media').discardDraft(DRAFT_KEY);
  await attachment;
  expect(countFiles(phone)).toBe(0);
});

test('discarding a draft keeps the saved file that it removed', async () => {
  const phone = await startMediaPhone(server);
  await phone.saveLog();
  phone.getState('media').removeItem(DRAFT_KEY, phone.listItems()[0].id);
  phone.getState('media').discardDraft(DRAFT_KEY);
  expect(countFiles(phone)).toBe(1);
});

test('a file is deleted with its log', async () => {
  const phone = await startMediaPhone(server);
  const log = await phone.saveLog();
  phone.getState('records').deleteRecord('diveLog', log.id);
  await phone.syncRecords();
  expect(countFiles(phone)).toBe(0);
});

test('the file of a log that the server rejected stays', async () => {
  const phone = await startMediaPhone(server);
  await phone.saveLog([{}], createLogInput({ dateTime: '2099-01-01T10:00' }));
  await phone.syncRecords();
  expect(phone.listItems()).toEqual([]);
  expect(countFiles(phone)).toBe(1);
});

test('signing out deletes the saved and the draft files', async () => {
  const phone = await startMediaPhone(server);
  await phone.saveLog();
  await phone.attachFiles();
  phone.getState('account').signOut();
  expect(countFiles(phone)).toBe(0);
});

test('a file stays while another account replaces a session without a sign-out', async () => {
  const phone = await startMediaPhone(server);
  await phone.attachFiles();

  await phone.signIn(createEmail());
  await phone.signIn(phone.email);

  expect(countFiles(phone)).toBe(1);
});

test('an unreferenced file is deleted at launch', async () => {
  const phone = await startMediaPhone(server);
  const { ownerId } = phone.getState('account').account;
  phone.device.media.files.set(`${ownerId}.unknown.jpg`, Buffer.alloc(1));

  phone.restartApp();

  await waitUntil(() => countFiles(phone) === 0);
});
