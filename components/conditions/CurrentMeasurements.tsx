import { suggestSuit, type DetailedView } from '@sumbi/models/conditions';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text, type IconName } from '../common';
import { useConditionsText } from './use-conditions-text';

/** The window width, at the default text size, from which four measurements fit in one row. */
const MIN_SINGLE_ROW_WIDTH = 350;

interface MeasurementProps {
  icon: IconName;
  label: string;
  value: string;
  /** A false entry is a detail that is unknown. */
  details: (string | false)[];
}

function Measurement({ icon, label, value, details }: MeasurementProps) {
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;
  return (
    <View accessible style={isSingleRow ? styles.column : styles.halfWidth}>
      <View style={styles.label}>
        <Icon name={icon} size={16} />
        <Text variant="caption" color="accent">
          {label}
        </Text>
      </View>
      <Text variant="figure">{value}</Text>
      {compact(details).map(detail => (
        <Text key={detail} variant="small" color="secondaryText">
          {detail}
        </Text>
      ))}
    </View>
  );
}

/** Water, air, waves and wind. A measurement that the spot lacks is left out. */
export function CurrentMeasurements({ view }: { view: DetailedView }) {
  const { t } = useTranslation();
  const text = useConditionsText();
  const { waterTempC, airTempC, weather } = view;
  const { waveHeightM, wavePeriodS, waveDirectionDeg } = view;
  const { windSpeedMs, windGustMs, windDirectionDeg } = view;

  return (
    <View style={styles.measurements}>
      {waterTempC !== null && (
        <Measurement
          icon="thermometer-water"
          label={t('conditions.water')}
          value={text.formatTemperature(waterTempC)}
          details={[t(`conditions.suits.${suggestSuit(waterTempC)}`)]}
        />
      )}
      {airTempC !== null && (
        <Measurement
          icon="thermometer"
          label={t('conditions.air')}
          value={text.formatTemperature(airTempC)}
          details={[weather !== null && t(`conditions.weather.${weather}`)]}
        />
      )}
      {waveHeightM !== null && (
        <Measurement
          icon="waves"
          label={t('conditions.waves')}
          value={text.formatHeight(waveHeightM)}
          details={[
            waveDirectionDeg !== null &&
              text.getDirectionText(waveDirectionDeg),
            wavePeriodS !== null &&
              t('conditions.wavePeriod', { seconds: Math.round(wavePeriodS) }),
          ]}
        />
      )}
      {windSpeedMs !== null && (
        <Measurement
          icon="weather-windy"
          label={t('conditions.wind')}
          value={text.formatSpeed(windSpeedMs)}
          details={[
            windDirectionDeg !== null &&
              text.getDirectionText(windDirectionDeg),
            windGustMs !== null &&
              t('conditions.gusts', { speed: text.formatSpeed(windGustMs) }),
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  measurements: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  column: { flexGrow: 1, maxWidth: '50%', paddingRight: 4 },
  halfWidth: { width: '50%' },
  label: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
