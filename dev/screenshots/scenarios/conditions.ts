import {
  conditionsListSchema,
  type ConditionsSummary,
} from '@sumbi/models/conditions';
import { DAY_MS } from '@sumbi/models/time';
import { maxBy, noop } from 'es-toolkit';
import type { AppRoute } from '../../navigation-state';
import type { Scenario, ScenarioContext } from '../scenario';

const API_PATTERN = '**/v1/**';

function getSpotRoute(spotId = 'jp-cape-maeda-blue-cave'): AppRoute {
  return { name: 'SpotDetail', params: { spotId } };
}

async function openLoadedSpot(
  { page, t, openApp }: ScenarioContext,
  spotId?: string,
) {
  await openApp(getSpotRoute(spotId));
  await page.getByText(t('conditions.forecast.maxWind')).waitFor();
}

async function fetchSummaries({
  server,
}: ScenarioContext): Promise<ConditionsSummary[]> {
  const response = await fetch(`${server.url}/v1/conditions`);
  return conditionsListSchema.parse(await response.json()).items;
}

async function captureForecast(
  { t, scrollToText, captureScreen }: ScenarioContext,
  name: string,
) {
  await scrollToText(t('conditions.forecast.title'));
  await captureScreen(name);
}

export const current: Scenario = async context => {
  const { t, pressControl, captureScreen } = context;
  await openLoadedSpot(context);
  await captureScreen('conditions');
  await captureForecast(context, 'conditions-forecast');
  await pressControl(t('conditions.explanation.title'));
  await captureScreen('conditions-explanation');
};

export const roughSea: Scenario = async context => {
  const roughestSummary = maxBy(
    await fetchSummaries(context),
    summary => summary.waveHeightM ?? 0,
  );
  await openLoadedSpot(context, roughestSummary?.spotId);
  await context.captureScreen('conditions-rough');
  await captureForecast(context, 'conditions-rough-forecast');
};

export const inland: Scenario = async context => {
  const inlandSummary = (await fetchSummaries(context)).find(
    summary => summary.waveHeightM === null,
  );
  await openLoadedSpot(context, inlandSummary?.spotId);
  await context.captureScreen('conditions-inland');
};

export const offline: Scenario = async context => {
  const { page, openApp, captureScreen } = context;
  await openLoadedSpot(context);
  await page.route(API_PATTERN, route => route.abort());
  await page.clock.setSystemTime(Date.now() + 2 * DAY_MS);
  await openApp(getSpotRoute());
  await captureScreen('conditions-offline');
};

export const unavailable: Scenario = async ({
  page,
  openApp,
  captureScreen,
}) => {
  await page.route(API_PATTERN, route => route.abort());
  await openApp(getSpotRoute());
  await captureScreen('conditions-unavailable');

  await page.route(API_PATTERN, noop);
  await page.reload();
  await page.getByRole('progressbar').first().waitFor();
  await captureScreen('conditions-loading');
};
