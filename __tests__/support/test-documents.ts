import { createFileContent } from '@sumbi/models/import';

/** `content` is a string or bytes. */
export function createPickedDocument(content, name = 'logbook') {
  return {
    name,
    readContent: async () => createFileContent(Buffer.from(content)),
  };
}

/** Creates a file picker that returns `nextDocument`, and a share sheet that collects `sharedFiles`. */
export function createTestDocuments() {
  const documents = {
    nextDocument: null,
    sharedFiles: [],
    pickDocument: async () => documents.nextDocument,
    async shareDocument({ name, mimeType, chunks }) {
      documents.sharedFiles.push({
        name,
        mimeType,
        text: [...chunks].join(''),
      });
    },
  };
  return documents;
}
