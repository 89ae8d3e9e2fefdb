import type { FileContent } from '@sumbi/models/import';

export interface PickedDocument {
  name: string;
  /** A file larger than `maxSizeBytes` is not read: its content has its size and no chunks. */
  readContent(maxSizeBytes: number): Promise<FileContent>;
}

export interface TextDocument {
  name: string;
  mimeType: string;
  /** The parts of the text, in order. Can be iterated once. */
  chunks: Iterable<string>;
}

export interface DocumentService {
  /** Opens the system's file picker. Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Writes `textDocument` as UTF-8 and opens the share sheet. Cancelling is not an error. */
  shareDocument(textDocument: TextDocument): Promise<void>;
}
