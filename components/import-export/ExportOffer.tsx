import { useTranslation } from 'react-i18next';
import { Section, Text, useAppStore } from '../common';
import { ExportButtons } from './ExportButtons';

/** Offers a copy of the logbook before account deletion. Renders nothing without logs. */
export function ExportOffer() {
  const { t } = useTranslation();
  const logCount = useAppStore('records', state => state.records.diveLog.size);
  if (logCount === 0) {
    return null;
  }
  return (
    <Section title={t('importExport.export.offer')}>
      <Text>{t('importExport.export.message', { count: logCount })}</Text>
      <ExportButtons />
    </Section>
  );
}
