import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Request, Response } from 'express';

/** A JSON body that is serialized, compressed and hashed once, then sent many times. */
export interface PreparedJson {
  etag: string;
  body: Buffer;
  gzipBody: Buffer;
}

/** The ETag is weak because the plain and the compressed body share it. */
export function computeEtag(json: string): string {
  return `W/"${createHash('sha256').update(json).digest('base64url')}"`;
}

export async function prepareJson(value: unknown): Promise<PreparedJson> {
  const json = JSON.stringify(value);
  return {
    etag: computeEtag(json),
    body: Buffer.from(json),
    gzipBody: await promisify(gzip)(json, { level: 9 }),
  };
}

export function sendPreparedJson(
  request: Request,
  response: Response,
  prepared: PreparedJson,
): void {
  response.set({
    ETag: prepared.etag,
    'Cache-Control': 'no-cache',
    Vary: 'Accept-Encoding',
  });
  // Not request.fresh: it is false for the "Cache-Control: no-cache" that fetch
  // adds to a request with an explicit If-None-Match.
  if (request.get('If-None-Match')?.includes(prepared.etag)) {
    response.status(304).end();
  } else if (request.acceptsEncodings('gzip')) {
    response
      .type('json')
      .set('Content-Encoding', 'gzip')
      .send(prepared.gzipBody);
  } else {
    response.type('json').send(prepared.body);
  }
}
