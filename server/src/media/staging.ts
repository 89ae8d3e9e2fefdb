import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** A `catch` handler that yields undefined for a path that does not exist. */
export function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') {
    throw error;
  }
}

/** Writes `content` to a file in `directory` that exists only while `operation` runs. */
export async function runWithStagedFile<Result>(
  directory: string,
  content: Buffer | AsyncIterable<Buffer>,
  operation: (stagedPath: string) => Promise<Result>,
): Promise<Result> {
  const stagedPath = path.join(directory, randomUUID());
  await mkdir(directory, { recursive: true, mode: 0o700 });
  try {
    await writeFile(stagedPath, content);
    return await operation(stagedPath);
  } finally {
    await rm(stagedPath, { force: true });
  }
}

/** Removes the files in `directory` that were last written before `cutoffTime`. */
export async function removeStagedFiles(
  directory: string,
  cutoffTime: Date,
): Promise<void> {
  const fileNames = await readdir(directory).catch(ignoreMissingFile);
  for (const fileName of fileNames ?? []) {
    const stagedPath = path.join(directory, fileName);
    const stats = await stat(stagedPath).catch(ignoreMissingFile);
    if (stats && stats.mtime < cutoffTime) {
      await rm(stagedPath, { force: true });
    }
  }
}
