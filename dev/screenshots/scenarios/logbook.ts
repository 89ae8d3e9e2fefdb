import type { Page } from 'playwright-core';
import { getSampleId } from '../../sample-data';
import type { Scenario } from '../scenario';

const enterText = (page: Page, label: string, text: string) =>
  page.getByRole('textbox', { name: label, exact: true }).fill(text);

export const empty: Scenario = async ({ signIn, openApp, captureScreen }) => {
  await openApp({ name: 'Logbook' });
  await captureScreen('logbook-guest');
  await signIn('empty');
  await openApp({ name: 'Logbook' });
  await captureScreen('logbook-empty');
};

export const list: Scenario = async context => {
  const { page, t, pressControl, captureScreen } = context;
  await context.signIn('sample');
  await context.openApp({ name: 'Logbook' });
  await page.getByRole('searchbox').waitFor();
  await captureScreen('logbook');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen('logbook-no-results');
  await pressControl(t('common.clearSearch'));
  await pressControl(t('logbook.views.spot'), 'radio');
  await captureScreen('logbook-by-spot');
  await pressControl(t('logbook.views.buddy'), 'radio');
  await pressControl('Sample Buddy A');
  await captureScreen('logbook-group');
};

export const detail: Scenario = async context => {
  const { t, openApp, pressControl, scrollToText, captureScreen } = context;
  await context.signIn('sample');
  await openApp({ name: 'LogDetail', params: { logId: getSampleId(48) } });
  await context.page.getByTestId('dive-schematic').waitFor();
  await captureScreen('log-detail');
  await scrollToText(t('logbook.fields.speciesIds'));
  await captureScreen('log-detail-species');
  await openApp({ name: 'LogDetail', params: { logId: getSampleId(43) } });
  await captureScreen('log-detail-profile');
  await pressControl(t('logbook.deletion.label'));
  await captureScreen('log-detail-delete');
};

export const editor: Scenario = async context => {
  const { page, t, openApp, pressControl, scrollToText, captureScreen } =
    context;
  await context.signIn('sample');
  await openApp({ name: 'Logbook' });
  await page.getByRole('searchbox').waitFor();
  await pressControl(t('logbook.logDive'));
  await captureScreen('log-editor');
  await pressControl(t('logbook.fields.spotId'));
  await captureScreen('log-editor-spot-picker');
  await page.getByRole('radio').first().click();

  await pressControl(t('logEditor.addSpecies'));
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await captureScreen('log-editor-species-picker');
  await pressControl(t('common.back'));
  await scrollToText(t('logbook.fields.speciesIds'));
  await captureScreen('log-editor-equipment');

  await enterText(page, t('logbook.fields.maxDepthM'), '15');
  await enterText(page, t('logbook.fields.avgDepthM'), '20');
  await scrollToText(t('logEditor.equipment'));
  await pressControl(t('logEditor.save'));
  await captureScreen('log-editor-errors');

  await openApp({ name: 'Logbook' });
  await captureScreen('logbook-draft');
  await pressControl(t('logbook.draft.continue'));
  await captureScreen('log-editor-draft');
};

export const offline: Scenario = async context => {
  const { page, t, pressControl, captureScreen } = context;
  await context.signIn('empty');
  await context.openApp({ name: 'Logbook' });
  await pressControl(t('logbook.logFirstDive'));
  await page.context().setOffline(true);
  await pressControl(t('logbook.fields.spotId'));
  await page.getByRole('radio').first().click();
  await enterText(page, t('logbook.fields.maxDepthM'), '18');
  await enterText(page, t('logbook.fields.durationMin'), '45');
  await pressControl(t('logEditor.save'));
  await captureScreen('log-detail-offline');
  await pressControl(t('common.back'));
  await captureScreen('logbook-offline');
};
