// Must be first: it installs URL, TextDecoder and structuredClone, which Hermes lacks.
import 'expo';
// Hermes lacks Intl.PluralRules, which i18next requires.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ja.js';
import '@formatjs/intl-pluralrules/locale-data/ko.js';
import '@formatjs/intl-pluralrules/locale-data/zh.js';
import { use } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { BUILD_SETTINGS } from './native/build-settings';
import { startCrashReporter } from './native/crash-reporter';
import { createDeviceServices } from './native/device-services';
import { createNativeComponents } from './native/native-components';

startCrashReporter(BUILD_SETTINGS.sentryDsn);
const deviceServicesPromise = createDeviceServices(BUILD_SETTINGS.apiUrl);
const nativeComponents = createNativeComponents(
  BUILD_SETTINGS.googleMapsApiKey,
);

// There is no Suspense boundary, because React would keep its fallback for 300 ms.
function PhoneApp() {
  const deviceServices = use(deviceServicesPromise);
  return (
    <App deviceServices={deviceServices} nativeComponents={nativeComponents} />
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);
