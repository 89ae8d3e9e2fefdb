export type ImportFileErrorCode =
  | 'tooLarge'
  | 'notUtf8'
  | 'unsupportedFormat'
  | 'malformed'
  | 'noDives'
  | 'tooManyDives';

/** A file from which nothing can be imported. */
export class ImportFileError extends Error {
  constructor(
    readonly code: ImportFileErrorCode,
    message: string,
    /** The XML line or CSV row of a `malformed` file. */
    readonly row?: number,
  ) {
    super(message);
    this.name = 'ImportFileError';
  }
}
