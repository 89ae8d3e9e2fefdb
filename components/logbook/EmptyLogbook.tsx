import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ScrollScreen, useAppStore } from '../common';
import { FirstSyncPlaceholder, SyncNotice } from '../sync';
import { DraftNotice } from './DraftNotice';

/** The logbook of a signed-in user while the phone has no dives. */
export function EmptyLogbook() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSynced = useAppStore(
    'records',
    state => state.lastSyncedAt !== null,
  );
  const openEditor = () => navigation.navigate('LogEditor', {});

  if (!hasSynced) {
    return (
      <ScrollScreen
        hasMargin={false}
        footer={
          <Button
            variant="tonal"
            label={t('logbook.logDive')}
            onPress={openEditor}
          />
        }
      >
        <FirstSyncPlaceholder />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen>
      <SyncNotice />
      <DraftNotice />
      <EmptyState
        icon="diving-scuba-mask"
        title={t('logbook.empty.title')}
        message={t('logbook.empty.message')}
        action={{ label: t('logbook.logFirstDive'), onPress: openEditor }}
      >
        <Button
          variant="text"
          label={t('logbook.empty.import')}
          onPress={() => navigation.navigate('ImportExport')}
        />
      </EmptyState>
    </ScrollScreen>
  );
}
