import type { DayForecast } from '@sumbi/models/conditions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../stylesheets/theme';
import { Text, useFormatter } from '../common';
import { useConditionsText } from './use-conditions-text';

/** Renders nothing if `value` is false, which marks it as unknown. */
function Fact({ label, value }: { label: string; value: string | false }) {
  const styles = useStyles();
  if (!value) {
    return null;
  }
  return (
    <View accessible style={styles.fact}>
      <Text variant="label" color="accent">
        {label}
      </Text>
      <Text variant="label">{value}</Text>
    </View>
  );
}

export function DayFacts({ day }: { day: DayForecast }) {
  const { t } = useTranslation();
  const { formatMeasure } = useFormatter();
  const text = useConditionsText();
  const styles = useStyles();
  const { waterTempC, airTempMinC, airTempMaxC, waveHeightMaxM } = day;
  const { windSpeedMaxMs, precipitationMm, uvIndexMax, daylight } = day;

  return (
    <View style={styles.facts}>
      <Fact
        label={t('conditions.water')}
        value={waterTempC !== null && text.formatTemperature(waterTempC)}
      />
      <Fact
        label={t('conditions.air')}
        value={
          airTempMinC !== null &&
          airTempMaxC !== null &&
          [airTempMinC, airTempMaxC].map(text.formatTemperature).join(' / ')
        }
      />
      <Fact
        label={t('conditions.forecast.maxWaves')}
        value={waveHeightMaxM !== null && text.formatHeight(waveHeightMaxM)}
      />
      <Fact
        label={t('conditions.forecast.maxWind')}
        value={windSpeedMaxMs !== null && text.formatSpeed(windSpeedMaxMs)}
      />
      <Fact
        label={t('conditions.forecast.rainfall')}
        value={
          precipitationMm !== null && formatMeasure('rainfall', precipitationMm)
        }
      />
      <Fact
        label={t('conditions.forecast.uvIndex')}
        value={uvIndexMax !== null && String(Math.round(uvIndexMax))}
      />
      <Fact
        label={t('conditions.forecast.sunrise')}
        value={
          daylight !== null && text.formatMinuteOfDay(daylight.startMinute)
        }
      />
      <Fact
        label={t('conditions.forecast.sunset')}
        value={daylight !== null && text.formatMinuteOfDay(daylight.endMinute)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  fact: {
    width: '47.5%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingVertical: 7,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
}));
