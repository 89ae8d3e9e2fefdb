import type { Readable } from 'node:stream';

/** Both offsets are inclusive, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface FileInfo {
  sizeBytes: number;
  mimeType: string;
}

/** Durable storage for photos and videos, shared by all server instances. */
export interface MediaStore {
  /** The local directory that holds an upload until it is validated. */
  stagingDirectory: string;
  /**
   * Atomically stores the file at `stagedPath`, which is in `stagingDirectory`, under `key`.
   * The staged file may be gone afterwards.
   */
  saveFile(key: string, stagedPath: string, mimeType: string): Promise<void>;
  /** Resolves to undefined if `key` has no file. */
  findFile(key: string): Promise<FileInfo | undefined>;
  readFile(key: string, range?: ByteRange): Promise<Readable>;
  /** Succeeds if `key` has no file. */
  deleteFile(key: string): Promise<void>;
}

/** The keys include the owner, because a media id is unique only among one owner's items. */
export function getFileKeys(ownerId: string, mediaId: string) {
  const key = `${ownerId}_${mediaId}`;
  return { content: key, thumbnail: `${key}_thumbnail` };
}
