import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Icon, Text, useAppStore, useFormatter } from '../common';
import { STATUS_ICONS, useSyncSummary } from './use-sync-summary';

export function SyncStatusCard() {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const { status, isBlocked, syncErrors, syncAction } = useSyncSummary();
  const lastSyncedAt = useAppStore('records', state => state.lastSyncedAt);
  const isSyncing = useAppStore(
    'records',
    state => state.syncStatus === 'syncing',
  );
  const shouldShowErrors = !isBlocked && syncErrors.length > 0;

  return (
    <Card>
      <View style={styles.heading}>
        {shouldShowErrors ? (
          <Icon name="alert-circle-outline" color="error" size={40} />
        ) : (
          <Icon
            name={STATUS_ICONS[status]}
            color={isBlocked ? 'caution' : 'success'}
            size={40}
          />
        )}
        <View style={styles.text} aria-live="polite">
          <Text variant="figure" role="heading">
            {shouldShowErrors
              ? t('sync.errorCount', { count: syncErrors.length })
              : t(`sync.status.${status}.title`)}
          </Text>
          <Text variant="caption" color="secondaryText">
            {lastSyncedAt === null
              ? t('sync.neverSynced')
              : t('sync.lastSynced', {
                  time: formatInstant(lastSyncedAt, 'dateTime'),
                })}
          </Text>
        </View>
      </View>
      <Text>
        {t(
          shouldShowErrors
            ? 'sync.errorsKept'
            : `sync.status.${status}.message`,
        )}
      </Text>
      <Button {...syncAction} isBusy={isSyncing} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
