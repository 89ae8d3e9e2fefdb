import { beforeEach, expect, jest, test } from '@jest/globals';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { documentService } from './documents';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    appendFile: jest.fn(),
    exists: jest.fn(),
    mkdir: jest.fn(),
    readStream: jest.fn(),
    stat: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

const { fs } = BlobUtil;
const PICKED_FILE = { uri: 'content://drive/1', name: 'dives.uddf', size: 4 };

/** Like the native modules, it encodes each chunk separately and emits nothing before `open`. */
function createReadStream(byteChunks, error) {
  const listeners = {};
  return {
    onData: listener => (listeners.data = listener),
    onError: listener => (listeners.error = listener),
    onEnd: listener => (listeners.end = listener),
    open() {
      byteChunks.forEach(bytes =>
        listeners.data(Buffer.from(bytes).toString('base64')),
      );
      return error ? listeners.error(error) : listeners.end();
    },
  };
}

async function readPickedFile(maxSizeBytes = 100) {
  const pickedDocument = await documentService.pickDocument();
  return pickedDocument.readContent(maxSizeBytes);
}

function shareTable() {
  return documentService.shareDocument({
    name: 'dives.csv',
    mimeType: 'text/csv',
    chunks: ['header\n', 'row\n'],
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  pick.mockResolvedValue([PICKED_FILE]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///app%20cache/copy-1/import' },
  ]);
  fs.stat.mockResolvedValue({ size: 4 });
  fs.readStream.mockResolvedValue(
    createReadStream([
      [0xff, 0],
      [1, 2],
    ]),
  );
});

test('the bytes of the picked file arrive unchanged', async () => {
  const { chunks } = await readPickedFile();
  expect([...chunks].flatMap(chunk => [...chunk])).toEqual([0xff, 0, 1, 2]);
});

test('cancelling the picker gives null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await documentService.pickDocument()).toBeNull();
});

test('an oversized file is not copied', async () => {
  expect(await readPickedFile(3)).toEqual({ sizeBytes: 4, chunks: [] });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('an oversized file whose provider reports no size is not read', async () => {
  pick.mockResolvedValue([{ ...PICKED_FILE, size: null }]);
  expect(await readPickedFile(3)).toMatchObject({ sizeBytes: 4 });
  expect(fs.readStream).not.toHaveBeenCalled();
});

test('a failed copy rejects', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'Offline' }]);
  await expect(readPickedFile()).rejects.toThrow('keepLocalCopy failed');
});

test('the copy is deleted even if reading fails', async () => {
  fs.readStream.mockResolvedValue(createReadStream([], new Error('ENOENT')));
  await expect(readPickedFile()).rejects.toThrow('ENOENT');
  expect(fs.unlink).toHaveBeenCalledWith('/app cache/copy-1');
});

test('sharing deletes the previous export', async () => {
  fs.exists.mockResolvedValueOnce(true);
  await shareTable();
  expect(fs.unlink).toHaveBeenCalledWith('/cache/exports');
});

test('a shared file holds every chunk in order', async () => {
  let fileText;
  fs.writeFile.mockImplementation(async (_path, text) => (fileText = text));
  fs.appendFile.mockImplementation(async (_path, text) => (fileText += text));
  await shareTable();
  expect(fileText).toBe('header\nrow\n');
});

test('the share sheet gets a file URL and accepts cancelling', async () => {
  await shareTable();
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/exports/dives.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
