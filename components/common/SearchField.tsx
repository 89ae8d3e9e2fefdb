import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  createThemedStyles,
  RADII,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '../../stylesheets/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useDefaultValue } from './use-default-value';

interface SearchFieldProps {
  /** The input is uncontrolled, because `value` breaks CJK composition on iOS. Only '' is written back to it. */
  query: string;
  placeholder: string;
  onChangeQuery(query: string): void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  query,
  placeholder,
  onChangeQuery,
  style,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const defaultValue = useDefaultValue(query);

  useEffect(() => {
    if (query === '') {
      inputRef.current?.clear();
    }
  }, [query]);

  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" size={22} color="secondaryText" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        defaultValue={defaultValue}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.4}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close"
          color="secondaryText"
          label={t('common.clearSearch')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: RADII.medium,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: TOUCH_TARGET_SIZE,
    paddingHorizontal: 8,
    fontSize: 16,
    color: colors.text,
  },
}));
