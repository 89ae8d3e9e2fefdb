import { Platform } from 'react-native';

/** The Android emulator reaches its host's loopback interface at 10.0.2.2. */
const DEFAULT_API_URL =
  Platform.OS === 'android' ? 'http://10.0.2.2:3000' : 'http://localhost:3000';

/** Babel inlines these variables. A release build fails without SUMBI_API_URL: see phone-env.js. */
export const BUILD_SETTINGS = {
  apiUrl: process.env.SUMBI_API_URL || DEFAULT_API_URL,
  googleMapsApiKey: process.env.SUMBI_GOOGLE_MAPS_API_KEY,
  sentryDsn: process.env.SUMBI_SENTRY_DSN,
};
