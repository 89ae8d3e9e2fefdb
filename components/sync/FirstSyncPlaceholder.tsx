import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import { EmptyState, Skeleton } from '../common';
import { STATUS_ICONS, useSyncSummary } from './use-sync-summary';

const SKELETON_ROW_COUNT = 4;

/** Replaces the empty state of a list of records while `lastSyncedAt` is null. */
export function FirstSyncPlaceholder() {
  const { t } = useTranslation();
  const { status, isBlocked, syncAction } = useSyncSummary();
  if (isBlocked) {
    return (
      <EmptyState
        icon={STATUS_ICONS[status]}
        title={t(`sync.status.${status}.title`)}
        message={t('sync.firstSyncIncomplete')}
        action={syncAction}
      />
    );
  }
  return (
    <View style={styles.rows}>
      {range(SKELETON_ROW_COUNT).map(index => (
        <Skeleton key={index} height={72} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: 12, padding: PAGE_MARGIN } });
