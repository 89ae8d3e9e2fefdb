import {
  EXPORT_FORMATS,
  MAX_REIMPORTABLE_UDDF_LOG_COUNT,
  type ExportFormat,
} from '@sumbi/models/export';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectExportedDives } from '../../stores/exported-dives';
import {
  Button,
  Notice,
  Text,
  useAppStore,
  useDeviceServices,
  useStores,
} from '../common';
import { useHasAllLogs } from './FirstSyncNotice';
import { useShowError } from './use-show-error';

const FORMATS = Object.keys(EXPORT_FORMATS) as ExportFormat[];

export function ExportButtons() {
  const { t } = useTranslation();
  const { documents } = useDeviceServices();
  const stores = useStores();
  const showError = useShowError();
  const hasAllLogs = useHasAllLogs();
  const logCount = useAppStore('records', state => state.records.diveLog.size);
  const canExport = hasAllLogs && logCount > 0;
  const [busyFormat, setBusyFormat] = useState<ExportFormat>();

  async function shareLogbook(format: ExportFormat) {
    const { mimeType, writeChunks } = EXPORT_FORMATS[format];
    const dives = selectExportedDives(
      stores.records.getState(),
      stores.catalog.getState().spotsById,
    );
    setBusyFormat(format);
    await documents
      .shareDocument({
        name: `sumbi-logbook.${format}`,
        mimeType,
        chunks: writeChunks(dives),
      })
      .catch(showError);
    setBusyFormat(undefined);
  }

  return FORMATS.map(format => (
    <View key={format} style={styles.format}>
      <Button
        variant="tonal"
        icon="export-variant"
        label={t(`importExport.export.${format}.action`)}
        disabled={!canExport || busyFormat !== undefined}
        isBusy={busyFormat === format}
        onPress={() => shareLogbook(format)}
      />
      <Text variant="caption" color="secondaryText" align="center">
        {t(`importExport.export.${format}.hint`)}
      </Text>
      {format === 'uddf' && logCount > MAX_REIMPORTABLE_UDDF_LOG_COUNT && (
        <Notice
          icon="alert-outline"
          iconColor="caution"
          message={t('importExport.export.uddf.sizeWarning')}
        />
      )}
    </View>
  ));
}

const styles = StyleSheet.create({ format: { gap: 4, marginTop: 8 } });
