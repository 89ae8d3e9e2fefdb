import { languageSchema } from '@sumbi/models/language';
import axios from 'axios';
import { noop } from 'es-toolkit';
import { version } from '../../package.json';
import type {
  DeviceServices,
  LocationService,
  Unsubscribe,
} from '../../services/device-services';

const TOKEN_KEY = 'keychainToken';

/** Naha, Okinawa. */
const DEFAULT_POSITION = '26.2124,127.6792';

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

/** The URL parameters `language` and `position` override the simulated device's defaults. */
export function createBrowserServices(
  parameters: URLSearchParams,
): DeviceServices {
  const browserLocale = new Intl.Locale(navigator.language).maximize();
  return {
    httpClient: axios.create({ baseURL: window.location.origin }),
    keyValueStorage: {
      getString: key => localStorage.getItem(key) ?? undefined,
      setString: (key, value) => localStorage.setItem(key, value),
      removeKey: key => localStorage.removeItem(key),
      listKeys: () => Object.keys(localStorage),
    },
    tokenStorage: {
      getToken: async () => localStorage.getItem(TOKEN_KEY) ?? undefined,
      setToken: async token => localStorage.setItem(TOKEN_KEY, token),
      clearToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    location: createLocationStandIn(
      parameters.get('position') ?? DEFAULT_POSITION,
    ),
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
