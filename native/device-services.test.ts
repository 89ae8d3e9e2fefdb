import { expect, jest, test } from '@jest/globals';
import Clipboard from '@react-native-clipboard/clipboard';
import * as Sentry from '@sentry/react-native';
import { Linking } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import { createDeviceServices } from './device-services';
import { deleteExportedFiles } from './documents';

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));
jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }));
jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.0.0',
  getBuildNumber: () => '7',
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
// These adapters have tests of their own.
jest.mock('./documents', () => ({
  deleteExportedFiles: jest.fn(async () => {}),
}));
jest.mock('./key-value-storage', () => ({ openKeyValueStorage: jest.fn() }));
jest.mock('./locale', () => ({ getDeviceLocale: jest.fn() }));
jest.mock('./location', () => ({ createLocationService: jest.fn() }));
jest.mock('./media-services', () => ({ createMediaServices: jest.fn() }));
jest.mock('./network', () => ({ subscribeToNetwork: jest.fn() }));
jest.mock('./token-storage', () => ({ createTokenStorage: jest.fn() }));

const servicesPromise = createDeviceServices('https://api.example.com');

test('requests go to the configured API', async () => {
  const { httpClient } = await servicesPromise;
  expect(httpClient.getUri({ url: '/v1/spots' })).toBe(
    'https://api.example.com/v1/spots',
  );
});

test('a launch deletes the exported logbook files', () => {
  expect(deleteExportedFiles).toHaveBeenCalled();
});

test('the app version includes the build number', async () => {
  expect((await servicesPromise).appVersion).toBe('1.0.0 (7)');
});

test('copied text reaches the clipboard', async () => {
  (await servicesPromise).copyText('33.2270, 126.5660');
  expect(Clipboard.setString).toHaveBeenCalledWith('33.2270, 126.5660');
});

test("the success haptic is the system's success notification", async () => {
  (await servicesPromise).triggerSuccessHaptic();
  expect(HapticFeedback.trigger).toHaveBeenCalledWith('notificationSuccess');
});

test('a URL that no app can open is reported, not thrown', async () => {
  const error = new Error('No Activity found to handle Intent');
  jest.mocked(Linking.openURL).mockRejectedValue(error);
  const { openUrl } = await servicesPromise;
  await openUrl('https://example.com');
  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});
