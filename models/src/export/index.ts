import { writeCsv } from './csv';
import { writeUddf } from './uddf';

export type { ExportedDive } from './exported-dive';

/** A log with a full profile takes about 9 kB in UDDF, so more logs can exceed the import size limit. */
export const MAX_REIMPORTABLE_UDDF_LOG_COUNT = 5000;

/** Each format's name is its file extension. `writeChunks` yields the file's text in parts. */
export const EXPORT_FORMATS = {
  uddf: { mimeType: 'application/xml', writeChunks: writeUddf },
  csv: { mimeType: 'text/csv', writeChunks: writeCsv },
};

export type ExportFormat = keyof typeof EXPORT_FORMATS;
