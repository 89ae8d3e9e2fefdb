import { expect, test } from 'vitest';
import { selectMediaFiles } from '.';

const PHOTO = { mimeType: 'image/jpeg', sizeBytes: 1000, durationS: null };
const VIDEO = { mimeType: 'video/mp4', sizeBytes: 1000, durationS: 10 };

test.each([
  ['a photo of 25 MB', { ...PHOTO, sizeBytes: 26_214_400 }],
  ['a video of 300 MB', { ...VIDEO, sizeBytes: 314_572_800 }],
  ['a recording that the camera stopped', { ...VIDEO, durationS: 60.07 }],
])('accepts %s', (_description, file) => {
  expect(selectMediaFiles([file], 1)).toEqual({ files: [file], errors: [] });
});

test.each([
  ['photoTooLarge', { ...PHOTO, sizeBytes: 26_214_401 }],
  ['videoTooLarge', { ...VIDEO, sizeBytes: 314_572_801 }],
  ['videoTooLong', { ...VIDEO, durationS: 61 }],
  ['unsupportedFormat', { ...VIDEO, mimeType: 'video/webm' }],
  ['unsupportedFormat', { ...PHOTO, sizeBytes: 0 }],
])('reports %s for %o', (expectedError, file) => {
  expect(selectMediaFiles([file, PHOTO], 1)).toEqual({
    files: [PHOTO],
    errors: [expectedError],
  });
});

test('omits the files past the remaining count', () => {
  expect(selectMediaFiles([VIDEO, PHOTO], 1)).toEqual({
    files: [VIDEO],
    errors: ['tooMany'],
  });
});
