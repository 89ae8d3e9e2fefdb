import { View } from 'react-native';
import { createThemedStyles, RADII } from '../../stylesheets/theme';
import { Text } from './Text';

/** A short fact that cannot be pressed, such as "Beginner". */
export function Tag({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <Text variant="caption">{label}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tag: {
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADII.small,
    backgroundColor: colors.surface,
  },
}));
