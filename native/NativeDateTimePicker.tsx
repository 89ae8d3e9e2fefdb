import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {
  convertToDateTime,
  convertToUtcDate,
  getDate,
} from '@sumbi/models/time';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  DateTimeDialog,
  useDeviceServices,
  type DateTimePickerProps,
} from '../components/common';
import { useTheme } from '../stylesheets/theme';

/** The pickers run in UTC, where no daylight saving change skips a wall-clock time. */
function getPickerOptions({ mode, maxDateTime }: DateTimePickerProps) {
  return {
    mode,
    timeZoneName: 'UTC',
    maximumDate:
      mode === 'date'
        ? convertToUtcDate(`${getDate(maxDateTime)}T23:59`)
        : undefined,
  };
}

function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode, dateTime, onConfirm, onCancel } = props;
  const { locale, reportError } = useDeviceServices();

  // Opening the dialog again on a render would reset the user's selection.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      value: convertToUtcDate(dateTime),
      is24Hour: locale.uses24HourClock,
      onValueChange: (_event, date) => onConfirm(convertToDateTime(date)),
      onDismiss: onCancel,
      onError(error) {
        reportError(error);
        onCancel();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosDateTimePicker(props: DateTimePickerProps) {
  const { mode, title, dateTime, onConfirm, onCancel } = props;
  const { colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState(convertToUtcDate(dateTime));

  return (
    <DateTimeDialog
      title={title}
      onDone={() => onConfirm(convertToDateTime(selectedDate))}
      onCancel={onCancel}
    >
      <DateTimePicker
        {...getPickerOptions(props)}
        value={selectedDate}
        display={mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.accent}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </DateTimeDialog>
  );
}

export const NativeDateTimePicker =
  Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
