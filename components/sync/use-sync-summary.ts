import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { omitDependentErrors, type SyncStatus } from '../../services/sync';
import { useAppStore, type IconName } from '../common';

type SummaryStatus = SyncStatus | 'expired';

export const STATUS_ICONS: Record<SummaryStatus, IconName> = {
  idle: 'cloud-check-outline',
  syncing: 'cloud-sync-outline',
  offline: 'cloud-off-outline',
  failed: 'cloud-alert-outline',
  expired: 'account-alert-outline',
};

/** Reports a failure until a retry succeeds, so that its message does not flicker with each attempt. */
function useStableSyncStatus(): SyncStatus {
  const currentStatus = useAppStore('records', state => state.syncStatus);
  const [status, setStatus] = useState(currentStatus);
  const isRetrying = currentStatus === 'syncing' && status !== 'idle';
  if (currentStatus !== status && !isRetrying) {
    setStatus(currentStatus);
  }
  return status;
}

export function useSyncSummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const syncStatus = useStableSyncStatus();
  const syncRecords = useAppStore('records', state => state.syncRecords);
  const syncErrors = useAppStore('records', state => state.syncErrors);
  const isExpired = useAppStore(
    'account',
    state => state.sessionStatus === 'expired',
  );
  const status: SummaryStatus = isExpired ? 'expired' : syncStatus;

  return {
    status,
    isBlocked: status !== 'idle' && status !== 'syncing',
    syncErrors: useMemo(() => omitDependentErrors(syncErrors), [syncErrors]),
    syncAction: isExpired
      ? {
          label: t('common.signIn'),
          onPress: () => navigation.navigate('SignIn'),
        }
      : { label: t('sync.syncNow'), onPress: syncRecords },
  };
}
