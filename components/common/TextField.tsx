import { useState, type PropsWithChildren, type Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {
  createThemedStyles,
  RADII,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '../../stylesheets/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useDefaultValue } from './use-default-value';
import { useIosAnnouncement } from './use-ios-announcement';

interface FieldProps {
  label: string;
  /** Translated text. It replaces `hint`. */
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label and the error around any input of a form. */
export function Field({
  label,
  error,
  hint,
  style,
  children,
}: PropsWithChildren<FieldProps>) {
  const styles = useStyles();
  const note = error ?? hint;
  useIosAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" color="accent">
        {label}
      </Text>
      {children}
      {note !== undefined && (
        <Text
          variant="caption"
          color={error ? 'error' : 'secondaryText'}
          role={error ? 'alert' : undefined}
          aria-live={error ? 'polite' : undefined}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

interface TextFieldProps
  extends FieldProps,
    Omit<TextInputProps, 'style' | 'value' | 'maxLength'> {
  ref?: Ref<TextInput>;
  /** A unit, shown after the text. */
  suffix?: string;
}

/**
 * Uncontrolled and without `maxLength`, because both break CJK composition on iOS.
 * `defaultValue` is read once: change the `key` to replace the text.
 */
export function TextField({
  label,
  error,
  hint,
  suffix,
  style,
  defaultValue,
  onChangeText,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [text, setText] = useState(defaultValue);
  const nativeDefaultValue = useDefaultValue(text);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          error !== undefined && styles.invalidBox,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? suffix}
          placeholderTextColor={colors.secondaryText}
          maxFontSizeMultiplier={1.6}
          defaultValue={nativeDefaultValue}
          onChangeText={newText => {
            setText(newText);
            onChangeText?.(newText);
          }}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
          style={[styles.input, props.multiline && styles.multilineInput]}
        />
        {suffix !== undefined && <Text color="secondaryText">{suffix}</Text>}
      </View>
    </Field>
  );
}

interface SelectFieldProps extends FieldProps {
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
}

/** Looks like a text field and opens a picker. */
export function SelectField({
  value,
  placeholder,
  icon = 'chevron-right',
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  const styles = useStyles();
  const text = value ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        aria-valuetext={text}
        onPress={() => onPress()}
        style={[
          styles.box,
          fieldProps.error !== undefined && styles.invalidBox,
        ]}
      >
        <Text
          variant="rowTitle"
          weight="regular"
          color={value === undefined ? 'secondaryText' : 'text'}
          style={styles.selectText}
        >
          {text}
        </Text>
        <Icon name={icon} size={22} color="secondaryText" />
      </Touchable>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 4 },
  box: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: RADII.medium,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontSize: 16,
    color: colors.text,
  },
  multilineInput: { minHeight: 104, maxHeight: 200, textAlignVertical: 'top' },
  selectText: { flex: 1, paddingVertical: 12 },
}));
