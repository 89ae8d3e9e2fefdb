import { useTranslation } from 'react-i18next';
import { Section, Text, useAppStore } from '../common';
import { ExportButtons } from './ExportButtons';
import { FirstSyncNotice, useHasAllLogs } from './FirstSyncNotice';

/** Offers a copy of the logbook before account deletion. Renders nothing for an account without logs. */
export function ExportOffer() {
  const { t } = useTranslation();
  const hasAllLogs = useHasAllLogs();
  const logCount = useAppStore('records', state => state.records.diveLog.size);
  if (hasAllLogs && logCount === 0) {
    return null;
  }
  return (
    <Section title={t('importExport.export.offer')}>
      {hasAllLogs ? (
        <Text>{t('importExport.export.message', { count: logCount })}</Text>
      ) : (
        <FirstSyncNotice />
      )}
      <ExportButtons />
    </Section>
  );
}
