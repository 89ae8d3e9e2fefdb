import { createRegionAround, type MapRegion } from '@sumbi/models/map';
import { HOUR_MS } from '@sumbi/models/time';
import type { Scenario, ScenarioContext } from '../scenario';

/** The map follows a search after a debounce. */
const MAP_UPDATE_MS = 1000;
const EAST_ASIA = { lat: 29, lon: 130, latDelta: 24, lonDelta: 24 };
const GOZO = createRegionAround({ lat: 36.0531, lon: 14.1887 }, 0.05);

async function openMap({ page, openApp }: ScenarioContext, region: MapRegion) {
  await page.addInitScript(
    json => localStorage.setItem('exploreRegion', json),
    JSON.stringify(region),
  );
  await openApp({ name: 'Explore' });
  await page.getByText('Sample data').waitFor();
}

export const map: Scenario = async context => {
  const { page, t, pressControl, captureScreen } = context;
  await openMap(context, EAST_ASIA);
  await captureScreen('explore-map');
  await pressControl(t('explore.location.locate'));
  await captureScreen('explore-map-located');
  await page.getByRole('searchbox').fill('fiji');
  await page.waitForTimeout(MAP_UPDATE_MS);
  await captureScreen('explore-map-search');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen('explore-map-empty');
};

export const cluster: Scenario = async context => {
  const { t, pressControl, captureScreen } = context;
  await openMap(context, GOZO);
  await pressControl(t('explore.map.cluster', { spotCount: 2 }));
  await captureScreen('explore-cluster-sheet');
};

export const list: Scenario = async context => {
  const { page, t, openApp, pressControl, captureScreen } = context;
  await openApp({ name: 'Explore' });
  await pressControl(t('explore.showList'));
  await captureScreen('explore-list');
  await page.getByRole('searchbox').fill('hammerhead');
  await captureScreen('explore-list-species');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen('explore-list-empty');
  await pressControl(t('explore.empty.clear'));
  await pressControl(t('explore.sort.distance'));
  await captureScreen('explore-sort');
};

export const filters: Scenario = async context => {
  const { page, t, openApp, pressControl, captureScreen } = context;
  await openApp({ name: 'Explore' });
  await pressControl(t('explore.showList'));
  await pressControl(t('explore.filters.title'));
  await pressControl(t('catalog.activities.snorkel'), 'checkbox');
  await pressControl(t('catalog.difficulties.beginner'), 'checkbox');
  const thumb = (await page.getByRole('slider').nth(1).boundingBox())!;
  const thumbY = thumb.y + thumb.height / 2;
  await page.mouse.move(thumb.x + thumb.width / 2, thumbY);
  await page.mouse.down();
  await page.mouse.move(thumb.x / 2, thumbY, { steps: 4 });
  await page.mouse.up();
  await captureScreen('explore-filters');
  await pressControl(t('common.close'));
  await captureScreen('explore-list-filtered');
};

export const offlineWithoutLocation: Scenario = async context => {
  const { page, t, openApp, pressControl, captureScreen } = context;
  await page.route('**/v1/**', route => route.abort());
  await openApp({ name: 'Explore' }, { position: 'denied' });
  await captureScreen('explore-map-offline');
  await pressControl(t('explore.location.locate'));
  await captureScreen('explore-location-denied');
  await pressControl(t('common.cancel'));
  await pressControl(t('explore.showList'));
  await captureScreen('explore-list-offline');
};

export const outdated: Scenario = async context => {
  const { page, t, pressControl, captureScreen } = context;
  await openMap(context, EAST_ASIA);
  await page.route('**/v1/**', route => route.abort());
  await page.clock.setSystemTime(Date.now() + 5 * HOUR_MS);
  await openMap(context, EAST_ASIA);
  await captureScreen('explore-map-outdated');
  await pressControl(t('explore.showList'));
  await captureScreen('explore-list-outdated');
};
