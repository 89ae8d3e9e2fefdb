import { getLatestDateTime } from '@sumbi/models/logbook';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  SelectField,
  Text,
  useAppStore,
  useFormatter,
  useNativeComponents,
} from '../common';
import { FieldRow } from './FieldRow';
import type { LogFormController } from './use-log-form';

const MODES = ['date', 'time'] as const;
const MIN_FIELD_WIDTHS = [180, 130];
const ICONS = {
  date: 'calendar-blank-outline',
  time: 'clock-outline',
} as const;

export function DateTimeFields({ form }: { form: LogFormController }) {
  const { t } = useTranslation();
  const { formatWallClock } = useFormatter();
  const { DateTimePicker } = useNativeComponents();
  const [openMode, setOpenMode] = useState<(typeof MODES)[number]>();
  const { dateTime, spotId } = form.values;
  const timeZone = useAppStore(
    'catalog',
    state => state.spotsById.get(spotId)?.timeZone,
  );
  const error = form.getError('dateTime');

  function confirmDateTime(newDateTime: string): void {
    setOpenMode(undefined);
    form.markTouched('dateTime');
    form.changeValues({ dateTime: newDateTime, isDefaultDateTime: false });
  }

  return (
    <View
      ref={form.createViewRef('dateTime')}
      collapsable={false}
      style={styles.fields}
    >
      <FieldRow minWidths={MIN_FIELD_WIDTHS}>
        {MODES.map(mode => (
          <SelectField
            key={mode}
            label={t(`logEditor.${mode}`)}
            value={formatWallClock(dateTime, mode)}
            icon={ICONS[mode]}
            onPress={() => {
              Keyboard.dismiss();
              setOpenMode(mode);
            }}
          />
        ))}
      </FieldRow>
      {error !== undefined && (
        <Text variant="caption" color="error" role="alert">
          {error}
        </Text>
      )}
      {openMode && (
        <DateTimePicker
          mode={openMode}
          title={t(`logEditor.pickerTitles.${openMode}`)}
          dateTime={dateTime}
          maxDateTime={getLatestDateTime(timeZone, new Date())}
          onConfirm={confirmDateTime}
          onCancel={() => setOpenMode(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: 4 } });
