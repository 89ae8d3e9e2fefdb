import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createUser } from '../__tests__/support/accounts';
import {
  startPhone,
  startSignedInPhone,
} from '../__tests__/support/sync-phone';
import { startTestServer } from '../__tests__/support/test-server';
import { openLocalStorage } from '../services/local-storage';
import { linkProfileSettings } from './profile-settings';
import { createSettingsStore } from './settings-store';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Adds a settings store to `phone` and returns its `getState`. */
function linkSettings(phone, deviceLanguage = 'en') {
  const { keyValueStorage, locale } = phone.device.services;
  const settingsStore = createSettingsStore({
    storage: openLocalStorage(keyValueStorage),
    locale: { ...locale, language: deviceLanguage },
  });
  linkProfileSettings(phone.recordsStore, settingsStore);
  return settingsStore.getState;
}

describe('the settings', () => {
  it("of a guest become a new account's", async () => {
    const phone = await startPhone(server);
    const getSettings = linkSettings(phone);
    getSettings().updateSettings({ units: 'imperial' });
    await phone.signIn();
    expect(phone.state).toMatchObject({
      profile: { units: 'imperial' },
      pendingCount: 0,
    });
  });

  it("of an established account replace the guest's", async () => {
    const { email, api } = await createUser(server);
    await api.patch('/v1/profile').send({ language: 'ja' });
    const phone = await startPhone(server);
    const getSettings = linkSettings(phone);
    await phone.signIn(email);
    expect(getSettings().language).toBe('ja');
  });

  it('are saved to the profile when they change', async () => {
    const { email, api } = await createUser(server);
    const phone = await startSignedInPhone(server, email);
    const getSettings = linkSettings(phone);
    getSettings().updateSettings({ homeHemisphere: 'south' });
    await phone.syncRecords();
    expect((await api.get('/v1/profile')).body.homeHemisphere).toBe('south');
  });

  it('follow a change on another phone', async () => {
    const { email, api } = await createUser(server);
    const phone = await startSignedInPhone(server, email);
    const getSettings = linkSettings(phone);
    await api.patch('/v1/profile').send({ units: 'imperial' });
    await phone.syncRecords();
    expect(getSettings().units).toBe('imperial');
  });

  it("keep the device's new language when another profile field changes", async () => {
    const phone = await startSignedInPhone(server);
    const getSettings = linkSettings(phone, 'ko');
    phone.state.patchRecord('profile', phone.state.profile, {
      priorDiveCount: 400,
    });
    expect(getSettings().language).toBe('ko');
  });
});
