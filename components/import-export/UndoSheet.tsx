import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet, Text } from '../common';

interface UndoSheetProps {
  isOpen: boolean;
  changedIds: string[];
  unchangedIds: string[];
  /** Receives the logs that the user chose to remove, once the sheet has closed. */
  onClose(logIds: string[]): void;
}

export function UndoSheet({
  isOpen,
  changedIds,
  unchangedIds,
  onClose,
}: UndoSheetProps) {
  const { t } = useTranslation();
  const [chosenIds, setChosenIds] = useState<string[]>([]);

  return (
    <Sheet
      isOpen={isOpen && chosenIds.length === 0}
      title={t('importExport.undo.title')}
      onClose={() => {
        setChosenIds([]);
        onClose(chosenIds);
      }}
    >
      <Text>{t('importExport.undo.message')}</Text>
      {changedIds.length > 0 && (
        <Notice
          icon="pencil-outline"
          iconColor="caution"
          message={t('importExport.undo.changed', { count: changedIds.length })}
        />
      )}
      {changedIds.length > 0 && unchangedIds.length > 0 && (
        <Button
          label={t('importExport.undo.removeUnchanged', {
            count: unchangedIds.length,
          })}
          onPress={() => setChosenIds(unchangedIds)}
        />
      )}
      <Button
        variant="destructive"
        label={
          changedIds.length > 0
            ? t('importExport.undo.removeAll')
            : t('importExport.undo.remove', { count: unchangedIds.length })
        }
        onPress={() => setChosenIds([...unchangedIds, ...changedIds])}
      />
    </Sheet>
  );
}
