import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../common';
import { useLogSyncState } from './use-log-sync-state';

const ICONS = {
  pending: { name: 'cloud-upload-outline', color: 'secondaryText' },
  rejected: { name: 'cloud-alert', color: 'error' },
} as const;

export function DiveSyncIcon({ logId }: { logId: string }) {
  const { t } = useTranslation();
  const syncState = useLogSyncState(logId);
  if (syncState === 'synced') {
    return null;
  }
  return (
    <View role="img" aria-label={t(`logbook.syncStates.${syncState}`)}>
      <Icon {...ICONS[syncState]} size={18} />
    </View>
  );
}
