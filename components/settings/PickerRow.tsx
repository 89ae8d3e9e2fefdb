import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../stylesheets/theme';
import { ListRow, type IconName } from '../common';

interface PickerRowProps<Value extends string> {
  icon: IconName;
  title: string;
  options: readonly Value[];
  value: Value;
  getLabel(option: Value): string;
  onChange(value: Value): void;
}

/** A setting chosen with the system picker: a wheel that unfolds below the row on iOS, a dialog on Android. */
export function PickerRow<Value extends string>({
  icon,
  title,
  options,
  value,
  getLabel,
  onChange,
}: PickerRowProps<Value>) {
  const styles = useStyles();
  const [isWheelVisible, setIsWheelVisible] = useState(false);
  const hasWheel = Platform.OS === 'ios';

  return (
    <View>
      <View aria-hidden={!hasWheel}>
        <ListRow
          icon={icon}
          title={title}
          value={getLabel(value)}
          onPress={() => setIsWheelVisible(!isWheelVisible)}
        />
      </View>
      {(isWheelVisible || !hasWheel) && (
        <Picker
          accessibilityLabel={title}
          prompt={title}
          selectedValue={value}
          onValueChange={option => onChange(option)}
          itemStyle={styles.wheelItem}
          style={hasWheel ? styles.wheel : styles.dialogTrigger}
        >
          {options.map(option => (
            <Picker.Item key={option} value={option} label={getLabel(option)} />
          ))}
        </Picker>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  wheel: { backgroundColor: colors.surface },
  wheelItem: { height: 160, fontSize: 18, color: colors.text },
  // The transparent picker covers the row, so a press anywhere opens its dialog.
  dialogTrigger: { ...StyleSheet.absoluteFill, width: '100%', opacity: 0 },
}));
