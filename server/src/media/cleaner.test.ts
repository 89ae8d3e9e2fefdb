import { once } from 'node:events';
import { mkdir, readdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { HOUR_MS } from '@sumbi/models/time';
import { compact } from 'es-toolkit';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { createMediaItem } from '../../../__tests__/support/media-server';
import { PHOTO_CONTENT } from '../../../__tests__/support/test-media';
import { startTestServer } from '../../../__tests__/support/test-server';
import { createMediaCleaner } from './cleaner';
import { getFileKeys } from './media-store';

const server = await startTestServer();
const { mediaStore, clock } = server;
const { removeUnusedFiles } = createMediaCleaner(server);
beforeEach(() => clock.setTime(Date.now()));
afterAll(() => server.close());

async function createUploadedPhoto() {
  const photo = await createMediaItem(server);
  await photo.putContent(PHOTO_CONTENT).expect(200);
  return photo;
}

async function countStoredFiles({ user, id }) {
  const keys = Object.values(getFileKeys(user.id, id));
  return compact(await Promise.all(keys.map(mediaStore.findFile))).length;
}

test('the files of an existing item stay', async () => {
  const photo = await createUploadedPhoto();
  await removeUnusedFiles();
  expect(await countStoredFiles(photo)).toBe(2);
});

test.each([
  ['item', photo => photo.itemPath],
  ['log', photo => `/v1/dive-logs/${photo.logId}`],
  ['account', () => '/v1/profile'],
])('files are removed with their %s', async (_name, getPath) => {
  const photo = await createUploadedPhoto();
  await photo.user.api.delete(getPath(photo)).expect(204);
  await removeUnusedFiles();
  expect(await countStoredFiles(photo)).toBe(0);
});

test('files are removed if their item is deleted during the upload', async () => {
  const photo = await createMediaItem(server);
  const upload = await photo.startUpload(PHOTO_CONTENT);
  await photo.user.api.delete(photo.itemPath);
  await removeUnusedFiles();
  await once(upload.end(), 'response');

  clock.advanceTime(3 * HOUR_MS);
  await removeUnusedFiles();

  expect(await countStoredFiles(photo)).toBe(0);
});

test('a deletion that the store failed is repeated', async () => {
  const photo = await createUploadedPhoto();
  await photo.user.api.delete(photo.itemPath);
  vi.spyOn(mediaStore, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));
  await expect(removeUnusedFiles()).rejects.toThrow('EIO');

  clock.advanceTime(3 * HOUR_MS);
  await removeUnusedFiles();

  expect(await countStoredFiles(photo)).toBe(0);
});

test('the partial file of a crashed server is removed', async () => {
  const stagedPath = path.join(mediaStore.stagingDirectory, 'partial');
  await mkdir(mediaStore.stagingDirectory, { recursive: true });
  await writeFile(stagedPath, 'partial');
  await utimes(stagedPath, 0, 0);

  await removeUnusedFiles();

  expect(await readdir(mediaStore.stagingDirectory)).toEqual([]);
});

test('the staged file of an upload in progress is kept', async () => {
  const photo = await createMediaItem(server);
  const upload = await photo.startUpload(PHOTO_CONTENT);

  await removeUnusedFiles();

  const [response] = await once(upload.end(), 'response');
  expect(response.statusCode).toBe(200);
});
