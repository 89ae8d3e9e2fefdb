import { appendFile, readdir, writeFile } from 'node:fs/promises';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createLogger } from '../server/src/logger';
import { createMediaItem } from './support/media-server';
import { PHOTO_CONTENT } from './support/test-media';
import { startTestServer } from './support/test-server';

vi.mock('node:fs/promises', { spy: true });

/** Decoders ignore the padding, which makes the upload span many chunks. */
const LARGE_PHOTO = Buffer.concat([PHOTO_CONTENT, Buffer.alloc(1_000_000)]);

let server;

/** Uploads to a disk that is full after the first chunk. */
function uploadToFullDisk(photo) {
  vi.mocked(writeFile).mockImplementationOnce(async (filePath, chunks) => {
    for await (const chunk of chunks) {
      await appendFile(filePath, chunk);
      throw Object.assign(new Error('no space left on device'), {
        code: 'ENOSPC',
      });
    }
  });
  return photo
    .putContent(LARGE_PHOTO)
    .set('Connection', 'keep-alive')
    .expect(503);
}

beforeAll(async () => {
  server = await startTestServer({ logger: createLogger('silent') });
});
afterAll(() => server.close());

test('an upload that fills the disk leaves no partial file', async () => {
  await uploadToFullDisk(await createMediaItem(server));

  expect(await readdir(server.mediaStore.stagingDirectory)).toEqual([]);
});

test('an upload that filled the disk is stored whole when it is repeated with free space', async () => {
  const photo = await createMediaItem(server);
  await uploadToFullDisk(photo);

  await photo.putContent(LARGE_PHOTO);

  expect((await photo.getContent()).body.equals(LARGE_PHOTO)).toBe(true);
});
