import { getBestMonths } from '@sumbi/models/catalog';
import type { SpotListing } from '@sumbi/models/explore';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADII } from '../../stylesheets/theme';
import { Section, Text, useFormatter } from '../common';
import { formatMonths } from '../spots';

const MONTHS = range(1, 13);

export function BestMonthsSection({
  listing: { spot, localMonth },
}: {
  listing: SpotListing;
}) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const bestMonths = getBestMonths(spot);

  /** The other languages' narrow form, such as "10月", is too wide for a twelfth of the screen. */
  function getMonthLabel(month: number): string {
    return formatter.language === 'en'
      ? formatter.formatMonth(month, 'narrowMonth')
      : formatter.formatNumber(month);
  }

  return (
    <Section title={t('spotDetail.bestMonths')}>
      <View
        accessible
        role="img"
        aria-label={formatMonths(bestMonths, formatter, t)}
        style={styles.months}
      >
        {MONTHS.map(month => {
          const isBest = bestMonths.includes(month);
          return (
            <View key={month} style={styles.column}>
              <View style={[styles.month, isBest && styles.bestMonth]}>
                <Text
                  variant="caption"
                  weight={isBest ? 'bold' : 'regular'}
                  color={isBest ? 'onPrimary' : 'secondaryText'}
                  maxFontSizeMultiplier={1.3}
                  style={spot.closedMonths.includes(month) && styles.closed}
                >
                  {getMonthLabel(month)}
                </Text>
              </View>
              {month === localMonth && <View style={styles.currentMonthDot} />}
            </View>
          );
        })}
      </View>
      {spot.closedMonths.length > 0 && (
        <Text variant="label" color="secondaryText">
          {t('spotDetail.closedMonths', {
            months: formatMonths(spot.closedMonths, formatter, t),
          })}
        </Text>
      )}
    </Section>
  );
}

const useStyles = createThemedStyles(colors => ({
  months: { flexDirection: 'row', gap: 3 },
  column: { flex: 1, gap: 4 },
  month: {
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
    backgroundColor: colors.surface,
  },
  bestMonth: { backgroundColor: colors.control },
  closed: { textDecorationLine: 'line-through' },
  currentMonthDot: {
    width: 5,
    height: 5,
    alignSelf: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
