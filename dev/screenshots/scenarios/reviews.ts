import type { Scenario } from '../scenario';

const spotId = 'kr-munseom';

const LONG_REVIEW_TEXT =
  'The ledge was crowded and the swell made the exit hard, so we waited a long time for our turn at the rope. Visibility was only a few metres after two days of rain. The coral is still worth seeing, but check the forecast first, bring gloves and a surface marker, and try to come on a weekday. We will try again in the autumn, when the water is said to be much clearer.';

export const reading: Scenario = async ({
  t,
  page,
  server,
  signIn,
  openApp,
  pressControl,
  scrollToText,
  captureScreen,
}) => {
  const menuName = t('reviews.menu.open', { name: 'Sample Reviewer A' });
  await signIn('empty');
  await server.pool.query(
    `INSERT INTO reviews (spot_id, stars, text, created_at, updated_at)
    VALUES ($1, 2, $2, now(), now())`,
    [spotId, LONG_REVIEW_TEXT],
  );
  await openApp({ name: 'SpotDetail', params: { spotId } });
  await captureScreen('reviews-spot-rating');
  await scrollToText(t('reviews.title'));
  await captureScreen('reviews-section');
  await pressControl(t('reviews.seeAll'));
  await captureScreen('reviews-list');
  await pressControl(menuName);
  await captureScreen('reviews-menu');
  await pressControl(t('reviews.menu.report'));
  await captureScreen('reviews-report');
  await pressControl(t('common.close'));
  await pressControl(menuName);
  await pressControl(t('reviews.menu.block'));
  await page.getByText(t('reviews.blocked.undo')).waitFor();
  await captureScreen('reviews-author-blocked');
  await openApp({ name: 'BlockedAuthors' });
  await captureScreen('reviews-blocked-authors');
};

export const writing: Scenario = async ({
  t,
  page,
  server,
  signIn,
  openApp,
  pressControl,
  scrollToText,
  captureScreen,
}) => {
  await signIn('empty');
  await server.pool.query('DELETE FROM reviews');
  await openApp({ name: 'SpotDetail', params: { spotId } });
  await scrollToText(t('reviews.title'));
  await captureScreen('reviews-empty');
  await pressControl(t('reviews.write'));
  await pressControl(t('reviews.editor.post'));
  await captureScreen('reviews-editor-invalid');
  await pressControl(t('reviews.stars', { count: 4 }), 'radio');
  await page
    .getByLabel(t('reviews.editor.text'))
    .fill('Calm and clear, with a school of amberjack at the point.');
  await page.context().setOffline(true);
  await pressControl(t('reviews.editor.post'));
  await scrollToText(t('reviews.title'));
  await captureScreen('reviews-pending');
  await pressControl(t('reviews.edit'));
  await captureScreen('reviews-editor');
};
