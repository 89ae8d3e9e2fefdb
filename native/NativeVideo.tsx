import { useEvent, useEventListener } from 'expo';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView, type VideoThumbnail } from 'expo-video';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import type {
  VideoPlayerProps,
  VideoPosterProps,
} from '../components/common/video-components';

const FRAME_OPTIONS = { maxWidth: 1080, maxHeight: 1080 };

export function NativeVideoPlayer({
  source,
  onEnd,
  onError,
}: VideoPlayerProps) {
  const player = useVideoPlayer(source, newPlayer => newPlayer.play());
  useEventListener(player, 'playToEnd', onEnd);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') {
      onError();
    }
  });

  return (
    <VideoView
      player={player}
      nativeControls
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Holds a player, and with it one of the device's few decoders, only while it is mounted. */
function FrameReader({
  uri,
  onRead,
}: {
  uri: string;
  onRead(frame: VideoThumbnail | null): void;
}) {
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', {
    status: player.status,
  });

  useEffect(() => {
    // iOS returns no frames before the source has loaded.
    if (status === 'readyToPlay') {
      player.generateThumbnailsAsync([0], FRAME_OPTIONS).then(
        ([frame]) => onRead(frame ?? null),
        () => onRead(null),
      );
    }
  }, [player, status, onRead]);

  return null;
}

export function NativeVideoPoster({ uri, contentFit }: VideoPosterProps) {
  const [frame, setFrame] = useState<VideoThumbnail | null>();
  return frame === undefined ? (
    <FrameReader uri={uri} onRead={setFrame} />
  ) : (
    <Image
      source={frame}
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
    />
  );
}
