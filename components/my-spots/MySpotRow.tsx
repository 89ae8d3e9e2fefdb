import { getDistanceKm } from '@sumbi/models/geo';
import { hasPosition } from '@sumbi/models/my-spots';
import type { MySpot } from '@sumbi/models/records';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  createThemedStyles,
  PAGE_MARGIN,
  RADII,
} from '../../stylesheets/theme';
import { Icon, Text, Touchable, useAppStore, useFormatter } from '../common';
import { ScoreBadge, WeekOutlook } from '../conditions';
import { ConditionsRemarks, SpotFigures } from '../spots';
import { MY_SPOT_ICON } from './my-spot-marker';
import { useMySpotView } from './use-my-spot-conditions';
import { useSpotFacts } from './use-spot-facts';

interface MySpotRowProps {
  spot: MySpot;
  diveCount?: number;
  onPress(spotId: string): void;
}

export function MySpotRow({ spot, diveCount = 0, onPress }: MySpotRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getCountryName } = useFormatter();
  const userPosition = useAppStore('location', state => state.position);
  const conditions = useMySpotView(spot);
  const facts = useSpotFacts(spot);
  const subtitles = compact([
    spot.countryCode && getCountryName(spot.countryCode),
    !hasPosition(spot) && t('mySpots.noPosition'),
    diveCount > 0 && t('mySpots.diveCount', { count: diveCount }),
  ]);
  const distanceKm =
    userPosition && hasPosition(spot)
      ? getDistanceKm(userPosition, spot)
      : null;

  return (
    <Touchable onPress={() => onPress(spot.id)} style={styles.row}>
      {conditions ? (
        <ScoreBadge score={conditions.score} status={conditions.status} />
      ) : (
        <View style={styles.iconTile}>
          <Icon name={MY_SPOT_ICON} size={28} />
        </View>
      )}
      <View style={styles.body}>
        <View style={styles.columns}>
          <View style={styles.text}>
            <Text variant="rowTitle" numberOfLines={2}>
              {spot.name}
            </Text>
            {subtitles.length > 0 && (
              <Text variant="caption" color="secondaryText">
                {subtitles.join(' · ')}
              </Text>
            )}
            {facts.length > 0 && (
              <Text variant="caption">{facts.join(' · ')}</Text>
            )}
          </View>
          <SpotFigures listing={{ conditions, distanceKm }} />
        </View>
        <ConditionsRemarks conditions={conditions} />
        {conditions && conditions.score !== null && (
          <WeekOutlook conditions={conditions} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  iconTile: {
    padding: 14,
    borderRadius: RADII.medium,
    backgroundColor: colors.surface,
  },
  body: { flex: 1, gap: 4 },
  columns: { flexDirection: 'row', gap: 8 },
  text: { flex: 1 },
}));
