import { useNavigation } from '@react-navigation/native';
import type { Position } from '@sumbi/models/geo';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button, useAppStore, useNativeComponents } from '../common';
import { useLocate } from '../spots';
import { PositionPreview } from './PositionPreview';

interface PositionControlsProps {
  name: string;
  position: Position | null;
  onChange(position: Position): void;
}

/** Adds the map picker, the current location and a preview to `children`, the coordinates field. */
export function PositionControls({
  name,
  position,
  onChange,
  children,
}: PropsWithChildren<PositionControlsProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { MapView } = useNativeComponents();
  const isLocating = useAppStore('location', state => state.isLocating);
  const { locateUser, permissionDialog } = useLocate({
    accuracy: 'precise',
    deniedMessage: t('mySpots.position.deniedMessage'),
  });

  function openPicker() {
    Keyboard.dismiss();
    navigation.navigate('PositionPicker', { position });
  }

  async function selectUserPosition() {
    Keyboard.dismiss();
    const userPosition = await locateUser();
    if (userPosition) {
      onChange(userPosition);
    }
  }

  return (
    <View style={styles.controls}>
      {children}
      <View style={styles.buttons}>
        {MapView && (
          <Button
            variant="tonal"
            icon="map-outline"
            label={t('mySpots.position.chooseOnMap')}
            onPress={openPicker}
            style={styles.button}
          />
        )}
        <Button
          variant="tonal"
          icon="crosshairs-gps"
          label={t('mySpots.position.useLocation')}
          isBusy={isLocating}
          onPress={selectUserPosition}
          style={styles.button}
        />
      </View>
      <PositionPreview name={name} position={position} />
      {permissionDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, paddingHorizontal: 8 },
});
