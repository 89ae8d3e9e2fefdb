import { randomUUID } from 'node:crypto';
import { noop } from 'es-toolkit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createUploader } from './uploader';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

function createItem(overrides) {
  return {
    id: randomUUID(),
    logId: randomUUID(),
    kind: 'photo',
    status: 'pending',
    createdAt: '2026-03-01T00:00:00.000Z',
    ...overrides,
  };
}

/** Starts an uploader whose requests stay open until the test responds to them. */
function startUploader(items) {
  const state = { canUpload: true, attempts: {}, requests: [] };
  const uploader = createUploader({
    canUpload: () => state.canUpload,
    listItems: () => items,
    sendFile: (mediaId, options) =>
      new Promise((resolve, reject) => {
        options.signal.addEventListener('abort', reject);
        state.requests.push({ mediaId, resolve, ...options });
      }),
    onAttemptsChange: attempts => (state.attempts = attempts),
    onUploadEnd: noop,
  });
  uploader.updateUploads();

  async function sendResponse(body) {
    state.requests.at(-1).resolve(body);
    await vi.advanceTimersByTimeAsync(0);
  }
  return { state, uploader, sendResponse };
}

test('sends one file at a time, photos first', () => {
  const photo = createItem();
  const { state, uploader } = startUploader([
    createItem({ kind: 'video' }),
    photo,
  ]);
  uploader.updateUploads();
  expect(state.requests).toMatchObject([{ mediaId: photo.id }]);
});

test('reports progress', () => {
  const item = createItem();
  const { state } = startUploader([item]);
  state.requests[0].onProgress(0.4);
  expect(state.attempts[item.id]).toEqual({
    status: 'uploading',
    fraction: 0.4,
  });
});

test('does not repeat an acknowledged upload whose record is still pending', async () => {
  const item = createItem();
  const { state, uploader, sendResponse } = startUploader([item]);
  await sendResponse(JSON.stringify({ ...item, status: 'uploaded' }));
  uploader.resumeUploads();
  expect(state.requests).toHaveLength(1);
});

test.each([
  ['an error response', '{"error":{"code":"serviceUnavailable"}}'],
  ["a captive portal's page", '<html>Hotel Wi-Fi</html>'],
])('treats %s as a failure', async (_description, body) => {
  const item = createItem();
  const { state, sendResponse } = startUploader([item]);
  await sendResponse(body);
  expect(state.attempts[item.id]).toEqual({ status: 'failed' });
});

test('continues with the next file after a failure', async () => {
  const video = createItem({ kind: 'video' });
  const { state, sendResponse } = startUploader([createItem(), video]);
  await sendResponse('');
  expect(state.requests[1].mediaId).toBe(video.id);
});

test('retries a failed upload automatically', async () => {
  const { state, sendResponse } = startUploader([createItem()]);
  await sendResponse('');
  await vi.advanceTimersToNextTimerAsync();
  expect(state.requests).toHaveLength(2);
});

test("sends a refused file again only at the user's request", () => {
  const item = createItem({ status: 'failed' });
  const { state, uploader } = startUploader([item]);
  uploader.resumeUploads();
  expect(state.requests).toHaveLength(0);
  uploader.retryUpload(item.id);
  expect(state.requests).toHaveLength(1);
});

test('cancels an upload that is no longer allowed, without failing it', async () => {
  const { state, uploader } = startUploader([createItem()]);
  state.canUpload = false;
  uploader.updateUploads();
  await vi.advanceTimersByTimeAsync(0);
  expect(state.attempts).toEqual({});
});
