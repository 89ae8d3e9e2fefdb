import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Icon, Text } from '../common';

/** Replaces the conditions of a spot without a position. */
export function AddPositionCard({ spotId }: { spotId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Icon name="map-marker-plus-outline" size={32} />
      <Text align="center">{t('mySpots.detail.addPositionMessage')}</Text>
      <Button
        variant="text"
        label={t('mySpots.detail.addPosition')}
        onPress={() => navigation.navigate('MySpotEditor', { spotId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 4, paddingTop: 20, paddingBottom: 4 },
});
