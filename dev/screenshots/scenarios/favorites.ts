import type { Scenario } from '../scenario';

export const list: Scenario = async ({
  t,
  page,
  signIn,
  openApp,
  captureScreen,
}) => {
  async function captureFavorites(name: string, expectedText: string) {
    await openApp({ name: 'Favorites' });
    await page.getByText(expectedText).waitFor();
    await captureScreen(name);
  }

  await signIn('empty');
  await page.route('**/v1/**', route => route.abort());
  await captureFavorites('favorites-not-synced', t('sync.firstSyncIncomplete'));
  await page.unrouteAll();
  await captureFavorites('favorites-empty', t('favorites.empty.title'));
  await page.goto('about:blank');
  await signIn('sample');
  await captureFavorites('favorites', t('favorites.recent'));
};
