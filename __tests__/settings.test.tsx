import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressControl, renderApp, restartApp } from './support/render-app';
import { createTestDevice } from './support/test-device';

const SETTINGS = { route: { name: 'Settings' } };

async function chooseSetting(title, value) {
  if (Platform.OS === 'ios') {
    await pressControl(new RegExp(title));
  }
  fireEvent(screen.getByLabelText(title), 'valueChange', value);
}

test('the interface starts in the language of the device', async () => {
  await renderApp(createTestDevice({ language: 'ko' }), SETTINGS);

  expect(screen.getByRole('heading', { name: '설정' })).toBeOnTheScreen();
});

test("a guest's chosen language survives a restart", async () => {
  const device = createTestDevice();
  await renderApp(device, SETTINGS);
  await chooseSetting('Language', 'zh');

  await restartApp(device, SETTINGS);

  expect(screen.getByRole('heading', { name: '设置' })).toBeOnTheScreen();
});

test('About links to the OpenStreetMap licence', async () => {
  const device = createTestDevice();
  await renderApp(device, SETTINGS);
  await pressControl('About Sumbi');

  await pressControl(/OpenStreetMap contributors/);

  expect(device.calls.openedUrls).toEqual([
    'https://www.openstreetmap.org/copyright',
  ]);
});
