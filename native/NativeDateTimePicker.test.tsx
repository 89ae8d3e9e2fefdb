import { beforeEach, expect, jest, test } from '@jest/globals';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressControl } from '../__tests__/support/render-app';
import { createTestDevice } from '../__tests__/support/test-device';
import { AppRoot } from '../components/common';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const onConfirm = jest.fn();
const onCancel = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
});

/** Returns the options that the library received. */
async function openPicker(mode: 'date' | 'time') {
  await renderAsync(
    <AppRoot deviceServices={createTestDevice().services} nativeComponents={{}}>
      <NativeDateTimePicker
        mode={mode}
        title="Date"
        dateTime="2026-03-01T00:30"
        maxDateTime="2026-03-10T09:00"
        onConfirm={onConfirm}
        onCancel={onCancel}
      />
    </AppRoot>,
  );
  return Platform.OS === 'ios'
    ? screen.UNSAFE_getByType(DateTimePicker).props
    : jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];
}

test('the picker shows the wall-clock time in UTC', async () => {
  expect(await openPicker('time')).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2026-03-01T00:30Z'),
  });
});

test('the whole of the last day can be picked', async () => {
  const { maximumDate } = await openPicker('date');

  expect(maximumDate).toEqual(new Date('2026-03-10T23:59Z'));
});

test('a time that daylight saving skips on the device is confirmed unchanged', async () => {
  const { onValueChange } = await openPicker('time');

  await act(async () => onValueChange({}, new Date('2026-03-08T02:30Z')));
  if (Platform.OS === 'ios') {
    await pressControl('Done');
  }

  expect(onConfirm.mock.calls).toEqual([['2026-03-08T02:30']]);
});

test('dismissing the picker cancels', async () => {
  const { onDismiss } = await openPicker('date');

  await (Platform.OS === 'ios' ? pressControl('Cancel') : onDismiss());

  expect(onCancel).toHaveBeenCalledTimes(1);
});
