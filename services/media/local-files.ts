/** A file in the app's media directory. Its name holds both ids, so the directory needs no index. */
export interface LocalFile {
  name: string;
  ownerId: string;
  mediaId: string;
}

/** The iOS player selects the container by the extension. Images are recognised by their content. */
function getExtension(mimeType: string): string {
  if (mimeType.startsWith('image/')) {
    return 'jpg';
  }
  return mimeType === 'video/quicktime' ? 'mov' : 'mp4';
}

export function createLocalFile(
  ownerId: string,
  mediaId: string,
  mimeType: string,
): LocalFile {
  const name = `${ownerId}.${mediaId}.${getExtension(mimeType)}`;
  return { name, ownerId, mediaId };
}

export function parseFileName(name: string): LocalFile {
  const [ownerId = '', mediaId = ''] = name.split('.');
  return { name, ownerId, mediaId };
}
