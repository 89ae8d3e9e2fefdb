import { MAX_IMPORT_SIZE_MB, type ImportFileError } from '@sumbi/models/import';
import { MAX_RECORD_COUNT } from '@sumbi/models/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Notice,
  ScrollScreen,
  Section,
  Tag,
  Text,
  useAppStore,
  useDeviceServices,
} from '../common';
import { ExportButtons } from './ExportButtons';
import { FirstSyncNotice, useHasAllLogs } from './FirstSyncNotice';
import { LastImportCard } from './LastImportCard';
import { useShowError } from './use-show-error';
import { useSpotNaming } from './use-spot-naming';

const FORMAT_NAMES = ['UDDF', 'Subsurface', 'CSV'];

export function Overview({ fileError }: { fileError?: ImportFileError }) {
  const { t } = useTranslation();
  const { documents } = useDeviceServices();
  const naming = useSpotNaming();
  const showError = useShowError();
  const readDocument = useAppStore('import', state => state.readDocument);
  const hasAllLogs = useHasAllLogs();
  const logCount = useAppStore('records', state => state.records.diveLog.size);
  const [isPicking, setIsPicking] = useState(false);

  async function chooseFile() {
    setIsPicking(true);
    try {
      const pickedDocument = await documents.pickDocument();
      if (pickedDocument) {
        await readDocument(pickedDocument, naming);
      }
    } catch (error) {
      showError(error);
    }
    setIsPicking(false);
  }

  return (
    <ScrollScreen>
      {!hasAllLogs && <FirstSyncNotice />}
      <Section title={t('importExport.import.title')}>
        <Text>{t('importExport.import.message')}</Text>
        <View style={styles.formats}>
          {FORMAT_NAMES.map(name => (
            <Tag key={name} label={name} />
          ))}
        </View>
        {fileError && (
          <Notice
            icon="file-alert-outline"
            iconColor="error"
            message={t(`importExport.fileErrors.${fileError.code}`, {
              row: fileError.row,
              maxSizeMb: MAX_IMPORT_SIZE_MB,
              maxCount: MAX_RECORD_COUNT,
            })}
          />
        )}
        <Button
          icon="file-import-outline"
          label={t('importExport.import.chooseFile')}
          disabled={!hasAllLogs}
          isBusy={isPicking}
          onPress={chooseFile}
        />
      </Section>
      <LastImportCard />
      <Section title={t('importExport.export.title')} style={styles.export}>
        {hasAllLogs && (
          <Text>
            {logCount > 0
              ? t('importExport.export.message', { count: logCount })
              : t('importExport.export.empty')}
          </Text>
        )}
        <ExportButtons />
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  formats: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginBottom: 8 },
  export: { marginTop: 12 },
});
