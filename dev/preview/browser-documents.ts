import { createFileContent } from '@sumbi/models/import';
import type { DocumentService } from '../../services/document-service';

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Picks with the browser's file dialog, and downloads instead of sharing. */
export const browserDocuments: DocumentService = {
  async pickDocument() {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    return {
      name: file.name,
      readContent: async () =>
        createFileContent(new Uint8Array(await file.arrayBuffer())),
    };
  },

  async shareDocument({ name, mimeType, chunks }) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([...chunks], { type: mimeType }));
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
