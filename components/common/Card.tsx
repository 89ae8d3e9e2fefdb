import { View, type ViewProps } from 'react-native';
import { createThemedStyles, RADII } from '../../stylesheets/theme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: 12,
    padding: 14,
    borderRadius: RADII.large,
    backgroundColor: colors.surface,
  },
}));
