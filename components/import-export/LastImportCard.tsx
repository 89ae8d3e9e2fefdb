import { classifyImportedLogs } from '@sumbi/models/import';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Icon,
  Text,
  useAppStore,
  useFormatter,
  useTrySave,
} from '../common';
import { UndoSheet } from './UndoSheet';

export function LastImportCard() {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const trySave = useTrySave();
  const showToast = useAppStore('toast', state => state.showToast);
  const lastImport = useAppStore('import', state => state.lastImport);
  const undoLastImport = useAppStore('import', state => state.undoLastImport);
  const records = useAppStore('records', state => state.records);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const logs = useMemo(
    () => lastImport && classifyImportedLogs(lastImport, records),
    [lastImport, records],
  );
  if (!lastImport || !logs) {
    return null;
  }
  const count = logs.changedIds.length + logs.unchangedIds.length;
  if (count === 0) {
    return null;
  }

  function closeSheet(logIds: string[]) {
    setIsSheetOpen(false);
    if (logIds.length > 0 && trySave(() => undoLastImport(logIds))) {
      showToast({
        message: t('importExport.undo.done', { count: logIds.length }),
      });
    }
  }

  return (
    <>
      <Card style={styles.card}>
        <Icon name="check-circle-outline" color="success" />
        <View style={styles.text}>
          <Text variant="rowTitle">
            {t('importExport.lastImport', { count })}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {lastImport.fileName}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatInstant(lastImport.importedAt, 'dateTime')}
          </Text>
        </View>
        <Button
          variant="text"
          label={t('importExport.undo.action')}
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      <UndoSheet isOpen={isSheetOpen} {...logs} onClose={closeSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
