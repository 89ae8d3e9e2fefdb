import {
  getGasConsumptionLPerMin,
  getSurfaceIntervalMin,
  type NumberedDive,
} from '@sumbi/models/logbook';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text, useFormatter, type IconName } from '../common';
import { useNumberedDives } from '../logbook';

interface Figure {
  icon: IconName;
  label: string;
  value: string;
}

/** The conditions and the computed figures that this dive has. */
export function DiveFigures({ dive }: { dive: NumberedDive }) {
  const { t } = useTranslation();
  const { formatMeasure, formatDuration } = useFormatter();
  const dives = useNumberedDives();
  const { log } = dive;
  const consumptionLPerMin = getGasConsumptionLPerMin(log);
  const intervalMin = getSurfaceIntervalMin(dive, dives);

  const figures = compact<Figure | false>([
    log.waterTempC !== null && {
      icon: 'coolant-temperature',
      label: t('logbook.fields.waterTempC'),
      value: formatMeasure('temperature', log.waterTempC),
    },
    log.visibilityM !== null && {
      icon: 'eye-outline',
      label: t('logbook.fields.visibilityM'),
      value: formatMeasure('depth', log.visibilityM),
    },
    consumptionLPerMin !== null && {
      icon: 'diving-scuba-tank',
      label: t('logbook.detail.gasConsumption'),
      value: formatMeasure('gasRate', consumptionLPerMin),
    },
    intervalMin !== null && {
      icon: 'timer-sand',
      label: t('logbook.detail.surfaceInterval'),
      value: formatDuration(intervalMin),
    },
  ]);

  if (figures.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {figures.map(({ icon, label, value }) => (
        <View key={label} accessible style={styles.figure}>
          <Icon name={icon} />
          <View style={styles.text}>
            <Text variant="caption" color="accent">
              {label}
            </Text>
            <Text variant="rowTitle" weight="bold">
              {value}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  text: { flex: 1 },
});
