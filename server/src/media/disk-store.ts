import { mkdir, open, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { fileTypeFromFile } from 'file-type';
import type { MediaStore } from './media-store';
import { ignoreMissingFile } from './staging';

/** Flushes a file or a directory, so that it survives a power failure. */
async function flushEntry(entryPath: string): Promise<void> {
  const handle = await open(entryPath);
  await handle.sync().finally(() => handle.close());
}

export function createDiskStore(directory: string): MediaStore {
  /** The key's first characters select a subdirectory, which keeps directories small. */
  function getFilePath(key: string): string {
    return path.join(directory, key.slice(0, 2), key);
  }

  return {
    // On the same file system, so that a rename stores a file atomically.
    stagingDirectory: path.join(directory, 'staging'),

    async saveFile(key, stagedPath) {
      const filePath = getFilePath(key);
      await mkdir(path.dirname(filePath), { recursive: true });
      await flushEntry(stagedPath);
      await rename(stagedPath, filePath);
      await flushEntry(path.dirname(filePath));
    },

    async findFile(key) {
      const filePath = getFilePath(key);
      const stats = await stat(filePath).catch(ignoreMissingFile);
      if (!stats) {
        return undefined;
      }
      const fileType = await fileTypeFromFile(filePath);
      return {
        sizeBytes: stats.size,
        mimeType: fileType?.mime ?? 'application/octet-stream',
      };
    },

    async readFile(key, range) {
      const handle = await open(getFilePath(key));
      return handle.createReadStream(range);
    },

    deleteFile: key => rm(getFilePath(key), { force: true }),
  };
}
