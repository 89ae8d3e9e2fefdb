import {
  CSV_FIELDS,
  truncateText,
  type CsvColumn,
  type CsvField,
  type CsvTable,
} from '@sumbi/models/import';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, Sheet, useAppStore } from '../common';

const MAX_EXAMPLE_LENGTH = 40;

/** Lists each column with its field, which a press changes. */
export function ColumnList({ table }: { table: CsvTable }) {
  const { t } = useTranslation();
  const setColumnField = useAppStore('import', state => state.setColumnField);
  const [editedIndex, setEditedIndex] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const editedColumn = table.columns[editedIndex]!;

  function getColumnTitle({ header, index }: CsvColumn): string {
    return header || t('importExport.columns.untitled', { number: index + 1 });
  }

  function getFieldLabel(field: CsvField | null): string {
    return field
      ? t(`importExport.fields.${field}`)
      : t('importExport.columns.ignored');
  }

  function getExample({ index }: CsvColumn): string {
    const cell =
      table.rows.find(({ cells }) => cells[index])?.cells[index] ?? '';
    return cell.length > MAX_EXAMPLE_LENGTH
      ? `${truncateText(cell, MAX_EXAMPLE_LENGTH)}…`
      : cell;
  }

  return (
    <View>
      {table.columns.map(column => (
        <ListRow
          key={column.index}
          icon={column.field ? 'check-circle' : 'circle-outline'}
          title={getColumnTitle(column)}
          subtitle={getExample(column)}
          value={getFieldLabel(column.field)}
          onPress={() => {
            setEditedIndex(column.index);
            setIsSheetOpen(true);
          }}
        />
      ))}
      <Sheet
        isOpen={isSheetOpen}
        title={getColumnTitle(editedColumn)}
        hasMargin={false}
        onClose={() => setIsSheetOpen(false)}
      >
        {[null, ...CSV_FIELDS].map(field => (
          <ListRow
            key={String(field)}
            title={getFieldLabel(field)}
            isSelected={field === editedColumn.field}
            onPress={() => {
              setColumnField(editedIndex, field);
              setIsSheetOpen(false);
            }}
          />
        ))}
      </Sheet>
    </View>
  );
}
