import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../stylesheets/theme';
import { Text, useFormatter } from '../common';

/** A horizontal bar chart of dive counts. */
export function BarList({
  bars,
}: {
  bars: { label: string; diveCount: number }[];
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const maxCount = Math.max(...bars.map(bar => bar.diveCount));

  return (
    <View style={styles.list}>
      {bars.map(({ label, diveCount }) => (
        <View
          key={label}
          accessible
          aria-label={t('stats.figure', {
            label,
            value: t('stats.diveCount', { count: diveCount }),
          })}
          style={styles.row}
        >
          <Text variant="caption" color="secondaryText" style={styles.label}>
            {label}
          </Text>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                { width: `${(diveCount / maxCount) * 100}%` },
              ]}
            />
          </View>
          <Text
            variant="caption"
            weight="bold"
            align="right"
            style={styles.count}
          >
            {formatNumber(diveCount)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { width: '26%' },
  track: { flex: 1, borderRadius: 3, backgroundColor: colors.surface },
  bar: { height: 18, borderRadius: 3, backgroundColor: colors.accent },
  count: { minWidth: 36 },
}));
