import type { Profile } from '@sumbi/models/accounts';
import { pick } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';
import type { RecordsStore } from './records-store';
import type { Settings, SettingsState } from './settings-store';

const SETTING_NAMES = ['language', 'units', 'homeHemisphere'] as const;

function listChangedNames(settings: Settings, previous: Settings) {
  return SETTING_NAMES.filter(name => settings[name] !== previous[name]);
}

/**
 * Copies each changed setting between the phone and the signed-in profile. At sign-in an established
 * profile takes precedence, and one without a display name adopts the phone's settings.
 */
export function linkProfileSettings(
  recordsStore: RecordsStore,
  settingsStore: StoreApi<SettingsState>,
): void {
  function copySettingsToProfile(names: readonly (keyof Settings)[]): void {
    const { profile, patchRecord } = recordsStore.getState();
    if (profile) {
      patchRecord('profile', profile, pick(settingsStore.getState(), names));
    }
  }

  function copyProfileToSettings(profile: Profile, previous: Settings): void {
    const names = listChangedNames(profile, previous);
    if (names.length > 0) {
      settingsStore.getState().updateSettings(pick(profile, names));
    }
  }

  settingsStore.subscribe((settings, previous) =>
    copySettingsToProfile(listChangedNames(settings, previous)),
  );
  recordsStore.subscribe(({ profile }, { profile: previousProfile }) => {
    if (!profile) {
      return;
    }
    if (profile.id === previousProfile?.id) {
      copyProfileToSettings(profile, previousProfile);
    } else if (profile.displayName === null) {
      copySettingsToProfile(SETTING_NAMES);
    } else {
      copyProfileToSettings(profile, settingsStore.getState());
    }
  });
}
