import { languageSchema } from '@sumbi/models/language';
import axios from 'axios';
import { noop } from 'es-toolkit';
import { version } from '../../package.json';
import type {
  DeviceServices,
  KeyValueStorage,
  LocationService,
  Unsubscribe,
} from '../../services/device-services';
import { createPlainTokenStorage } from '../stand-ins/token-storage';
import { browserDocuments } from './browser-documents';
import { createBrowserMedia } from './browser-media';

/** Naha, Okinawa. */
const DEFAULT_POSITION = '26.2124,127.6792';

const keyValueStorage: KeyValueStorage = {
  getString: key => localStorage.getItem(key) ?? undefined,
  setString: (key, value) => localStorage.setItem(key, value),
  removeKey: key => localStorage.removeItem(key),
  listKeys: () => Object.keys(localStorage),
};

function subscribeToEvents(
  eventNames: string[],
  listener: () => void,
): Unsubscribe {
  const controller = new AbortController();
  eventNames.forEach(eventName =>
    window.addEventListener(eventName, listener, { signal: controller.signal }),
  );
  return () => controller.abort();
}

/** `position` is "<lat>,<lon>" or "denied". The first request grants the permission. */
function createLocationStandIn(position: string): LocationService {
  const [lat = 0, lon = 0] = position.split(',').map(Number);
  let hasPermission = false;
  return {
    hasPermission: async () => hasPermission,
    async requestPosition() {
      hasPermission = position !== 'denied';
      return hasPermission
        ? { status: 'found', position: { lat, lon } }
        : { status: 'denied' };
    },
  };
}

/** The URL parameters `language`, `position` and `camera` override the simulated device's defaults. */
export function createBrowserServices(
  parameters: URLSearchParams,
): DeviceServices {
  const browserLocale = new Intl.Locale(navigator.language).maximize();
  return {
    httpClient: axios.create({ baseURL: window.location.origin }),
    keyValueStorage,
    tokenStorage: createPlainTokenStorage(keyValueStorage),
    location: createLocationStandIn(
      parameters.get('position') ?? DEFAULT_POSITION,
    ),
    documents: browserDocuments,
    media: createBrowserMedia(parameters.get('camera') === 'denied'),
    locale: {
      language: languageSchema
        .catch('en')
        .parse(parameters.get('language') ?? browserLocale.language),
      countryCode: browserLocale.region ?? 'US',
      uses24HourClock: true,
      usesMetricSystem: true,
    },
    appVersion: version,
    subscribeToNetwork(listener) {
      const reportState = () =>
        listener({ isOnline: navigator.onLine, isWifi: navigator.onLine });
      reportState();
      return subscribeToEvents(['online', 'offline'], reportState);
    },
    subscribeToForeground: listener => subscribeToEvents(['focus'], listener),
    createUuid: () => crypto.randomUUID(),
    copyText: text => navigator.clipboard.writeText(text),
    openUrl: url => window.open(url, '_blank', 'noopener'),
    openSystemSettings: () =>
      console.info('A phone opens its system settings here.'),
    triggerSuccessHaptic: noop,
    reportError: error => console.error(error),
  };
}
