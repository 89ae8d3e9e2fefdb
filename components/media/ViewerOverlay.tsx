import type { MediaItem } from '@sumbi/models/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { darkTheme, RADII } from '../../stylesheets/theme';
import { Button, Icon, Text, Touchable, useNativeComponents } from '../common';
import { OVERLAY_COLOR } from './overlay-color';
import { useMediaSource } from './use-media-source';

interface ViewerOverlayProps {
  item: Pick<MediaItem, 'id' | 'kind'>;
  hasFailed: boolean;
  onError(): void;
  onRetry(): void;
}

/** The controls of the current item. They lie over the gallery, whose pages receive no touches. */
export function ViewerOverlay({
  item,
  hasFailed,
  onError,
  onRetry,
}: ViewerOverlayProps) {
  const { t } = useTranslation();
  const { VideoPlayer } = useNativeComponents();
  const source = useMediaSource(item.id, 'content');
  const [isPlaying, setIsPlaying] = useState(false);

  if (!source) {
    return (
      <View style={styles.overlay}>
        <Icon name="cellphone" size={40} color="onPrimary" />
        <Text color="onPrimary" align="center">
          {t('media.notices.onOtherPhone')}
        </Text>
      </View>
    );
  }
  if (hasFailed) {
    return (
      <View style={styles.overlay}>
        <Icon name="cloud-off-outline" size={40} color="onPrimary" />
        <Text role="alert" color="onPrimary" align="center">
          {t(`media.viewer.loadFailed.${item.kind}`)}
        </Text>
        <Button label={t('common.retry')} onPress={onRetry} />
      </View>
    );
  }
  if (item.kind === 'photo') {
    return null;
  }
  return isPlaying ? (
    <View style={styles.player}>
      <VideoPlayer
        source={source}
        onEnd={() => setIsPlaying(false)}
        onError={onError}
      />
    </View>
  ) : (
    <View style={styles.overlay}>
      <Touchable
        aria-label={t('media.viewer.play')}
        onPress={() => setIsPlaying(true)}
        style={styles.playButton}
      >
        <Icon name="play" size={44} color="onPrimary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    padding: 32,
    pointerEvents: 'box-none',
  },
  player: {
    ...StyleSheet.absoluteFill,
    backgroundColor: darkTheme.colors.background,
  },
  playButton: {
    padding: 12,
    borderWidth: 2,
    borderColor: darkTheme.colors.onPrimary,
    borderRadius: RADII.pill,
    backgroundColor: OVERLAY_COLOR,
  },
});
