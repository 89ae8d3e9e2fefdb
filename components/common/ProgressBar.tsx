import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import {
  createThemedStyles,
  RADII,
  useTheme,
  type ColorName,
} from '../../stylesheets/theme';

interface ProgressBarProps {
  /** 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({
  fraction,
  label,
  color = 'accent',
}: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = clamp(fraction, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: '100%',
    flexShrink: 1,
    height: 6,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.divider,
  },
  fill: { height: '100%', borderRadius: RADII.pill },
}));
