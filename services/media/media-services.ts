import type { MediaFileFacts } from '@sumbi/models/media';

export type PickerSource = 'library' | 'photoCamera' | 'videoCamera';

export interface PickedFile extends MediaFileFacts {
  /** A temporary file, which the system can remove at any time. */
  uri: string;
}

export type PickerFailure =
  | 'libraryDenied'
  | 'cameraDenied'
  | 'cameraUnavailable';

export type PickerResult =
  /** `files` is empty if the user cancelled. */
  { status: 'picked'; files: PickedFile[] } | { status: PickerFailure };

/** A local file, or a file on the server with the headers that authorise its transfer. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface UploadRequest {
  fileName: string;
  target: MediaSource;
  signal: AbortSignal;
  /** `fraction` is 0 to 1. */
  onProgress(fraction: number): void;
}

/**
 * The picker, and the app's media directory. Files are identified by name,
 * because an iOS update changes the directory's absolute path.
 */
export interface MediaServices {
  /** Prompts for a permission if it is undecided. Some Android pickers ignore `maxCount`. */
  pickFiles(source: PickerSource, maxCount: number): Promise<PickerResult>;
  /** Moves a picked file into the directory. */
  importFile(pickedUri: string, fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  getFileUri(fileName: string): string;
  deleteFile(fileName: string): Promise<void>;
  /** Sends a PUT and resolves to the response body, whatever the status. Rejects if no response arrives. */
  uploadFile(request: UploadRequest): Promise<string>;
  /** Removes the downloaded photos from the device. */
  clearImageCache(): Promise<void>;
}
