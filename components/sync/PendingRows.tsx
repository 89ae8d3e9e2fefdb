import { useNavigation } from '@react-navigation/native';
import type { RecordType } from '@sumbi/models/records';
import { compact, uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { CountPill, ListRow, useAppStore } from '../common';
import { RECORD_ICONS, useRecordName } from './record-labels';

const MAX_NAMED_RECORD_COUNT = 5;

/** The records of one type that are waiting to sync. An import can queue thousands, so only the first are named. */
export function PendingRecordsRow({ type }: { type: RecordType }) {
  const { t } = useTranslation();
  const getRecordName = useRecordName();
  const recordIds = useAppStore('records', state => state.pendingIds[type]);
  const records = useAppStore('records', state => state.records[type]);

  function describeRecord(recordId: string): string | undefined {
    const record = records.get(recordId);
    const name = getRecordName(type, recordId, record);
    if (record) {
      return name;
    }
    return name
      ? t('sync.pending.removedRecord', { name })
      : t('sync.pending.deletion');
  }

  const lines = [...recordIds]
    .slice(0, MAX_NAMED_RECORD_COUNT)
    .map(describeRecord);
  const remainingCount = recordIds.size - lines.length;
  if (remainingCount > 0) {
    lines.push(t('sync.pending.remaining', { remainingCount }));
  }

  return (
    <ListRow
      icon={RECORD_ICONS[type]}
      title={t(`sync.recordTypes.${type}`, { count: recordIds.size })}
      subtitle={uniq(compact(lines)).join('\n')}
      right={<CountPill count={recordIds.size} />}
    />
  );
}

/** A log whose media files are not all uploaded. Log Detail shows each file's state. */
export function PendingUploadsRow({
  logId,
  fileCount,
}: {
  logId: string;
  fileCount: number;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getRecordName = useRecordName();
  const log = useAppStore('records', state => state.records.diveLog.get(logId));
  return (
    <ListRow
      icon="cloud-upload-outline"
      title={t('sync.pending.uploadCount', { count: fileCount })}
      subtitle={getRecordName('diveLog', logId, log)}
      onPress={() => navigation.navigate('LogDetail', { logId })}
    />
  );
}
