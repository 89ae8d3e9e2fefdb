import { diveDateTimeSchema } from '@sumbi/models/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DateTimeDialog,
  TextField,
  type DateTimePickerProps,
} from '../../components/common';

/** Takes the date or time as ISO 8601 text, where the system's pickers do not exist. */
export function TextDateTimePicker({
  mode,
  title,
  dateTime,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const [date, time] = dateTime.split('T');
  const [text, setText] = useState(mode === 'date' ? date : time);
  const enteredDateTime = diveDateTimeSchema.safeParse(
    mode === 'date' ? `${text}T${time}` : `${date}T${text}`,
  ).data;

  return (
    <DateTimeDialog
      title={title}
      onDone={() => enteredDateTime && onConfirm(enteredDateTime)}
      onCancel={onCancel}
    >
      <TextField
        label={mode === 'date' ? 'YYYY-MM-DD' : 'HH:MM'}
        error={enteredDateTime ? undefined : t('common.fieldErrors.invalid')}
        defaultValue={text}
        onChangeText={setText}
        autoFocus
      />
    </DateTimeDialog>
  );
}
