import type { Scenario } from '../scenario';

export const guest: Scenario = async ({
  t,
  openApp,
  pressControl,
  captureScreen,
}) => {
  await openApp({ name: 'Profile' });
  await captureScreen('profile-guest');
  await pressControl(t('about.title'));
  await captureScreen('about');
  await pressControl(t('about.privacy.title'));
  await captureScreen('privacy');
};

export const account: Scenario = async ({
  t,
  signIn,
  openApp,
  pressControl,
  captureScreen,
}) => {
  await signIn('sample');
  await openApp({ name: 'Settings' });
  await captureScreen('settings');
  await pressControl(t('signIn.displayName.label'));
  await captureScreen('settings-display-name');
  await pressControl(t('common.back'));
  await pressControl(t('settings.priorDives.title'));
  await captureScreen('settings-prior-dives');
  await pressControl(t('common.back'));
  await pressControl(t('settings.signOut.title'));
  await captureScreen('settings-sign-out');
  await pressControl(t('common.cancel'));
  await pressControl(t('settings.deleteAccount.title'));
  await captureScreen('settings-delete-account');
};
