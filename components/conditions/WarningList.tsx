import { isDanger, type Warning } from '@sumbi/models/conditions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../common';
import { useConditionsText } from './use-conditions-text';
import { WarningIcon } from './WarningIcon';

interface WarningListProps {
  warnings: Warning[];
  hasSnorkelCaution?: boolean;
}

export function WarningList({ warnings, hasSnorkelCaution }: WarningListProps) {
  const { t } = useTranslation();
  const { getWarningText } = useConditionsText();
  if (warnings.length === 0 && !hasSnorkelCaution) {
    return null;
  }
  return (
    <View style={styles.list}>
      {warnings.map(warning => (
        <View key={warning} style={styles.warning}>
          <View aria-hidden>
            <WarningIcon warnings={[warning]} size={18} />
          </View>
          <Text
            variant="label"
            weight={isDanger(warning) ? 'bold' : 'regular'}
            style={styles.text}
          >
            {getWarningText(warning)}
          </Text>
        </View>
      ))}
      {hasSnorkelCaution && (
        <View style={styles.warning}>
          <Icon name="diving-snorkel" color="caution" size={18} />
          <Text variant="label" style={styles.text}>
            {t('conditions.roughForSnorkeling')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 4 },
  warning: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  text: { flexShrink: 1 },
});
