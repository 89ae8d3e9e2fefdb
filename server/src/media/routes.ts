import { Router, type Request } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { ApiError, parseInput } from '../http/api-error';
import { createNotFoundError, findRecord, getRecord } from '../records/queries';
import {
  getOwnerScope,
  type RecordsDependencies,
} from '../records/write-transaction';
import { sendStoredFile } from './download';
import { getFileKeys, type MediaStore } from './media-store';
import { readUploadBody, saveUpload } from './upload';

const parametersSchema = z.object({ id: z.uuid() });

/** Transfers the bytes of media items. The records router creates and deletes the items. */
export function createMediaRouter(
  dependencies: RecordsDependencies & {
    logger: Logger;
    mediaStore: MediaStore;
  },
): Router {
  const { logger, mediaStore } = dependencies;
  const router = Router();

  /** Converts a storage failure, such as a full disk, to a 503, which the app retries. */
  function handleTransferError(request: Request, error: unknown): void {
    // A phone reads the response only after it has sent its whole body.
    request.resume();
    if (error instanceof ApiError) {
      throw error;
    }
    // Expected: phones lose their connection, and video players cancel requests.
    if (request.socket.destroyed) {
      logger.debug({ err: error }, 'Media transfer interrupted');
      return;
    }
    logger.error({ err: error }, 'Media transfer failed');
    throw new ApiError('serviceUnavailable', 'The media store is unavailable.');
  }

  router.put('/v1/media/:id/content', async (request, response) => {
    const scope = await getOwnerScope(dependencies, request);
    const { id } = parseInput(parametersSchema, request.params);
    const item = await getRecord(scope, 'mediaItem', id);
    // The response to an earlier upload can have been lost. Content never changes.
    if (item.status === 'uploaded') {
      response.json(item);
      return;
    }
    try {
      const content = readUploadBody(request, item.kind);
      const { ownerId } = scope;
      response.json(await saveUpload(dependencies, { ownerId, item, content }));
    } catch (error) {
      handleTransferError(request, error);
    }
  });

  for (const variant of ['content', 'thumbnail'] as const) {
    router.get(`/v1/media/:id/${variant}`, async (request, response) => {
      const scope = await getOwnerScope(dependencies, request);
      const { id } = parseInput(parametersSchema, request.params);
      if (!(await findRecord(scope, 'mediaItem', id))) {
        throw createNotFoundError('mediaItem', id);
      }
      try {
        const key = getFileKeys(scope.ownerId, id)[variant];
        await sendStoredFile(request, response, { mediaStore, key });
      } catch (error) {
        handleTransferError(request, error);
      }
    });
  }

  return router;
}
