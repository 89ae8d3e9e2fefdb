import { View } from 'react-native';
import {
  createThemedStyles,
  RADII,
  TOUCH_TARGET_SIZE,
} from '../../stylesheets/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly Value[];
  value: Value | null;
  getLabel(option: Value): string;
  onChange(value: Value): void;
}

/** Two to four exclusive choices of equal width. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  getLabel,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.control}>
      {options.map(option => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={styles.target}
          >
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <Text
                variant="label"
                align="center"
                weight={isSelected ? 'bold' : 'regular'}
                color={isSelected ? 'onPrimary' : 'text'}
              >
                {getLabel(option)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  control: {
    flexDirection: 'row',
    borderRadius: RADII.large,
    backgroundColor: colors.surface,
  },
  target: { flex: 1, minHeight: TOUCH_TARGET_SIZE, padding: 4 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: 2,
    borderRadius: RADII.small,
  },
  selectedSegment: { backgroundColor: colors.control },
}));
