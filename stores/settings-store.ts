import type { Hemisphere } from '@sumbi/models/geo';
import type { Language } from '@sumbi/models/language';
import type { UnitSystem } from '@sumbi/models/units';
import { createStore } from 'zustand/vanilla';
import type { DeviceLocale } from '../services/device-services';
import type { LocalStorage } from '../services/local-storage';

const STORAGE_KEY = 'settings';

const SOUTHERN_COUNTRY_CODES = [
  'AR',
  'AU',
  'BR',
  'CL',
  'FJ',
  'ID',
  'MU',
  'NC',
  'NZ',
  'PE',
  'PF',
  'UY',
  'ZA',
];

export interface Settings {
  language: Language;
  units: UnitSystem;
  homeHemisphere: Hemisphere;
}

export interface SettingsState extends Settings {
  updateSettings(changes: Partial<Settings>): void;
}

/** Only the settings that the user chose are stored. The others follow the device. */
export function createSettingsStore({
  storage,
  locale,
}: {
  storage: LocalStorage;
  locale: DeviceLocale;
}) {
  const readChosenSettings = () =>
    storage.readValue<Partial<Settings>>(STORAGE_KEY);

  return createStore<SettingsState>(set => ({
    language: locale.language,
    units: locale.usesMetricSystem ? 'metric' : 'imperial',
    homeHemisphere: SOUTHERN_COUNTRY_CODES.includes(locale.countryCode)
      ? 'south'
      : 'north',
    ...readChosenSettings(),

    updateSettings(changes) {
      storage.writeValue(STORAGE_KEY, { ...readChosenSettings(), ...changes });
      set(changes);
    },
  }));
}
