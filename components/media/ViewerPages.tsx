import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fitContainer, type Size } from 'react-native-zoom-toolkit';
import { darkTheme } from '../../stylesheets/theme';
import { useNativeComponents } from '../common';
import { useLocalUri, useMediaSource } from './use-media-source';

interface PageProps {
  mediaId: string;
  pageSize: Size<number>;
}

interface PhotoPageProps extends PageProps {
  /** Read by screen readers. */
  label: string;
  onError(): void;
}

/** Takes the photo's proportions, so that panning a zoomed photo stops at its edges. */
export function PhotoPage({
  mediaId,
  pageSize,
  label,
  onError,
}: PhotoPageProps) {
  const source = useMediaSource(mediaId, 'content');
  const [aspectRatio, setAspectRatio] = useState<number>();
  if (!source) {
    return null;
  }
  return (
    <View style={aspectRatio ? fitContainer(aspectRatio, pageSize) : pageSize}>
      {!aspectRatio && (
        <ActivityIndicator
          size="large"
          color={darkTheme.colors.text}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Image
        accessible
        accessibilityLabel={label}
        source={source}
        contentFit="contain"
        // Zooming needs the full resolution.
        allowDownscaling={false}
        onLoad={({ source: { width, height } }) =>
          setAspectRatio(width / height)
        }
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export function VideoPage({ mediaId, pageSize }: PageProps) {
  const { VideoPoster } = useNativeComponents();
  const localUri = useLocalUri(mediaId);
  return (
    <View style={pageSize}>
      {localUri && <VideoPoster uri={localUri} contentFit="contain" />}
    </View>
  );
}
