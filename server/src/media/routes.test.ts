import { once } from 'node:events';
import { MovOutputFormat, Mp4OutputFormat } from 'mediabunny';
import sharp from 'sharp';
import request from 'supertest';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { createUser } from '../../../__tests__/support/accounts';
import {
  createMediaItem,
  waitForStagedFileCount,
} from '../../../__tests__/support/media-server';
import { createPhotoInput } from '../../../__tests__/support/records';
import { startTestServer } from '../../../__tests__/support/test-server';
import { createSyntheticVideo } from '../../../dev/synthetic-video';
import { createLogger } from '../logger';

const server = await startTestServer({ logger: createLogger('silent') });
afterAll(() => server.close());

function createJpeg(background) {
  return sharp({ create: { width: 800, height: 600, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

const JPEG = await createJpeg('blue');
const OVERSIZED_CONTENT = Buffer.alloc(26_214_401);

async function createUploadedPhoto() {
  const photo = await createMediaItem(server);
  await photo.putContent(JPEG).expect(200);
  return photo;
}

async function getSyncedStatus({ id, user }) {
  const { body } = await user.api.get('/v1/changes');
  return body.items.find(change => change.id === id).record.status;
}

describe('an upload', () => {
  test('marks the item as uploaded for every phone', async () => {
    expect(await getSyncedStatus(await createUploadedPhoto())).toBe('uploaded');
  });

  test('keeps the first content when it is repeated', async () => {
    const photo = await createUploadedPhoto();
    await photo.putContent(await createJpeg('red')).expect(200);
    expect((await photo.getContent()).body).toEqual(JPEG);
  });

  test.each([
    ['MP4', new Mp4OutputFormat()],
    ['fragmented MP4', new Mp4OutputFormat({ fastStart: 'fragmented' })],
    ['QuickTime', new MovOutputFormat()],
  ])('measures the duration of a video in %s', async (_name, format) => {
    const video = await createMediaItem(server, { kind: 'video' });
    const content = await createSyntheticVideo({ durationS: 60, format });
    expect((await video.putContent(content)).body.durationS).toBe(60);
  });

  test('is refused for a video of 61 s that was declared shorter', async () => {
    const video = await createMediaItem(server, {
      kind: 'video',
      durationS: 5,
    });
    const content = await createSyntheticVideo({ durationS: 61 });
    const { body } = await video.putContent(content).expect(422);
    expect(body.error.fields).toEqual({ durationS: 'tooLarge' });
  });

  test('is refused for a truncated video', async () => {
    const video = await createMediaItem(server, { kind: 'video' });
    const content = await createSyntheticVideo({ durationS: 10 });
    await video.putContent(content.subarray(0, -500)).expect(422);
  });

  test.each([
    ['an empty body', 'photo', Buffer.alloc(0)],
    ['an SVG image', 'photo', Buffer.from('<svg width="9" height="9"/>')],
    ['a truncated photo', 'photo', JPEG.subarray(0, 1000)],
    ['a JSON body', 'photo', { content: 'photo' }],
    ['a photo in place of a video', 'video', JPEG],
  ])('is refused for %s', async (_description, kind, content) => {
    const item = await createMediaItem(server, { kind });
    const { body } = await item.putContent(content).expect(422);
    expect(body.error.fields).toEqual({ content: 'invalid' });
  });

  test('marks the item as failed when its content is refused', async () => {
    const photo = await createMediaItem(server);
    await photo.putContent(Buffer.from('text'));
    expect(await getSyncedStatus(photo)).toBe('failed');
  });

  test('is refused for a photo over 25 MB', async () => {
    const photo = await createMediaItem(server);
    await photo
      .putContent(OVERSIZED_CONTENT)
      .set('Connection', 'keep-alive')
      .expect(413);
  });

  test('without a declared size is refused once it passes the limit', async () => {
    const photo = await createMediaItem(server);
    const upload = await photo.startUpload(JPEG);
    upload.write(OVERSIZED_CONTENT);
    const [response] = await once(upload, 'response');
    upload.destroy();
    expect(response.statusCode).toBe(413);
  });

  test("is a 404 for another user's item", async () => {
    const { itemPath } = await createMediaItem(server);
    const { api } = await createUser(server);
    await api.put(`${itemPath}/content`).send(JPEG).expect(404);
  });

  test("does not replace another user's file with the same id", async () => {
    const photo = await createUploadedPhoto();
    const otherPhoto = await createMediaItem(server, { id: photo.id });
    await otherPhoto.putContent(await createJpeg('red')).expect(200);
    expect((await photo.getContent()).body).toEqual(JPEG);
  });

  test('leaves no file when it is interrupted', async () => {
    const photo = await createMediaItem(server);
    const upload = await photo.startUpload(JPEG);
    upload.destroy();
    await waitForStagedFileCount(server, 0);
    await photo.getContent().expect(404);
  });

  test('to a full disk is a 503 that leaves the item pending', async () => {
    const photo = await createMediaItem(server);
    vi.spyOn(server.mediaStore, 'saveFile').mockRejectedValueOnce(
      Object.assign(new Error('no space left on device'), { code: 'ENOSPC' }),
    );
    await photo.putContent(JPEG).expect(503);
    expect(await getSyncedStatus(photo)).toBe('pending');
  });
});

describe('an account that is one photo short of its 20 GB', () => {
  let earlierPhoto;

  async function uploadPhoto() {
    const { user, logId } = earlierPhoto;
    const { body: item } = await user.api
      .post('/v1/media')
      .send(createPhotoInput(logId));
    const putContent = () => user.api.put(item.uploadPath).send(JPEG);
    await putContent();
    return { id: item.id, user, putContent };
  }

  beforeEach(async () => {
    earlierPhoto = await createUploadedPhoto();
    await server.pool.query(
      'UPDATE records SET content = content || $2 WHERE id = $1',
      [earlierPhoto.id, { sizeBytes: 21_474_836_480 - JPEG.length }],
    );
  });

  test('uploads one more photo but not two', async () => {
    const photos = [await uploadPhoto(), await uploadPhoto()];
    expect(await Promise.all(photos.map(getSyncedStatus))).toEqual([
      'uploaded',
      'overQuota',
    ]);
  });

  test('uploads a refused photo after deleting another', async () => {
    await uploadPhoto();
    const refusedPhoto = await uploadPhoto();
    await earlierPhoto.user.api.delete(earlierPhoto.itemPath);
    await refusedPhoto.putContent().expect(200);
  });

  test('does not limit another account', async () => {
    await uploadPhoto();
    const otherPhoto = await createMediaItem(server);
    await otherPhoto.putContent(JPEG).expect(200);
  });
});

describe('a download', () => {
  test('has the type of the content, not the declared one', async () => {
    const photo = await createMediaItem(server);
    await photo.putContent(JPEG).type('text/html');
    await photo.getContent().expect('Content-Type', 'image/jpeg');
  });

  test('of a thumbnail is a small square', async () => {
    const { user, itemPath } = await createUploadedPhoto();
    const { body } = await user.api.get(`${itemPath}/thumbnail`);
    expect(await sharp(body).metadata()).toMatchObject({
      width: 400,
      height: 400,
    });
  });

  test('of the range that iOS probes with is partial content', async () => {
    const photo = await createUploadedPhoto();
    await photo
      .getContent()
      .set('Range', 'bytes=0-1')
      .expect('Content-Range', `bytes 0-1/${JPEG.length}`)
      .expect(206, Buffer.from([0xff, 0xd8]));
  });

  test('of a range past the end is a 416', async () => {
    const photo = await createUploadedPhoto();
    await photo.getContent().set('Range', 'bytes=999999-').expect(416);
  });

  test('with a malformed range is the whole file', async () => {
    const photo = await createUploadedPhoto();
    await photo.getContent().set('Range', 'bytes').expect(200, JPEG);
  });

  test.each(['content', 'thumbnail'])(
    "of another user's %s is a 404",
    async variant => {
      const { itemPath } = await createUploadedPhoto();
      const { api } = await createUser(server);
      await api.get(`${itemPath}/${variant}`).expect(404);
    },
  );

  test('by a guest is a 401', async () => {
    const { itemPath } = await createUploadedPhoto();
    await request(server.url).get(`${itemPath}/content`).expect(401);
  });

  test('of a deleted item is a 404 before its file is removed', async () => {
    const photo = await createUploadedPhoto();
    await photo.user.api.delete(photo.itemPath);
    await photo.getContent().expect(404);
  });
});
