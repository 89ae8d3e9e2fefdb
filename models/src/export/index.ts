import { writeCsv } from './csv';
import { writeUddf } from './uddf';

export type { ExportedDive } from './exported-dive';

/** Each format's name is its file extension. `writeChunks` yields the file's text in parts. */
export const EXPORT_FORMATS = {
  uddf: { mimeType: 'application/xml', writeChunks: writeUddf },
  csv: { mimeType: 'text/csv', writeChunks: writeCsv },
};

export type ExportFormat = keyof typeof EXPORT_FORMATS;
