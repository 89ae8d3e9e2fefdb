import { range } from 'es-toolkit';
import { ImportFileError } from './file-error';

export const MAX_IMPORT_SIZE_MB = 50;
export const MAX_IMPORT_SIZE_BYTES = MAX_IMPORT_SIZE_MB * 1024 * 1024;

/** Small enough to parse within a few frames on a phone. */
export const CHUNK_SIZE_BYTES = 48 * 1024;

export interface FileContent {
  sizeBytes: number;
  /** Can be iterated once. */
  chunks: Iterable<Uint8Array>;
}

export interface TextChunk {
  text: string;
  /** The fraction of the file that has been read. */
  progress: number;
}

export function createFileContent(bytes: Uint8Array): FileContent {
  return {
    sizeBytes: bytes.length,
    chunks: range(0, bytes.length, CHUNK_SIZE_BYTES).map(offset =>
      bytes.subarray(offset, offset + CHUNK_SIZE_BYTES),
    ),
  };
}

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_SIZE_BYTES) {
    throw new ImportFileError(
      'tooLarge',
      `The file has ${sizeBytes} bytes; the limit is ${MAX_IMPORT_SIZE_MB} MB.`,
    );
  }
}

export function* decodeChunks({
  sizeBytes,
  chunks,
}: FileContent): Generator<TextChunk> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let byteCount = 0;
  try {
    for (const chunk of chunks) {
      byteCount += chunk.length;
      yield {
        text: decoder.decode(chunk, { stream: byteCount < sizeBytes }),
        progress: byteCount / sizeBytes,
      };
    }
  } catch (error) {
    throw error instanceof TypeError
      ? new ImportFileError(
          'notUtf8',
          'The file is not UTF-8 text. Save it as "CSV UTF-8" or export it as UDDF.',
        )
      : error;
  }
}
