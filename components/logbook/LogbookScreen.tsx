import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, useAppStore } from '../common';
import { DiveBrowser } from './DiveBrowser';
import { EmptyLogbook } from './EmptyLogbook';
import { GuestLogbook } from './GuestLogbook';

export function LogbookScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuest = useAppStore('account', state => state.account === null);
  const hasDives = useAppStore(
    'records',
    state => state.records.diveLog.size > 0,
  );

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        !isGuest && (
          <IconButton
            icon="swap-vertical"
            color="onPrimary"
            label={t('logbook.importExport')}
            onPress={() => navigation.navigate('ImportExport')}
          />
        ),
    });
  }, [navigation, isGuest, t]);

  if (isGuest) {
    return <GuestLogbook />;
  }
  return hasDives ? <DiveBrowser /> : <EmptyLogbook />;
}
