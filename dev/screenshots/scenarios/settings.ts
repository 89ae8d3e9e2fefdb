import type { Scenario } from '../scenario';

export const guest: Scenario = async ({
  t,
  openApp,
  pressControl,
  captureScreen,
}) => {
  await openApp({ name: 'Profile' });
  await captureScreen('settings');
  await pressControl(t('about.title'));
  await captureScreen('about');
};
