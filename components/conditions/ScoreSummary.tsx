import type { WaterType } from '@sumbi/models/catalog';
import type { DetailedView } from '@sumbi/models/conditions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../common';
import { SCORE_TEXT_COLORS } from './score-colors';
import { ScoreRing } from './ScoreRing';
import { useConditionsText } from './use-conditions-text';

interface ScoreSummaryProps {
  view: DetailedView;
  waterType: WaterType;
  onPress(): void;
}

function getMessageKey(
  { status, scoreReason }: DetailedView,
  waterType: WaterType,
) {
  if (status === 'stale' || status === 'danger') {
    return `conditions.${status}Advice` as const;
  }
  if (scoreReason) {
    return `conditions.reasons.${scoreReason}` as const;
  }
  return waterType === 'inland'
    ? 'conditions.inlandExplanation'
    : 'conditions.missingSeaData';
}

/** The top of the conditions panel: ring, band, reason and time. */
export function ScoreSummary({ view, waterType, onPress }: ScoreSummaryProps) {
  const { t } = useTranslation();
  const text = useConditionsText();
  const { score, status } = view;
  const [firstWarning] = view.warnings;
  const headline =
    status === 'danger' && firstWarning
      ? text.getWarningText(firstWarning)
      : text.getStatusText(status);
  const message = t(getMessageKey(view, waterType));
  const caption = [
    t(
      view.scoreSource === 'ai'
        ? 'conditions.aiScore'
        : 'conditions.surfaceConditions',
    ),
    text.formatAsOf(view.fetchedAt),
  ].join(' · ');
  const label = [
    score === null
      ? headline
      : t('conditions.scoreDescription', { score, status: headline }),
    message,
    caption,
    t('conditions.explanation.title'),
  ].join('\n');

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.summary}>
      {score !== null && <ScoreRing score={score} status={status} />}
      <View style={styles.texts}>
        <View style={styles.headlineRow}>
          <Text
            variant="figure"
            color={SCORE_TEXT_COLORS[status]}
            style={styles.headline}
          >
            {headline}
          </Text>
          <Icon name="information-outline" size={20} />
        </View>
        <Text>{message}</Text>
        <Text variant="small" color="secondaryText">
          {caption}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: 2 },
  headlineRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  headline: { flex: 1 },
});
