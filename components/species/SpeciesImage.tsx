import type { SpeciesImageVariant } from '@sumbi/models/catalog';
import { Image } from 'expo-image';
import { useId, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { bundledSpeciesImages } from '../../catalog/build/species-images';
import { createThemedStyles, RADII } from '../../stylesheets/theme';
import { Icon, useAppStore, useDeviceServices, WaterGradient } from '../common';

interface SpeciesImageProps {
  speciesId: string;
  variant?: SpeciesImageVariant;
  /** The image fills its parent's width unless this sets one. The height follows. */
  style?: StyleProp<ViewStyle>;
}

function WaterBackground() {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <WaterGradient id={gradientId} />
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** Returns a bundled asset, or the server's URL for a species that is newer than the app. */
function useImageSource(speciesId: string, variant: SpeciesImageVariant) {
  const { httpClient } = useDeviceServices();
  const imagePath = useAppStore(
    'catalog',
    state => state.speciesById.get(speciesId)?.imagePath,
  );
  return (
    bundledSpeciesImages[speciesId]?.[variant] ??
    (imagePath && httpClient.getUri({ url: imagePath, params: { variant } }))
  );
}

/** Decorative: the text beside it names the species. `children` are drawn over it. */
export function SpeciesImage({
  speciesId,
  variant = 'color',
  style,
  children,
}: PropsWithChildren<SpeciesImageProps>) {
  const styles = useStyles();
  const source = useImageSource(speciesId, variant);
  const [failedSource, setFailedSource] = useState<typeof source>();

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {variant === 'color' && <WaterBackground />}
      {source && source !== failedSource ? (
        <Image
          source={source}
          contentFit="contain"
          recyclingKey={speciesId}
          onError={() => setFailedSource(source)}
          testID={`species-image-${speciesId}-${variant}`}
          style={[styles.image, variant === 'gray' && styles.faded]}
        />
      ) : (
        <Icon name="image-off-outline" color="secondaryText" />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    width: '100%',
    aspectRatio: 3 / 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.medium,
    backgroundColor: colors.surface,
  },
  image: { width: '92%', height: '92%' },
  faded: { opacity: 0.6 },
}));
