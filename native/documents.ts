import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { CHUNK_SIZE_BYTES, type FileContent } from '@sumbi/models/import';
import { toByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type {
  DocumentService,
  PickedDocument,
  TextDocument,
} from '../services/document-service';

const COPY_FILE_NAME = 'import';
const CHUNK_INTERVAL_MS = 1;
const EXPORT_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/exports`;

/** Returns the path of a copy in a new directory. The picked URI can be in a cloud drive, which blob-util cannot read. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // `copyError` has the user's file name, which must not reach the crash reporter.
    throw new Error('keepLocalCopy failed to copy the picked file.');
  }
  return decodeURIComponent(copy.localUri.replace('file://', ''));
}

/** Streams the file, because `readFile` holds several copies of it in Android's small Java heap. */
async function readBase64Chunks(path: string): Promise<string[]> {
  const stream = await BlobUtil.fs.readStream(
    path,
    'base64',
    CHUNK_SIZE_BYTES,
    CHUNK_INTERVAL_MS,
  );
  return new Promise((resolve, reject) => {
    const chunks: string[] = [];
    stream.onData(chunk => chunks.push(chunk as string));
    stream.onError(reject);
    stream.onEnd(() => resolve(chunks));
    stream.open();
  });
}

/** Decodes lazily, so that the work is spread over the parser's time slices. */
function* decodeBase64Chunks(chunks: string[]): Generator<Uint8Array> {
  for (const chunk of chunks) {
    yield toByteArray(chunk);
  }
}

async function readContent(
  uri: string,
  maxSizeBytes: number,
): Promise<FileContent> {
  const path = await copyToCache(uri);
  try {
    const { size } = await BlobUtil.fs.stat(path);
    const chunks = size > maxSizeBytes ? [] : await readBase64Chunks(path);
    return { sizeBytes: size, chunks: decodeBase64Chunks(chunks) };
  } finally {
    await BlobUtil.fs.unlink(path.slice(0, path.lastIndexOf('/')));
  }
}

async function pickDocument(): Promise<PickedDocument | null> {
  try {
    // Neither system has a type for .uddf or .ssrf, so every file is offered.
    const [{ uri, name, size }] = await pick();
    return {
      name: name ?? '',
      // Some Android providers do not report a size.
      readContent: async maxSizeBytes =>
        size !== null && size > maxSizeBytes
          ? { sizeBytes: size, chunks: [] }
          : readContent(uri, maxSizeBytes),
    };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export async function deleteExportedFiles(): Promise<void> {
  if (await BlobUtil.fs.exists(EXPORT_DIRECTORY)) {
    await BlobUtil.fs.unlink(EXPORT_DIRECTORY);
  }
}

/** The file stays until the next export or launch, because an Android app reads it after the share sheet has closed. */
async function shareDocument({ name, mimeType, chunks }: TextDocument) {
  const path = `${EXPORT_DIRECTORY}/${name}`;
  await deleteExportedFiles();
  await BlobUtil.fs.mkdir(EXPORT_DIRECTORY);
  await BlobUtil.fs.writeFile(path, '', 'utf8');
  for (const chunk of chunks) {
    await BlobUtil.fs.appendFile(path, chunk, 'utf8');
  }
  await Share.open({
    url: `file://${path}`,
    type: mimeType,
    failOnCancel: false,
  });
}

export const documentService: DocumentService = { pickDocument, shareDocument };
