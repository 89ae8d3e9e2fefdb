import type { Scenario } from '../scenario';

export const complete: Scenario = async context => {
  const { t, openApp, scrollToText, captureScreen } = context;
  const spotId = 'jp-cape-maeda-blue-cave';
  await openApp({ name: 'SpotDetail', params: { spotId } });
  await captureScreen('spot-detail');
  await scrollToText(t('spotDetail.about'));
  await captureScreen('spot-detail-about');
  await scrollToText(t('spotDetail.location'));
  await captureScreen('spot-detail-nearby');
};

export const closedOffline: Scenario = async context => {
  const { page, t, openApp, scrollToText, captureScreen } = context;
  await page.route('**/v1/**', route => route.abort());
  await page.clock.setSystemTime('2027-07-15T03:00Z');
  const spotId = 'th-koh-tachai-pinnacle';
  await openApp({ name: 'SpotDetail', params: { spotId } });
  await captureScreen('spot-detail-closed');
  await scrollToText(t('spotDetail.bestMonths'));
  await captureScreen('spot-detail-closed-months');
};

export const withdrawn: Scenario = async ({ openApp, captureScreen }) => {
  await openApp({ name: 'SpotDetail', params: { spotId: 'withdrawn-spot' } });
  await captureScreen('spot-detail-withdrawn');
};
