import { useTranslation } from 'react-i18next';
import { Notice, useAppStore } from '../common';

/** Before the first sync completes, an import would miss duplicates and an export would miss logs. */
export function useHasAllLogs(): boolean {
  return useAppStore('records', state => state.lastSyncedAt !== null);
}

export function FirstSyncNotice() {
  const { t } = useTranslation();
  const syncRecords = useAppStore('records', state => state.syncRecords);
  return (
    <Notice
      icon="cloud-download-outline"
      message={t('importExport.syncIncomplete')}
      action={{ label: t('common.retry'), onPress: syncRecords }}
    />
  );
}
