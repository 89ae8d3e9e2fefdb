export { CSV_FIELDS, type CsvColumn, type CsvField } from './csv/columns';
export { parseCsvTable } from './csv/entries';
export {
  isAnswered,
  listCsvQuestions,
  listMissingFields,
  type CsvAnswers,
  type CsvQuestion,
} from './csv/questions';
export { listIgnoredHeaders, mapColumn, type CsvTable } from './csv/table';
export { convertDate, parseDate } from './dates';
export {
  truncateText,
  type EntryError,
  type ImportedDive,
  type ParsedLogbook,
} from './entry';
export * from './file-content';
export * from './file-error';
export * from './plan';
export * from './read-file';
export * from './task';
export * from './undo';
