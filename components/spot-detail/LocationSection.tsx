import type { Position } from '@sumbi/models/geo';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  IconButton,
  Section,
  Text,
  useAppStore,
  useDeviceServices,
  useFormatter,
} from '../common';
import { LocationMap } from '../spots';

interface LocationSectionProps {
  position: Position;
  name: string;
  isApproximate: boolean;
}

export function LocationSection({
  position,
  name,
  isApproximate,
}: LocationSectionProps) {
  const { t } = useTranslation();
  const { copyText } = useDeviceServices();
  const showToast = useAppStore('toast', state => state.showToast);
  const coordinates = useFormatter().formatCoordinates(position);

  function copyCoordinates() {
    copyText(coordinates);
    showToast({ message: t('spotDetail.coordinatesCopied') });
  }

  return (
    <Section title={t('spotDetail.location')}>
      <LocationMap position={position} name={name} />
      <View style={styles.coordinates}>
        <View style={styles.text}>
          <Text selectable>{coordinates}</Text>
          {isApproximate && (
            <Text variant="caption" color="secondaryText">
              {t('spotDetail.approximate')}
            </Text>
          )}
        </View>
        <IconButton
          icon="content-copy"
          label={t('spotDetail.copyCoordinates')}
          onPress={copyCoordinates}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  // The negative margins offset the padding of the button's touch target.
  coordinates: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -6,
    marginRight: -10,
  },
  text: { flex: 1 },
});
