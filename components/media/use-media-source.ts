import { useMemo } from 'react';
import type { MediaSource } from '../../services/media';
import { useAppStore, useDeviceServices } from '../common';

/** Returns the URI of the item's file if it is on this phone. */
export function useLocalUri(mediaId: string): string | undefined {
  const { media } = useDeviceServices();
  const file = useAppStore('media', state => state.localFiles[mediaId]);
  return file && media.getFileUri(file.name);
}

/** Returns the file on this phone, or else the uploaded `variant`. Null if neither is available yet. */
export function useMediaSource(
  mediaId: string,
  variant: 'content' | 'thumbnail',
): MediaSource | null {
  const localUri = useLocalUri(mediaId);
  const endpoint = useAppStore('uploads', state => state.mediaEndpoint);
  const isUploaded = useAppStore(
    'records',
    ({ records }) => records.mediaItem.get(mediaId)?.status === 'uploaded',
  );
  const isRestoringSession = useAppStore(
    'account',
    state => state.sessionStatus === 'restoring',
  );
  // Null for a local file, so that the end of its upload does not restart its playback.
  const remoteEndpoint =
    !localUri && isUploaded && !isRestoringSession ? endpoint : null;

  return useMemo(() => {
    if (remoteEndpoint) {
      const { uri, headers } = remoteEndpoint;
      return { uri: `${uri}/${mediaId}/${variant}`, headers };
    }
    return localUri ? { uri: localUri } : null;
  }, [localUri, remoteEndpoint, mediaId, variant]);
}
