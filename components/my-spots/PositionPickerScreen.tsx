import { createRegionAround } from '@sumbi/models/map';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Screen,
  Text,
  useFormatter,
  useNativeComponents,
  useStores,
  type MapViewHandle,
} from '../common';
import type { ScreenProps } from '../navigation';
import { MySpotPin, PIN_SIZE } from './my-spot-marker';

/** About 10 km. */
const INITIAL_LAT_DELTA = 0.1;

/** The map moves under a fixed pin, so that no finger covers the chosen point. */
export function PositionPickerScreen({
  route,
  navigation,
}: ScreenProps<'PositionPicker'>) {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatter();
  const { MapView } = useNativeComponents();
  const stores = useStores();
  const mapRef = useRef<MapViewHandle>(null);
  const [initialRegion] = useState(() => {
    const center = route.params.position ?? stores.location.getState().position;
    return center
      ? createRegionAround(center, INITIAL_LAT_DELTA)
      : stores.explore.getState().region;
  });
  const [region, setRegion] = useState(initialRegion);

  function confirmPosition() {
    const position = { lat: region.lat, lon: region.lon };
    navigation.popTo(
      'MySpotEditor',
      { selection: { position } },
      { merge: true },
    );
  }

  return (
    <Screen
      footer={
        <>
          <View>
            <Text variant="figure" align="center" aria-live="polite">
              {formatCoordinates(region)}
            </Text>
            <Text variant="caption" color="secondaryText" align="center">
              {t('mySpots.position.mapHint')}
            </Text>
          </View>
          <Button
            label={t('mySpots.position.confirm')}
            onPress={confirmPosition}
          />
        </>
      }
    >
      {MapView && (
        <MapView
          ref={mapRef}
          initialRegion={initialRegion}
          isInteractive
          markers={[]}
          onRegionChange={setRegion}
          onPress={position =>
            mapRef.current?.animateToRegion({ ...region, ...position })
          }
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.pin}>
        <MySpotPin />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The tip of the pin is at the centre of the map.
  pin: {
    position: 'absolute',
    left: '50%',
    bottom: '50%',
    marginLeft: -PIN_SIZE / 2,
    pointerEvents: 'none',
  },
});
