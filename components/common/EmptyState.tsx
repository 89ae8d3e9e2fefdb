import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII } from '../../stylesheets/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: { label: string; onPress(): void };
}

/** Fills a screen or a list that is empty or failed to load. `children` follow the action. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={40} />
      </View>
      <Text variant="figure" align="center" role="heading">
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 32,
  },
  iconCircle: {
    width: 80,
    height: 80,
    marginBottom: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  action: { marginTop: 12 },
}));
