import { expect, test } from 'vitest';
import { createMediaStore } from './configured-store';

test.each([
  ['neither store', {}],
  ['both stores', { MEDIA_DIRECTORY: 'media', S3_BUCKET: 'media' }],
])('refuses a configuration with %s', (_description, config) => {
  expect(() => createMediaStore(config)).toThrow(
    'Set exactly one of the environment variables MEDIA_DIRECTORY and S3_BUCKET.',
  );
});

test('names a missing S3 variable', () => {
  expect(() => createMediaStore({ S3_BUCKET: 'media' })).toThrow(
    'Environment variable S3_ENDPOINT is not set.',
  );
});
