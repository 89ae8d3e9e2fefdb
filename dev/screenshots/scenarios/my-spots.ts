import { JEJU_MY_SPOT_ID } from '../../sample-data/spots';
import type { Scenario } from '../scenario';

export const browse: Scenario = async ({
  page,
  t,
  signIn,
  openApp,
  pressControl,
  scrollToText,
  captureScreen,
}) => {
  await signIn('sample');
  await openApp({ name: 'MySpots' });
  // The scores load in the order of the rows.
  await page.getByRole('button', { name: /Bomok.*°C/ }).waitFor();
  await captureScreen('my-spots');
  await pressControl('Unnamed pinnacle');
  await captureScreen('my-spot-without-position');
  await openApp({ name: 'MySpotDetail', params: { spotId: JEJU_MY_SPOT_ID } });
  await page.getByText(t('conditions.forecast.title')).waitFor();
  await captureScreen('my-spot');
  await scrollToText(t('mySpots.editor.notes'));
  await captureScreen('my-spot-dives');
  await pressControl(t('mySpots.detail.delete'));
  await captureScreen('my-spot-delete');
};

export const create: Scenario = async ({
  page,
  t,
  signIn,
  openApp,
  pressControl,
  captureScreen,
}) => {
  const fillField = (name: string, text: string) =>
    page.getByRole('textbox', { name }).fill(text);

  await signIn('empty');
  await openApp({ name: 'MySpots' });
  await page.getByText(t('mySpots.list.emptyTitle')).waitFor();
  await captureScreen('my-spots-empty');
  await pressControl(t('mySpots.add'));
  await captureScreen('my-spot-editor');
  await fillField(t('mySpots.position.label'), '33,5,126');
  await pressControl(t('common.save'));
  await captureScreen('my-spot-editor-errors');
  await fillField(t('mySpots.editor.name'), 'Seogwipo harbour wall');
  await fillField(t('mySpots.position.label'), "33°13.9'N 126°34.2'E");
  await pressControl(t('mySpots.position.chooseOnMap'));
  await captureScreen('my-spot-position-picker');
  await pressControl(t('common.back'));
  await captureScreen('my-spot-editor-filled');
  await pressControl(t('mySpots.country.label'));
  await captureScreen('my-spot-country-picker');
};

export const explore: Scenario = async ({
  page,
  t,
  signIn,
  openApp,
  pressControl,
  captureScreen,
}) => {
  await signIn('sample');
  await openApp({ name: 'Explore' });
  const name = 'Onna house reef';
  await pressControl(t('explore.showList'));
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name }).waitFor();
  await captureScreen('my-spot-search');
  await pressControl(t('explore.showMap'));
  await page.getByLabel(t('mySpots.pinLabel', { name })).waitFor();
  await captureScreen('my-spot-pin');
};
