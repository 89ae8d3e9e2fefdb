import type { Scenario } from '../scenario';

const ULAANBAATAR = '47.92,106.92';

export const nearby: Scenario = async context => {
  const { page, t, openApp, pressControl, captureScreen } = context;
  await openApp({ name: 'Recommendations' });
  await captureScreen('recommendations-today');
  await page.getByRole('radio').nth(2).click();
  await captureScreen('recommendations-day');
  await pressControl(t('recommendations.tabs.season'), 'tab');
  await captureScreen('recommendations-season');
};

export const search: Scenario = async context => {
  const { page, t, openApp, pressControl, captureScreen } = context;
  await openApp({ name: 'Explore' });
  await page.getByRole('searchbox').fill('Okinawa');
  await pressControl(t('catalog.activities.snorkel'));
  await pressControl(t('common.today'));
  await pressControl('Okinawa', 'checkbox');
  await captureScreen('recommendations-search');
};

export const inland: Scenario = async ({ openApp, captureScreen }) => {
  await openApp({ name: 'Recommendations' }, { position: ULAANBAATAR });
  await captureScreen('recommendations-none-nearby');
};

export const offline: Scenario = async ({ page, openApp, captureScreen }) => {
  await page.route('**/v1/**', route => route.abort());
  await openApp({ name: 'Recommendations' }, { position: 'denied' });
  await captureScreen('recommendations-offline');
};
