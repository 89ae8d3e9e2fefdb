import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../stylesheets/theme';
import { Text, useFormatter } from '../common';

const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 3;
/** Keeps a month with a single dive from filling the chart. */
const MIN_AXIS_MAX = 4;
/** Twelve columns leave no width for larger text. */
const MAX_FONT_SCALE = 1.15;

interface MonthChartProps {
  /** `month` is 1 to 12. */
  counts: { month: number; diveCount: number }[];
  caption: string;
}

export function MonthChart({ counts, caption }: MonthChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMonth, language } = useFormatter();
  const axisMax = Math.max(
    MIN_AXIS_MAX,
    ...counts.map(count => count.diveCount),
  );

  return (
    <View style={styles.chart}>
      <View style={styles.columns}>
        {counts.map(({ month, diveCount }) => {
          const height = Math.max(
            MIN_BAR_HEIGHT,
            (diveCount / axisMax) * MAX_BAR_HEIGHT,
          );
          return (
            <View
              key={month}
              accessible
              aria-label={t('stats.figure', {
                label: formatMonth(month, 'longMonth'),
                value: t('stats.diveCount', { count: diveCount }),
              })}
              style={styles.column}
            >
              {diveCount > 0 && (
                <Text
                  variant="small"
                  weight="bold"
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {diveCount}
                </Text>
              )}
              <Svg width="100%" height={height}>
                <Rect
                  x="15%"
                  width="70%"
                  height={height}
                  rx={3}
                  fill={diveCount > 0 ? colors.accent : colors.divider}
                />
              </Svg>
              <Text
                variant="small"
                color="secondaryText"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {/* The other languages number their months, and the suffix would not fit. */}
                {language === 'en' ? formatMonth(month, 'narrowMonth') : month}
              </Text>
            </View>
          );
        })}
      </View>
      <Text variant="small" color="secondaryText" align="center">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: 3 },
});
