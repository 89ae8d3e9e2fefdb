import type { CollectionEntry } from '@sumbi/models/collection';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, PAGE_MARGIN } from '../../stylesheets/theme';
import { Text, Touchable, useFormatter } from '../common';
import { useDescribeSpot } from '../logbook';
import { SpeciesImage, useOpenSpecies } from '../species';

export function SightingRow({ entry }: { entry: CollectionEntry }) {
  const { t } = useTranslation();
  const { localizeText, formatWallClock } = useFormatter();
  const styles = useStyles();
  const openSpecies = useOpenSpecies();
  const describeSpot = useDescribeSpot();
  const { species, logs, firstLogId, firstSeenAt } = entry;
  const firstLog = logs.find(log => log.id === firstLogId);

  return (
    <Touchable onPress={() => openSpecies(species.id)} style={styles.row}>
      <SpeciesImage speciesId={species.id} style={styles.image} />
      <View style={styles.text}>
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

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  image: { width: 84 },
  text: { flex: 1 },
}));
