import { createDiskStore } from './disk-store';
import type { MediaStore } from './media-store';
import { createS3Store } from './s3-store';

interface MediaStoreConfig {
  MEDIA_DIRECTORY?: string;
  S3_ENDPOINT?: string;
  S3_REGION?: string;
  S3_BUCKET?: string;
  S3_ACCESS_KEY_ID?: string;
  S3_SECRET_ACCESS_KEY?: string;
}

/** Creates the store that `config` selects. The error for an incomplete `config` names the variable. */
export function createMediaStore(config: MediaStoreConfig): MediaStore {
  function getS3Variable(name: keyof MediaStoreConfig): string {
    const value = config[name];
    if (!value) {
      throw new Error(
        `Environment variable ${name} is not set. S3_BUCKET requires it.`,
      );
    }
    return value;
  }

  if (config.MEDIA_DIRECTORY && !config.S3_BUCKET) {
    return createDiskStore(config.MEDIA_DIRECTORY);
  }
  if (config.S3_BUCKET && !config.MEDIA_DIRECTORY) {
    return createS3Store({
      bucket: config.S3_BUCKET,
      endpoint: getS3Variable('S3_ENDPOINT'),
      region: config.S3_REGION ?? 'us-east-1',
      accessKeyId: getS3Variable('S3_ACCESS_KEY_ID'),
      secretAccessKey: getS3Variable('S3_SECRET_ACCESS_KEY'),
    });
  }
  throw new Error(
    'Set exactly one of the environment variables MEDIA_DIRECTORY and S3_BUCKET.',
  );
}
