import { expect, jest, test } from '@jest/globals';
import { renderAsync } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { App } from '../App';

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('../App', () => ({ App: jest.fn() }));
jest.mock('../native/build-settings', () => ({
  BUILD_SETTINGS: { apiUrl: 'https://api.example.com' },
}));
jest.mock('../native/crash-reporter', () => ({
  startCrashReporter: jest.fn(),
}));
jest.mock('../native/native-components', () => ({
  createNativeComponents: jest.fn(),
}));
jest.mock('../native/device-services', () => ({
  createDeviceServices: async (apiUrl: string) => ({ apiUrl }),
}));

test('index.js renders the app once the device services are ready', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [, getRootComponent] = registerComponent.mock.lastCall!;
  const RootComponent = getRootComponent();

  await renderAsync(<RootComponent />);

  const [{ deviceServices }] = jest.mocked(App).mock.lastCall!;
  expect(deviceServices).toEqual({ apiUrl: 'https://api.example.com' });
});
