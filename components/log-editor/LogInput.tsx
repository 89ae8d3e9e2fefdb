import type { DiveLogTextField } from '@sumbi/models/logbook';
import type { DiveLogNumberField } from '@sumbi/models/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import { Chip, ChipRow, TextField } from '../common';
import type { FormField } from './use-field-refs';
import type { LogFormController } from './use-log-form';

interface Preset {
  label: string;
  /** Replaces the text of the field. */
  text: string;
  /** By default, whether the field holds `text`. */
  isSelected?: boolean;
}

export interface LogInputProps extends Omit<TextInputProps, 'style'> {
  form: LogFormController;
  field: DiveLogTextField | DiveLogNumberField;
  /** Receives the focus when the return key is pressed. */
  nextField?: FormField;
  suffix?: string;
  hint?: string;
  /** Chips below a field that spans the page. */
  presets?: Preset[];
}

export function LogInput({
  form,
  field,
  nextField,
  presets = [],
  ...props
}: LogInputProps) {
  const { t } = useTranslation();
  const [replacementCount, setReplacementCount] = useState(0);
  const text = form.values[field];
  const changeText = (newText: string) =>
    form.changeValues({ [field]: newText });

  const nextKeyProps: TextInputProps | undefined = nextField && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.focusField(nextField),
  };

  return (
    <View ref={form.createViewRef(field)} collapsable={false}>
      <TextField
        key={replacementCount}
        ref={form.createInputRef(field)}
        label={t(`logbook.fields.${field}`)}
        error={form.getError(field)}
        defaultValue={text}
        onChangeText={changeText}
        onBlur={() => form.markTouched(field)}
        returnKeyType={props.multiline ? 'default' : 'done'}
        {...nextKeyProps}
        {...props}
      />
      {presets.length > 0 && (
        <View style={styles.presets}>
          <ChipRow>
            {presets.map(preset => (
              <Chip
                key={preset.label}
                label={preset.label}
                isSelected={preset.isSelected ?? preset.text === text}
                onPress={() => {
                  changeText(preset.text);
                  setReplacementCount(replacementCount + 1);
                }}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  presets: { marginTop: 2, marginHorizontal: -PAGE_MARGIN },
});
