import type { Scenario } from '../scenario';

export const list: Scenario = async ({ signIn, openApp, captureScreen }) => {
  await signIn('sample');
  await openApp({ name: 'Favorites' });
  await captureScreen('favorites');
};

export const empty: Scenario = async ({
  page,
  signIn,
  openApp,
  captureScreen,
}) => {
  await signIn('empty');
  await page.route('**/v1/**', route => route.abort());
  await openApp({ name: 'Favorites' });
  await captureScreen('favorites-not-synced');
  await page.unrouteAll();
  await openApp({ name: 'Favorites' });
  await captureScreen('favorites-empty');
};
