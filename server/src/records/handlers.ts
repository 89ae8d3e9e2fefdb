import { RECORD_ID_FIELDS, type RecordType } from '@sumbi/models/records';
import type { Request, RequestHandler, Response } from 'express';
import { z } from 'zod';
import { parseInput } from '../http/api-error';
import { batchDeletionSchema, createBatchSchema } from './batch-schemas';
import { createNotFoundError, findRecord } from './queries';
import type { WriteContext } from './write-hooks';
import {
  getOwnerScope,
  runOwnerWrite,
  type RecordsDependencies,
} from './write-transaction';
import {
  createInputSchema,
  deleteRecords,
  fieldsSchema,
  insertRecords,
  patchRecord,
  replaceRecords,
} from './writes';

const idFieldSchema = z.object({ id: z.string().regex(/^[\w-]{1,100}$/) });

/** A POST has the id in its body and any other request in its path. The profile's id is the owner's. */
function parseRecordId(
  request: Request,
  type: RecordType,
  ownerId: string,
): string {
  const fields = request.method === 'POST' ? request.body : request.params;
  return type === 'profile' ? ownerId : parseInput(idFieldSchema, fields).id;
}

/** A repeated write can find its record deleted in the meantime. That is still a success. */
function sendRecord(
  response: Response,
  status: number,
  record: object | null | undefined,
): void {
  if (record) {
    response.status(status).json(record);
  } else {
    response.status(204).end();
  }
}

/** Each method creates the handler of one HTTP method for one record type. */
export function createHandlerFactory(dependencies: RecordsDependencies) {
  function createGetHandler(type: RecordType): RequestHandler {
    return async (request, response) => {
      const scope = await getOwnerScope(dependencies, request);
      const id = parseRecordId(request, type, scope.ownerId);
      const record = await findRecord(scope, type, id);
      if (!record) {
        throw createNotFoundError(type, id);
      }
      response.json(record);
    };
  }

  /** Runs `write` and returns the current value of the request's record. */
  function runRecordWrite(
    request: Request,
    type: RecordType,
    write: (context: WriteContext) => Promise<void>,
  ) {
    return runOwnerWrite(dependencies, request, write, scope =>
      findRecord(scope, type, parseRecordId(request, type, scope.ownerId)),
    );
  }

  function createPostHandler(type: RecordType): RequestHandler {
    return async (request, response) => {
      const record = await runRecordWrite(request, type, context =>
        insertRecords(context, type, [
          parseInput(createInputSchema(context, type), request.body),
        ]),
      );
      sendRecord(response, 201, record);
    };
  }

  /** Unlike other records, a media item has fields that the server sets, and an upload target. */
  function createMediaPostHandler(): RequestHandler {
    return async (request, response) => {
      const item = await runRecordWrite(request, 'mediaItem', context => {
        const input = parseInput(
          createInputSchema(context, 'mediaItem'),
          request.body,
        );
        return insertRecords(context, 'mediaItem', [
          { ...input, status: 'pending', sizeBytes: null },
        ]);
      });
      const uploadPath = `/v1/media/${request.body.id}/content`;
      sendRecord(response, 201, item && { ...item, uploadPath });
    };
  }

  function createPutHandler(type: RecordType): RequestHandler {
    return async (request, response) => {
      const record = await runRecordWrite(request, type, context => {
        const input = parseInput(createInputSchema(context, type), {
          ...parseInput(fieldsSchema, request.body),
          [RECORD_ID_FIELDS[type]]: request.params.id,
        });
        return replaceRecords(context, type, [input]);
      });
      sendRecord(response, 200, record);
    };
  }

  function createPatchHandler(type: RecordType): RequestHandler {
    return async (request, response) => {
      const record = await runRecordWrite(request, type, context =>
        patchRecord(
          context,
          type,
          parseRecordId(request, type, context.ownerId),
          parseInput(fieldsSchema, request.body),
        ),
      );
      sendRecord(response, 200, record);
    };
  }

  function createDeleteHandler(type: RecordType): RequestHandler {
    return async (request, response) => {
      await runOwnerWrite(dependencies, request, async context => {
        const id = parseRecordId(request, type, context.ownerId);
        // An unknown UUID can belong to another user, whereas a catalogue id is public.
        const isUuid = RECORD_ID_FIELDS[type] === 'id';
        if (isUuid && (await findRecord(context, type, id)) === undefined) {
          throw createNotFoundError(type, id);
        }
        await deleteRecords(context, type, [id]);
      });
      response.status(204).end();
    };
  }

  function createBatchPostHandler(type: RecordType): RequestHandler {
    return async (request, response) => {
      await runOwnerWrite(dependencies, request, context => {
        const { items } = parseInput(
          createBatchSchema(createInputSchema(context, type)),
          request.body,
        );
        return insertRecords(context, type, items);
      });
      response.status(204).end();
    };
  }

  function createBatchDeleteHandler(type: RecordType): RequestHandler {
    return async (request, response) => {
      await runOwnerWrite(dependencies, request, context =>
        deleteRecords(
          context,
          type,
          parseInput(batchDeletionSchema, request.body).ids,
        ),
      );
      response.status(204).end();
    };
  }

  return {
    createGetHandler,
    createPostHandler,
    createMediaPostHandler,
    createPutHandler,
    createPatchHandler,
    createDeleteHandler,
    createBatchPostHandler,
    createBatchDeleteHandler,
  };
}
