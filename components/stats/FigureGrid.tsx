import { chunk } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text, type IconName } from '../common';

const COLUMN_COUNT = 3;

export interface Figure {
  icon: IconName;
  label: string;
  value: string;
}

export function FigureGrid({ figures }: { figures: Figure[] }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.grid}>
      {chunk(figures, COLUMN_COUNT).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(({ icon, label, value }) => (
            <View
              key={label}
              accessible
              aria-label={t('stats.figure', { label, value })}
              style={styles.figure}
            >
              <Text variant="figure">{value}</Text>
              <View style={styles.caption}>
                <Icon name={icon} size={16} />
                <Text variant="small" color="accent" style={styles.label}>
                  {label}
                </Text>
              </View>
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 16 },
  row: { flexDirection: 'row', gap: 6 },
  figure: { flex: 1, gap: 2 },
  caption: { flexDirection: 'row', alignItems: 'flex-start', gap: 4 },
  label: { flex: 1 },
});
