import { beforeEach, expect, jest, test } from '@jest/globals';
import BlobUtil from 'react-native-blob-util';
import { createMediaServices } from './media-services';

jest.mock('./media-picker', () => ({ pickFiles: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  fetch: jest.fn(),
  wrap: path => `ReactNativeBlobUtil-file://${path}`,
  fs: {
    dirs: { DocumentDir: '/documents' },
    exists: jest.fn(),
    mkdir: jest.fn(),
    cp: jest.fn(),
    ls: jest.fn(),
    unlink: jest.fn(),
  },
}));

const { fs } = BlobUtil;
const media = createMediaServices();

beforeEach(() => {
  jest.resetAllMocks();
});

/** The library's task is a promise with methods. */
function startUpload() {
  const task = Object.assign(Promise.resolve({ text: () => '{"id":"1"}' }), {
    uploadProgress: jest.fn(),
    cancel: jest.fn(),
  });
  BlobUtil.fetch.mockReturnValue(task);
  const controller = new AbortController();
  const onProgress = jest.fn();
  const bodyPromise = media.uploadFile({
    fileName: 'a.jpg',
    target: {
      uri: 'https://api.example.com/v1/media/1/content',
      headers: { Authorization: 'Bearer token' },
    },
    signal: controller.signal,
    onProgress,
  });
  return { task, controller, onProgress, bodyPromise };
}

test('an import copies from a decoded path without a scheme', async () => {
  await media.importFile('file:///cache/Blue%20Cave.mov', 'a.mov');
  expect(fs.cp).toHaveBeenCalledWith(
    '/cache/Blue Cave.mov',
    '/documents/media/a.mov',
  );
});

test('only the first import creates the directory', async () => {
  fs.exists.mockResolvedValueOnce(false).mockResolvedValue(true);
  await media.importFile('file:///cache/1.jpg', 'a.jpg');
  await media.importFile('file:///cache/2.jpg', 'b.jpg');
  expect(fs.mkdir.mock.calls).toEqual([['/documents/media']]);
});

test('a directory that does not exist has no files', async () => {
  fs.exists.mockResolvedValue(false);
  expect(await media.listFileNames()).toEqual([]);
});

test('a file name resolves against the current documents directory', () => {
  expect(media.getFileUri('a.jpg')).toBe('file:///documents/media/a.jpg');
});

test('an upload sends the file as the body, with the token', () => {
  startUpload();
  expect(BlobUtil.fetch).toHaveBeenCalledWith(
    'PUT',
    'https://api.example.com/v1/media/1/content',
    {
      Authorization: 'Bearer token',
      'Content-Type': 'application/octet-stream',
    },
    'ReactNativeBlobUtil-file:///documents/media/a.jpg',
  );
});

test('an upload resolves to the response body', async () => {
  expect(await startUpload().bodyPromise).toBe('{"id":"1"}');
});

test.each([
  [250, 1000, 0.25],
  [250, -1, 0],
])('%d of %d bytes is a progress of %d', (sentBytes, totalBytes, expected) => {
  const { task, onProgress } = startUpload();
  const [reportProgress] = task.uploadProgress.mock.lastCall;
  reportProgress(sentBytes, totalBytes);
  expect(onProgress).toHaveBeenCalledWith(expected);
});

test('aborting cancels the native request', () => {
  const { task, controller } = startUpload();
  controller.abort();
  expect(task.cancel).toHaveBeenCalled();
});
