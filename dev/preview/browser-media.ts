import axios from 'axios';
import { asyncNoop } from 'es-toolkit';
import type {
  MediaServices,
  PickedFile,
  PickerSource,
} from '../../services/media';
import { uploadContent } from '../stand-ins/file-upload';

const PHOTO_TYPES = 'image/jpeg,image/png,image/webp,image/gif';
const ACCEPTED_TYPES = {
  library: `${PHOTO_TYPES},video/*`,
  photoCamera: PHOTO_TYPES,
  videoCamera: 'video/*',
};

function chooseFiles(source: PickerSource): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = ACCEPTED_TYPES[source];
  input.multiple = source === 'library';
  return new Promise(resolve => {
    input.onchange = () => resolve([...input.files!]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** Resolves to 0 if the browser lacks the codec. The server still measures the video. */
function measureDurationS(uri: string): Promise<number> {
  const video = document.createElement('video');
  return new Promise(resolve => {
    video.onloadedmetadata = () => resolve(video.duration);
    video.onerror = () => resolve(0);
    video.src = uri;
  });
}

async function describeFile(file: File): Promise<PickedFile> {
  const uri = URL.createObjectURL(file);
  const isVideo = file.type.startsWith('video/');
  return {
    uri,
    mimeType: file.type,
    sizeBytes: file.size,
    durationS: isVideo ? await measureDurationS(uri) : null,
  };
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** A file dialog replaces the library and the camera. Files are kept in the origin's private file system. */
export function createBrowserMedia(isCameraDenied: boolean): MediaServices {
  const urisByFileName = new Map<string, string>();
  const getFileUri = (fileName: string) => urisByFileName.get(fileName)!;

  return {
    async pickFiles(source) {
      if (isCameraDenied && source !== 'library') {
        return { status: 'cameraDenied' };
      }
      const files = await chooseFiles(source);
      return {
        status: 'picked',
        files: await Promise.all(files.map(describeFile)),
      };
    },

    async importFile(pickedUri, fileName) {
      const directory = await navigator.storage.getDirectory();
      const handle = await directory.getFileHandle(fileName, { create: true });
      const stream = await handle.createWritable();
      await stream.write(await readBlob(pickedUri));
      await stream.close();
      urisByFileName.set(fileName, pickedUri);
    },

    async listFileNames() {
      const directory = await navigator.storage.getDirectory();
      for await (const fileName of directory.keys()) {
        const handle = await directory.getFileHandle(fileName);
        const file = await handle.getFile();
        urisByFileName.set(fileName, URL.createObjectURL(file));
      }
      return [...urisByFileName.keys()];
    },

    getFileUri,

    async deleteFile(fileName) {
      const directory = await navigator.storage.getDirectory();
      await directory.removeEntry(fileName);
      urisByFileName.delete(fileName);
    },

    async uploadFile(request) {
      const content = await readBlob(getFileUri(request.fileName));
      return uploadContent(axios, content, request);
    },

    clearImageCache: asyncNoop,
  };
}
