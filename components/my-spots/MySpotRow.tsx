import { getDistanceKm } from '@sumbi/models/geo';
import { hasPosition } from '@sumbi/models/my-spots';
import type { MySpot } from '@sumbi/models/records';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADII } from '../../stylesheets/theme';
import { Icon, Text, useAppStore, useFormatter } from '../common';
import { ScoreBadge, WeekOutlook } from '../conditions';
import { ConditionsRemarks, SpotFigures, SpotRowLayout } from '../spots';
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

  const badge = conditions ? (
    <ScoreBadge score={conditions.score} status={conditions.status} />
  ) : (
    <View style={styles.iconTile}>
      <Icon name={MY_SPOT_ICON} size={28} />
    </View>
  );
  const details = (
    <>
      {subtitles.length > 0 && (
        <Text variant="caption" color="secondaryText">
          {subtitles.join(' · ')}
        </Text>
      )}
      {facts.length > 0 && <Text variant="caption">{facts.join(' · ')}</Text>}
    </>
  );

  return (
    <SpotRowLayout
      name={spot.name}
      badge={badge}
      details={details}
      figures={<SpotFigures listing={{ conditions, distanceKm }} />}
      onPress={() => onPress(spot.id)}
    >
      <ConditionsRemarks conditions={conditions} />
      {conditions && conditions.score !== null && (
        <View style={styles.outlook}>
          <WeekOutlook conditions={conditions} />
        </View>
      )}
    </SpotRowLayout>
  );
}

const useStyles = createThemedStyles(colors => ({
  iconTile: {
    padding: 14,
    borderRadius: RADII.medium,
    backgroundColor: colors.surface,
  },
  outlook: { marginTop: 4 },
}));
