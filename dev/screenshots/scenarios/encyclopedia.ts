import type { Scenario } from '../scenario';

export const guest: Scenario = async ({
  page,
  t,
  openApp,
  pressControl,
  scrollToText,
  captureScreen,
}) => {
  await openApp({ name: 'Encyclopedia' });
  await captureScreen('encyclopedia-guest');
  await page.getByRole('searchbox').fill('kraken');
  await captureScreen('encyclopedia-no-matches');
  await pressControl(t('encyclopedia.noMatches.showAll'));
  await pressControl(t('encyclopedia.sort.title'));
  await captureScreen('encyclopedia-sort');

  await openApp({
    name: 'SpeciesDetail',
    params: { speciesId: 'red-lionfish' },
  });
  await captureScreen('species-detail-guest');
  await scrollToText(t('encyclopedia.spots.title'));
  await captureScreen('species-detail-spots');
  await pressControl(t('encyclopedia.spots.showOnMap'));
  await captureScreen('species-on-map');
};

export const collected: Scenario = async ({
  page,
  pressControl,
  t,
  signIn,
  openApp,
  scrollToText,
  captureScreen,
}) => {
  await signIn('sample');
  await openApp({ name: 'Collection' });
  await page.getByText(t('encyclopedia.collection.sightings')).waitFor();
  await captureScreen('collection');
  await openApp({ name: 'Encyclopedia' });
  await captureScreen('encyclopedia');
  await pressControl(t('encyclopedia.categories.cephalopod'), 'radio');
  await captureScreen('encyclopedia-category');
  await openApp({
    name: 'SpeciesDetail',
    params: { speciesId: 'green-turtle' },
  });
  await captureScreen('species-detail');
  await scrollToText(t('encyclopedia.sightings.title'));
  await captureScreen('species-detail-sightings');
};

export const empty: Scenario = async ({
  page,
  t,
  signIn,
  openApp,
  pressControl,
  scrollToText,
  captureScreen,
}) => {
  await signIn('empty');
  await openApp({ name: 'Collection' });
  await page.getByText(t('encyclopedia.collection.empty.title')).waitFor();
  await captureScreen('collection-empty');
  await pressControl(t('encyclopedia.open'));
  await captureScreen('encyclopedia-uncollected');
  await openApp({
    name: 'SpeciesDetail',
    params: { speciesId: 'whale-shark' },
  });
  await pressControl(t('encyclopedia.sightings.mark'));
  await captureScreen('unlock-toast');
  await scrollToText(t('encyclopedia.category'));
  await captureScreen('species-detail-marked');
};
