import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
// Under Jest, the default entry point of axios sends requests through a mocked fetch.
import axios from 'axios/dist/node/axios.cjs';
import { createMemoryStorage } from '../../dev/stand-ins/memory-storage';
import { createPlainTokenStorage } from '../../dev/stand-ins/token-storage';
import { createTestDocuments } from './test-documents';
import { createTestMedia } from './test-media';

/**
 * Creates an in-memory phone. Rendering the app twice with one device simulates a restart.
 * Without `serverUrl` it is offline. Without `position` it denies the location permission.
 */
export function createTestDevice({
  serverUrl,
  language = 'en',
  position,
} = {}) {
  const events = new EventEmitter();
  const sendHttpRequest = axios.getAdapter('http');
  let network = { isOnline: serverUrl !== undefined, isWifi: true };

  function subscribeToEvent(eventName, listener) {
    events.on(eventName, listener);
    return () => events.off(eventName, listener);
  }

  const device = {
    /** The recorded calls to the device services, for assertions. */
    calls: {
      copiedTexts: [],
      openedUrls: [],
      reportedErrors: [],
      responses: [],
      hapticCount: 0,
      positionRequestCount: 0,
      systemSettingsOpenCount: 0,
    },

    media: createTestMedia(() => device.services.httpClient),

    setNetwork(changes) {
      network = { ...network, ...changes };
      events.emit('network', network);
    },

    enterForeground: () => events.emit('foreground'),
  };

  device.services = {
    httpClient: axios.create({
      baseURL: serverUrl,
      proxy: false,
      async adapter(config) {
        if (!network.isOnline) {
          throw new Error('Network Error');
        }
        const response = await sendHttpRequest(config);
        device.calls.responses.push({
          method: config.method,
          path: config.url,
          status: response.status,
        });
        return response;
      },
    }),
    keyValueStorage: createMemoryStorage(),
    tokenStorage: createPlainTokenStorage(createMemoryStorage()),
    location: {
      hasPermission: async () =>
        position !== undefined && device.calls.positionRequestCount > 0,
      async requestPosition() {
        device.calls.positionRequestCount++;
        return position ? { status: 'found', position } : { status: 'denied' };
      },
    },
    documents: createTestDocuments(),
    media: device.media.services,
    locale: {
      language,
      countryCode: 'US',
      uses24HourClock: true,
      usesMetricSystem: true,
    },
    appVersion: '1.0.0 (1)',
    subscribeToNetwork(listener) {
      listener(network);
      return subscribeToEvent('network', listener);
    },
    subscribeToForeground: listener => subscribeToEvent('foreground', listener),
    createUuid: randomUUID,
    copyText: text => device.calls.copiedTexts.push(text),
    openUrl: url => device.calls.openedUrls.push(url),
    openSystemSettings: () => device.calls.systemSettingsOpenCount++,
    triggerSuccessHaptic: () => device.calls.hapticCount++,
    reportError: error => device.calls.reportedErrors.push(error),
  };

  return device;
}
