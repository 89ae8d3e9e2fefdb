import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from './support/render-app';
import { createTestDevice } from './support/test-device';

async function launchWithCorruptSettings() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const device = createTestDevice();
  device.services.keyValueStorage.setString('settings', '{');
  await renderApp(device, { route: { name: 'Settings' } });
  return device;
}

afterEach(() => jest.restoreAllMocks());

test('a crash is reported', async () => {
  const device = await launchWithCorruptSettings();

  expect(device.calls.reportedErrors).toEqual([
    expect.objectContaining({ name: 'SyntaxError' }),
  ]);
});

test('the crash screen restarts the app', async () => {
  const device = await launchWithCorruptSettings();
  device.services.keyValueStorage.removeKey('settings');

  await pressControl('Restart Sumbi');

  expect(
    await screen.findByRole('heading', { name: 'Settings' }),
  ).toBeOnTheScreen();
});
