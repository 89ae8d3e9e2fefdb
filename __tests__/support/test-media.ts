import { randomUUID } from 'node:crypto';
import { uploadContent } from '../../dev/stand-ins/file-upload';

/** A PNG image of one pixel. */
export const PHOTO_CONTENT = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
  'base64',
);

/** Creates the picker and the media directory of a test device. */
export function createTestMedia(getHttpClient) {
  const pickedContents = new Map();

  const media = {
    /** The media directory: contents by file name. */
    files: new Map(),
    pickerResult: { status: 'picked', files: [] },

    /** Makes the picker return one file for each argument, by default a photo, and returns the files. */
    selectFiles(...descriptions) {
      const files = descriptions.map(
        ({ content = PHOTO_CONTENT, ...facts }) => {
          const uri = `file:///cache/${randomUUID()}`;
          pickedContents.set(uri, content);
          return {
            uri,
            mimeType: 'image/png',
            sizeBytes: content.length,
            durationS: null,
            ...facts,
          };
        },
      );
      media.pickerResult = { status: 'picked', files };
      return files;
    },

    services: {
      pickFiles: async () => media.pickerResult,
      importFile: async (pickedUri, fileName) =>
        media.files.set(fileName, pickedContents.get(pickedUri)),
      listFileNames: async () => [...media.files.keys()],
      getFileUri: fileName => `file:///documents/media/${fileName}`,
      deleteFile: async fileName => media.files.delete(fileName),
      uploadFile: request =>
        uploadContent(
          getHttpClient(),
          media.files.get(request.fileName),
          request,
        ),
      clearImageCache: async () => {},
    },
  };
  return media;
}
