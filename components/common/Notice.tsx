import { View } from 'react-native';
import {
  createThemedStyles,
  RADII,
  type ColorName,
} from '../../stylesheets/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  iconColor?: ColorName;
  message: string;
  action?: { label: string; onPress(): void };
}

/** An inline message about the state of a screen: offline, failed, denied. */
export function Notice({ icon, iconColor, message, action }: NoticeProps) {
  const styles = useStyles();
  return (
    <View style={styles.notice} aria-live="polite">
      <Icon name={icon} size={20} color={iconColor} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: RADII.medium,
    backgroundColor: colors.surface,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: '40%', marginRight: -4 },
}));
