import { Image } from 'expo-image';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DraftItem } from '../../services/media';
import { createThemedStyles, RADII } from '../../stylesheets/theme';
import {
  Icon,
  Text,
  Touchable,
  useAppStore,
  useNativeComponents,
} from '../common';
import { OVERLAY_COLOR } from './overlay-color';
import { useLocalUri, useMediaSource } from './use-media-source';

/** Formats as m:ss, which every supported language uses for clips. */
function formatClipDuration(durationS: number): string {
  const seconds = Math.round(durationS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function PhotoThumbnail({ item }: { item: DraftItem }) {
  const source = useMediaSource(item.id, 'thumbnail');
  const isOnline = useAppStore('device', state => state.isOnline);
  return (
    <>
      <Icon name="image-outline" size={28} />
      {/* The key repeats a failed download on reconnect. */}
      <Image
        key={String(isOnline)}
        source={source}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

function VideoThumbnail({ item }: { item: DraftItem }) {
  const styles = useStyles();
  const { VideoPoster } = useNativeComponents();
  const localUri = useLocalUri(item.id);
  return (
    <>
      <Icon name="video-outline" size={28} />
      {localUri && <VideoPoster uri={localUri} contentFit="cover" />}
      <View style={styles.duration}>
        <Icon name="play" size={14} color="onPrimary" />
        <Text variant="small" color="onPrimary" maxFontSizeMultiplier={1.2}>
          {formatClipDuration(item.durationS ?? 0)}
        </Text>
      </View>
    </>
  );
}

interface MediaTileProps {
  item: DraftItem;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
}

/** A thumbnail that fills its `MediaCell`. `children` are drawn over it. */
export function MediaTile({
  item,
  label,
  onPress,
  children,
}: PropsWithChildren<MediaTileProps>) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      {item.kind === 'photo' ? (
        <PhotoThumbnail item={item} />
      ) : (
        <VideoThumbnail item={item} />
      )}
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.small,
    backgroundColor: colors.waterBottom,
  },
  duration: {
    position: 'absolute',
    left: 4,
    bottom: 4,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 2,
    paddingRight: 6,
    borderRadius: RADII.pill,
    backgroundColor: OVERLAY_COLOR,
  },
}));
