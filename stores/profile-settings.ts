import type { Profile } from '@sumbi/models/accounts';
import { isEqual, pick } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';
import type { RecordsStore } from './records-store';

const SETTING_NAMES = ['language', 'units', 'homeHemisphere'] as const;
type ProfileSettings = Pick<Profile, (typeof SETTING_NAMES)[number]>;

/**
 * Keeps the phone's settings and the signed-in profile equal. At sign-in an established
 * profile takes precedence, and one without a display name adopts the phone's settings.
 */
export function linkProfileSettings(
  recordsStore: RecordsStore,
  settingsStore: StoreApi<
    ProfileSettings & { updateSettings(changes: ProfileSettings): void }
  >,
): void {
  function copySettingsToProfile(): void {
    const { profile, patchRecord } = recordsStore.getState();
    if (profile) {
      patchRecord(
        'profile',
        profile,
        pick(settingsStore.getState(), SETTING_NAMES),
      );
    }
  }

  function copyProfileToSettings(profile: Profile): void {
    const settings = pick(profile, SETTING_NAMES);
    if (!isEqual(settings, pick(settingsStore.getState(), SETTING_NAMES))) {
      settingsStore.getState().updateSettings(settings);
    }
  }

  settingsStore.subscribe(copySettingsToProfile);
  recordsStore.subscribe(({ profile }, previous) => {
    if (!profile || profile === previous.profile) {
      return;
    }
    if (profile.displayName === null && profile.id !== previous.profile?.id) {
      copySettingsToProfile();
    } else {
      copyProfileToSettings(profile);
    }
  });
}
