import { createCsvReader } from './csv/reader';
import type { CsvTable } from './csv/table';
import { validateEntries, type ParsedLogbook } from './entry';
import { checkFileSize, decodeChunks, type FileContent } from './file-content';
import { ImportFileError } from './file-error';
import { scaleProgress, type Task } from './task';
import { createXmlReader } from './xml/reader';

/** The share of an XML import's time that reading takes. Validation takes the rest. */
const READ_PROGRESS = 0.8;

export type LogbookFile =
  | { format: 'xml'; logbook: ParsedLogbook }
  /** `parseCsvTable` converts the table once the user has confirmed its columns. */
  | { format: 'csv'; table: CsvTable };

function createReader(firstText: string) {
  return firstText.trimStart().startsWith('<')
    ? { format: 'xml' as const, ...createXmlReader() }
    : { format: 'csv' as const, ...createCsvReader(firstText) };
}

/** Selects the format by the file's content. Throws an `ImportFileError` if nothing can be imported. */
export function* readLogbookFile(content: FileContent): Task<LogbookFile> {
  checkFileSize(content.sizeBytes);
  let reader: ReturnType<typeof createReader> | undefined;
  for (const { text, progress } of decodeChunks(content)) {
    reader ??= createReader(text);
    reader.writeText(text);
    yield progress * READ_PROGRESS;
  }
  if (!reader) {
    throw new ImportFileError('noDives', 'The file is empty.');
  }
  if (reader.format === 'csv') {
    return { format: 'csv', table: reader.finishTable() };
  }
  const validation = validateEntries(reader.finishEntries());
  return {
    format: 'xml',
    logbook: yield* scaleProgress(validation, READ_PROGRESS, 1),
  };
}
