import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { createDiskStore } from './disk-store';
import { createS3Store } from './s3-store';
import { runWithStagedFile } from './staging';

// Text that starts with the signature of a GIF image.
const CONTENT = 'GIF89a0123456789';

const directory = await mkdtemp(path.join(tmpdir(), 'sumbi-media-'));
afterAll(() => rm(directory, { recursive: true }));

const stores = { disk: createDiskStore(directory) };
// .ci/test-s3-store sets the variable.
if (process.env.TEST_S3_SETTINGS) {
  stores.S3 = createS3Store(JSON.parse(process.env.TEST_S3_SETTINGS));
}

describe.each(Object.entries(stores))('the %s store', (_name, store) => {
  async function saveContent(content, key = randomUUID()) {
    onTestFinished(() => store.deleteFile(key));
    await runWithStagedFile(store.stagingDirectory, content, stagedPath =>
      store.saveFile(key, stagedPath, 'image/gif'),
    );
    return key;
  }

  test('returns the saved content', async () => {
    const key = await saveContent(CONTENT);
    expect(await text(await store.readFile(key))).toBe(CONTENT);
  });

  test('returns a file of many chunks intact', async () => {
    const content = Buffer.alloc(20_000_000, randomUUID());
    const key = await saveContent(content);
    expect(content.equals(await buffer(await store.readFile(key)))).toBe(true);
  });

  test('includes both ends of a range', async () => {
    const key = await saveContent(CONTENT);
    const body = await store.readFile(key, { start: 7, end: 9 });
    expect(await text(body)).toBe('123');
  });

  test('reports the size and type of a file', async () => {
    expect(await store.findFile(await saveContent(CONTENT))).toEqual({
      sizeBytes: 16,
      mimeType: 'image/gif',
    });
  });

  test('finds nothing under an unknown key', async () => {
    expect(await store.findFile(randomUUID())).toBeUndefined();
  });

  test('rejects a read of an unknown key', async () => {
    await expect(store.readFile(randomUUID())).rejects.toThrow();
  });

  test('replaces the file under an existing key', async () => {
    const key = await saveContent(CONTENT);
    await saveContent('GIF89a', key);
    expect(await text(await store.readFile(key))).toBe('GIF89a');
  });

  test('deletes a file', async () => {
    const key = await saveContent(CONTENT);
    await store.deleteFile(key);
    expect(await store.findFile(key)).toBeUndefined();
  });

  test('accepts the deletion of an unknown key', async () => {
    await expect(store.deleteFile(randomUUID())).resolves.toBeUndefined();
  });
});
