import { useNavigation } from '@react-navigation/native';
import type { Species } from '@sumbi/models/catalog';
import { getCollectionProgress } from '@sumbi/models/collection';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../stylesheets/theme';
import { CountPill, Icon, ProgressBar, Text, Touchable } from '../common';
import { useCollection } from '../species';

/** Shows how many of `species` are collected, and opens Collection. */
export function CollectionProgress({
  species,
}: {
  species: readonly Species[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = getCollectionProgress(species, useCollection());
  const label = t('encyclopedia.progress', progress);

  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('Collection')}
      style={styles.row}
    >
      <CountPill count={progress.collectedCount} />
      <Text variant="label">
        {t('encyclopedia.progressAfterCount', progress)}
      </Text>
      <View aria-hidden style={styles.bar}>
        <ProgressBar fraction={progress.fraction} label={label} />
      </View>
      <Icon name="chevron-right" size={20} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  bar: { flex: 1, marginLeft: 10 },
});
