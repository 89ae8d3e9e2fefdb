import type { AxiosInstance } from 'axios';
import type { UploadRequest } from '../../services/media';

/** Sends `content` as the phone's uploader sends a file, and resolves to the response body. */
export async function uploadContent(
  httpClient: AxiosInstance,
  content: Blob | Buffer,
  { target, signal, onProgress }: UploadRequest,
): Promise<string> {
  const response = await httpClient.put<string>(target.uri, content, {
    headers: { ...target.headers, 'Content-Type': 'application/octet-stream' },
    responseType: 'text',
    validateStatus: null,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return response.data;
}
