import { LANGUAGES } from '@sumbi/models/language';
import {
  findBestLanguageTag,
  getCountry,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type { DeviceLocale } from '../services/device-services';

export function getDeviceLocale(): DeviceLocale {
  return {
    language: findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
    countryCode: getCountry(),
    uses24HourClock: uses24HourClock(),
    usesMetricSystem: usesMetricSystem(),
  };
}
