import { Image } from 'expo-image';
import BlobUtil from 'react-native-blob-util';
import type { MediaServices } from '../services/media';
import { pickFiles } from './media-picker';

const FILE_SCHEME = 'file://';

export function createMediaServices(): MediaServices {
  const { fs } = BlobUtil;
  const directory = `${fs.dirs.DocumentDir}/media`;
  const getFilePath = (fileName: string) => `${directory}/${fileName}`;

  return {
    pickFiles,

    async importFile(pickedUri, fileName) {
      // The library takes plain paths, and its mkdir rejects an existing directory.
      const pickedPath = decodeURIComponent(pickedUri.replace(FILE_SCHEME, ''));
      if (!(await fs.exists(directory))) {
        await fs.mkdir(directory);
      }
      // On Android, mv is a rename, which fails between file systems.
      await fs.cp(pickedPath, getFilePath(fileName));
      await fs.unlink(pickedPath);
    },

    listFileNames: async () =>
      (await fs.exists(directory)) ? fs.ls(directory) : [],

    getFileUri: fileName => FILE_SCHEME + getFilePath(fileName),

    deleteFile: fileName => fs.unlink(getFilePath(fileName)),

    async uploadFile({ fileName, target, signal, onProgress }) {
      const task = BlobUtil.fetch(
        'PUT',
        target.uri,
        { ...target.headers, 'Content-Type': 'application/octet-stream' },
        BlobUtil.wrap(getFilePath(fileName)),
      );
      task.uploadProgress((sentBytes, totalBytes) =>
        onProgress(totalBytes > 0 ? sentBytes / totalBytes : 0),
      );
      signal.addEventListener('abort', () => task.cancel());
      return (await task).text();
    },

    async clearImageCache() {
      await Image.clearDiskCache();
    },
  };
}
