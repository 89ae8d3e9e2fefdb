import {
  computeFormulaScore,
  computePenalties,
  getScoreBand,
  IDEAL_CONDITIONS,
  type DetailedView,
} from '@sumbi/models/conditions';
import { round } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card, Text, useFormatter, type TextProps } from '../common';
import { SCORE_TEXT_COLORS } from './score-colors';

function BreakdownRow({
  label,
  points,
  ...textProps
}: { label: string; points: string } & TextProps) {
  return (
    <View accessible style={styles.row}>
      <Text {...textProps} style={styles.label}>
        {label}
      </Text>
      <Text weight="bold" {...textProps}>
        {points}
      </Text>
    </View>
  );
}

/** The arithmetic from 100 to the current score. Renders nothing without a score. */
export function ScoreBreakdown({ view }: { view: DetailedView }) {
  const { t } = useTranslation();
  const { formatMeasure, formatNumber, formatRange } = useFormatter();
  const { maxWaveHeightM, maxWindSpeedMs, minWaterTempC, maxWaterTempC } =
    IDEAL_CONDITIONS;
  const penalties = computePenalties(view);
  const formula = computeFormulaScore(view);
  if (!penalties || !formula || view.score === null) {
    return null;
  }
  const band = getScoreBand(view.score);

  function formatChange(points: number): string {
    const magnitude = round(Math.abs(points), 1);
    const sign = points < 0 ? '−' : '+';
    return magnitude === 0 ? '0' : sign + formatNumber(magnitude);
  }

  return (
    <Card style={styles.card}>
      <BreakdownRow label={t('conditions.explanation.ideal')} points="100" />
      <BreakdownRow
        label={t('conditions.explanation.waves', {
          limit: formatMeasure('height', maxWaveHeightM),
        })}
        points={formatChange(-penalties.waves / 100)}
      />
      <BreakdownRow
        label={t('conditions.explanation.wind', {
          limit: formatMeasure('windSpeed', maxWindSpeedMs),
        })}
        points={formatChange(-penalties.wind / 100)}
      />
      <BreakdownRow
        label={t('conditions.explanation.water', {
          range: formatRange('temperature', minWaterTempC, maxWaterTempC),
        })}
        points={formatChange(-penalties.water / 100)}
      />
      {view.scoreSource === 'ai' && (
        <BreakdownRow
          label={t('conditions.explanation.aiAdjustment')}
          points={formatChange(view.score - formula.score)}
        />
      )}
      <Divider />
      <BreakdownRow
        variant="figure"
        color={SCORE_TEXT_COLORS[band]}
        label={t(`conditions.statuses.${band}`)}
        points={String(view.score)}
      />
      <Text variant="caption" color="secondaryText">
        {t(`conditions.explanation.sources.${view.scoreSource}`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  row: { flexDirection: 'row', gap: 12 },
  label: { flex: 1 },
});
