import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { NotFound, S3 } from '@aws-sdk/client-s3';
import type { MediaStore } from './media-store';

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_IDLE_TIMEOUT_MS = 120_000;
// A video player holds its socket while it plays, so the default of 50 is too few.
const MAX_SOCKET_COUNT = 1000;

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** Creates a store in an existing bucket of any S3-compatible service. */
export function createS3Store({
  endpoint,
  region,
  bucket,
  ...credentials
}: S3Settings): MediaStore {
  const client = new S3({
    endpoint,
    region,
    credentials,
    // Many S3-compatible services lack bucket subdomains and trailing checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_IDLE_TIMEOUT_MS,
      httpAgent: { maxSockets: MAX_SOCKET_COUNT },
      httpsAgent: { maxSockets: MAX_SOCKET_COUNT },
    },
  });

  return {
    stagingDirectory: path.join(tmpdir(), 'sumbi-staging'),

    async saveFile(key, stagedPath, mimeType) {
      const { size } = await stat(stagedPath);
      const body = createReadStream(stagedPath);
      await client
        .putObject({
          Bucket: bucket,
          Key: key,
          Body: body,
          ContentLength: size,
          ContentType: mimeType,
        })
        .finally(() => body.destroy());
    },

    async findFile(key) {
      try {
        const metadata = await client.headObject({ Bucket: bucket, Key: key });
        return {
          sizeBytes: metadata.ContentLength!,
          mimeType: metadata.ContentType!,
        };
      } catch (error) {
        if (error instanceof NotFound) {
          return undefined;
        }
        throw error;
      }
    },

    async readFile(key, range) {
      const { Body } = await client.getObject({
        Bucket: bucket,
        Key: key,
        Range: range && `bytes=${range.start}-${range.end}`,
      });
      return Body as Readable;
    },

    async deleteFile(key) {
      await client.deleteObject({ Bucket: bucket, Key: key });
    },
  };
}
