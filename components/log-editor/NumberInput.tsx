import type { DiveLogNumberField } from '@sumbi/models/records';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import { LogInput, type LogInputProps } from './LogInput';
import { useFieldUnit } from './use-field-unit';

const KEYBOARD_TYPES: Partial<Record<DiveLogNumberField, KeyboardTypeOptions>> =
  {
    durationMin: 'number-pad',
    // The decimal pads have no minus sign.
    waterTempC: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  };

export function NumberInput(
  props: LogInputProps & { field: DiveLogNumberField },
) {
  const getFieldUnit = useFieldUnit();
  return (
    <LogInput
      suffix={getFieldUnit(props.field)}
      keyboardType={KEYBOARD_TYPES[props.field] ?? 'decimal-pad'}
      autoCorrect={false}
      selectTextOnFocus
      {...props}
    />
  );
}
