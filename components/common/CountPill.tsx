import { View } from 'react-native';
import { createThemedStyles, RADII } from '../../stylesheets/theme';
import { useFormatter } from './app-context';
import { Text } from './Text';

export function CountPill({ count }: { count: number }) {
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  return (
    <View style={styles.pill}>
      <Text variant="caption" weight="bold" color="onPrimary" align="center">
        {formatNumber(count)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    minWidth: 26,
    paddingHorizontal: 9,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.control,
  },
}));
