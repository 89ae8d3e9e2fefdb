import type { CollectionEntry } from '@sumbi/models/collection';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable, useFormatter } from '../common';
import { useDescribeSpot, useRowStyles } from '../logbook';
import { SpeciesImage, useOpenSpecies } from '../species';

export function SightingRow({ entry }: { entry: CollectionEntry }) {
  const { t } = useTranslation();
  const { localizeText, formatWallClock } = useFormatter();
  const rowStyles = useRowStyles();
  const openSpecies = useOpenSpecies();
  const describeSpot = useDescribeSpot();
  const { species, logs, firstLogId, firstSeenAt } = entry;
  const firstLog = logs.find(log => log.id === firstLogId);

  return (
    <Touchable onPress={() => openSpecies(species.id)} style={rowStyles.row}>
      <SpeciesImage speciesId={species.id} style={styles.image} />
      <View style={rowStyles.text}>
        <Text variant="rowTitle" testID="species-name">
          {localizeText(species.names)}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {firstLog
            ? describeSpot(firstLog).name
            : t('encyclopedia.sightings.marked')}
        </Text>
        <Text variant="caption">{formatWallClock(firstSeenAt, 'date')}</Text>
      </View>
      {logs.length > 0 && (
        <Text variant="caption" weight="medium">
          {t('stats.diveCount', { count: logs.length })}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ image: { width: 84 } });
