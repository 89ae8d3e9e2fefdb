import { countBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import { ScrollScreen, Section, Text, useAppStore } from '../common';
import { PendingRecordsRow, PendingUploadsRow } from './PendingRows';
import { RECORD_TYPES_IN_DISPLAY_ORDER } from './record-labels';
import { SyncErrorRow } from './SyncErrorRow';
import { SyncStatusCard } from './SyncStatusCard';
import { useSyncSummary } from './use-sync-summary';

/** A rejected import can leave thousands of errors. Later rows appear as earlier ones are resolved. */
const MAX_ROW_COUNT = 30;

function RemainingRowCount({ rowCount }: { rowCount: number }) {
  const { t } = useTranslation();
  const remainingCount = rowCount - MAX_ROW_COUNT;
  return remainingCount > 0 ? (
    <Text color="secondaryText" style={styles.block}>
      {t('sync.pending.remaining', { remainingCount })}
    </Text>
  ) : null;
}

function SyncErrorSection() {
  const { t } = useTranslation();
  const { syncErrors } = useSyncSummary();
  if (syncErrors.length === 0) {
    return null;
  }
  return (
    <>
      <Section title={t('sync.needsAttention')} style={styles.block} />
      {syncErrors.slice(0, MAX_ROW_COUNT).map(syncError => (
        <SyncErrorRow
          key={`${syncError.type}/${syncError.recordId}`}
          syncError={syncError}
        />
      ))}
      <RemainingRowCount rowCount={syncErrors.length} />
    </>
  );
}

function PendingSection() {
  const { t } = useTranslation();
  const pendingIds = useAppStore('records', state => state.pendingIds);
  const mediaItems = useAppStore('records', state => state.records.mediaItem);
  const pendingTypes = RECORD_TYPES_IN_DISPLAY_ORDER.filter(
    type => pendingIds[type].size > 0,
  );
  // A file uploads only after its record has synced.
  const pendingUploads = [...mediaItems.values()].filter(
    ({ id, status }) => status !== 'uploaded' && !pendingIds.mediaItem.has(id),
  );
  const fileCounts = Object.entries(
    countBy(pendingUploads, item => item.logId),
  );
  if (pendingTypes.length === 0 && fileCounts.length === 0) {
    return null;
  }
  return (
    <>
      <Section title={t('sync.pending.title')} style={styles.block} />
      {pendingTypes.map(type => (
        <PendingRecordsRow key={type} type={type} />
      ))}
      {fileCounts.slice(0, MAX_ROW_COUNT).map(([logId, fileCount]) => (
        <PendingUploadsRow key={logId} logId={logId} fileCount={fileCount} />
      ))}
      <RemainingRowCount rowCount={fileCounts.length} />
    </>
  );
}

export function SyncScreen() {
  return (
    <ScrollScreen hasMargin={false}>
      <View style={styles.block}>
        <SyncStatusCard />
      </View>
      <SyncErrorSection />
      <PendingSection />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  block: { paddingTop: 20, paddingHorizontal: PAGE_MARGIN },
});
