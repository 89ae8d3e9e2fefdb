import { TANK_PRESETS } from '@sumbi/models/logbook';
import type { DiveLog } from '@sumbi/models/records';
import { compact, uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FactRow, useFormatter } from '../common';
import { formatGasMix } from '../logbook';

export function DiveFacts({ log }: { log: DiveLog }) {
  const { t } = useTranslation();
  const { formatMeasure } = useFormatter();
  const { tankL, oxygenPercent, startPressureBar, endPressureBar } = log;

  const tankParts = compact([
    TANK_PRESETS.find(preset => preset.tankL === tankL)?.name,
    tankL !== null && formatMeasure('tankVolume', tankL),
    oxygenPercent !== null && formatGasMix(oxygenPercent, t),
  ]);
  const pressures = [startPressureBar, endPressureBar].map(pressureBar =>
    pressureBar === null ? '–' : formatMeasure('pressure', pressureBar),
  );
  const hasPressure = startPressureBar !== null || endPressureBar !== null;

  const facts = [
    [t('logbook.fields.activity'), t(`catalog.activities.${log.activity}`)],
    [t('logbook.fields.buddy'), log.buddy],
    [t('logbook.fields.suit'), log.suit],
    [
      t('logbook.fields.weightsKg'),
      log.weightsKg !== null && formatMeasure('weight', log.weightsKg),
    ],
    // A metric preset is named after its volume.
    [t('logbook.detail.tank'), uniq(tankParts).join(' · ')],
    [t('logbook.detail.pressure'), hasPressure && pressures.join(' → ')],
    [t('logbook.fields.gear'), log.gear],
  ] as const;

  return (
    <View style={styles.facts}>
      {facts.map(([label, value]) =>
        value ? (
          <FactRow key={label} label={label}>
            {value}
          </FactRow>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({ facts: { gap: 6 } });
