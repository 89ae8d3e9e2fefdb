import type { Scenario } from '../scenario';

export const populated: Scenario = async ({
  page,
  t,
  signIn,
  openApp,
  pressControl,
  scrollToText,
  captureScreen,
}) => {
  await signIn('sample');
  await openApp({ name: 'Profile' });
  await page.getByText(t('stats.seeAll')).waitFor();
  await captureScreen('profile');
  await scrollToText(t('encyclopedia.collection.title'));
  await captureScreen('profile-collection');
  await pressControl(t('stats.seeAll'));
  await captureScreen('stats');
  await scrollToText(t('stats.byDepth'));
  await captureScreen('stats-records');
};

export const achievements: Scenario = async ({
  page,
  t,
  signIn,
  openApp,
  scrollToText,
  captureScreen,
}) => {
  await signIn('sample');
  await openApp({ name: 'Achievements' });
  await page.getByText(t('achievements.metrics.species')).first().waitFor();
  await captureScreen('achievements');
  await scrollToText(t('achievements.metrics.species'));
  await captureScreen('achievements-tiers');
  await page
    .getByText(t('achievements.unlocked'), { exact: true })
    .last()
    .click();
  await captureScreen('achievement-sheet');
};

export const empty: Scenario = async ({
  page,
  t,
  signIn,
  openApp,
  captureScreen,
}) => {
  await signIn('empty');
  await openApp({ name: 'Profile' });
  await page.getByText(t('stats.empty.message')).waitFor();
  await captureScreen('profile-empty');
  await openApp({ name: 'Stats' });
  await captureScreen('stats-empty');
};
