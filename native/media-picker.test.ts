import { beforeEach, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { pickFiles } from './media-picker';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const CANCELLED_RESULT = { status: 'picked', files: [] };

beforeEach(() => {
  jest.mocked(request).mockResolvedValue('granted');
  jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
});

test('the library offers both kinds up to the remaining count, and converts HEIC', async () => {
  await pickFiles('library', 7);
  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({
      mediaType: 'mixed',
      selectionLimit: 7,
      quality: 0.9,
    }),
  );
});

test('the video camera stops at 60 s', async () => {
  await pickFiles('videoCamera', 1);
  expect(launchCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({ mediaType: 'video', durationLimit: 60 }),
  );
});

test.each([
  [
    'a photo with the iOS type image/jpg',
    { type: 'image/jpg', fileSize: 2_400_000 },
    { mimeType: 'image/jpeg', sizeBytes: 2_400_000, durationS: null },
  ],
  [
    'a video',
    { type: 'video/quicktime', fileSize: 9_000_000, duration: 12.48 },
    { mimeType: 'video/quicktime', sizeBytes: 9_000_000, durationS: 12.48 },
  ],
  [
    'a photo that iOS failed to download',
    { type: 'image/jpg' },
    { mimeType: 'image/jpeg', sizeBytes: 0, durationS: null },
  ],
])('describes %s', async (_description, asset, expectedFacts) => {
  const uri = 'file:///cache/1F3A';
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [{ uri, ...asset }] });
  expect(await pickFiles('library', 10)).toEqual({
    status: 'picked',
    files: [{ uri, ...expectedFacts }],
  });
});

test('cancelling picks no files', async () => {
  expect(await pickFiles('library', 10)).toEqual(CANCELLED_RESULT);
});

test('a blocked camera permission stops the capture only on iOS', async () => {
  jest.mocked(request).mockResolvedValue('blocked');
  expect(await pickFiles('photoCamera', 1)).toEqual(
    Platform.OS === 'ios' ? { status: 'cameraDenied' } : CANCELLED_RESULT,
  );
});

test('a permission error of the library is a denial', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ errorCode: 'permission' });
  expect(await pickFiles('library', 10)).toEqual({ status: 'libraryDenied' });
});

test('a device without a camera is reported', async () => {
  jest
    .mocked(launchCamera)
    .mockResolvedValue({ errorCode: 'camera_unavailable' });
  expect(await pickFiles('photoCamera', 1)).toEqual({
    status: 'cameraUnavailable',
  });
});

test('any other error rejects with its message', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });
  await expect(pickFiles('library', 10)).rejects.toThrow(
    'The picker failed: Unsupported file type',
  );
});
