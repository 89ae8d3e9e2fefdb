import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { HeaderBar, IconButton } from '../common';

export function StackHeader({
  navigation,
  options,
  back,
}: NativeStackHeaderProps) {
  const { t } = useTranslation();
  return (
    <HeaderBar
      title={options.title}
      left={
        back && (
          <IconButton
            icon="arrow-left"
            color="onPrimary"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )
      }
      right={options.headerRight?.({})}
    />
  );
}
