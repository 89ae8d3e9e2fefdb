import type { DaySummary } from '@sumbi/models/conditions';
import type { SpotListing } from '@sumbi/models/explore';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useFormatter, type IconName } from '../common';
import { useConditionsText } from '../conditions';

interface FigureProps {
  name: 'distance' | 'water' | 'waves';
  value: string;
  icon?: IconName;
}

function Figure({ name, value, icon }: FigureProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.figure}>
      {icon && <Icon name={icon} size={15} />}
      <Text
        variant="caption"
        color={icon ? 'text' : 'secondaryText'}
        aria-label={t(`explore.spot.${name}`, { value })}
      >
        {value}
      </Text>
    </View>
  );
}

/** The right column of a spot row: distance, water temperature and waves, where they are known. */
export function SpotFigures({
  listing: { conditions, distanceKm },
  day,
}: {
  listing: Pick<SpotListing, 'conditions' | 'distanceKm'>;
  day?: DaySummary;
}) {
  const { formatDistance } = useFormatter();
  const { formatTemperature, formatHeight } = useConditionsText();
  const waterTempC = conditions?.waterTempC ?? null;
  const waveHeightM = day
    ? day.waveHeightMaxM
    : conditions?.waveHeightM ?? null;
  return (
    <View style={styles.column}>
      {distanceKm !== null && (
        <Figure name="distance" value={formatDistance(distanceKm)} />
      )}
      {waterTempC !== null && (
        <Figure
          name="water"
          icon="thermometer-water"
          value={formatTemperature(waterTempC)}
        />
      )}
      {waveHeightM !== null && (
        <Figure name="waves" icon="waves" value={formatHeight(waveHeightM)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end', paddingTop: 4 },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
