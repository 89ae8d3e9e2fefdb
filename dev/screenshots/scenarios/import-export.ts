import { createSubsurfaceFile } from '../../sample-data/subsurface-file';
import type { Scenario, ScenarioContext } from '../scenario';

const TABLE = `My dives
Date;Time;Site;Max depth;Duration;Water temp (°C);Dived with;Tank
03/04/2019;09:10;Blue Corner;27,5;52;29;Club trip;80
03/04/2019;12:40;German Channel;19;61;29;Club trip
04/04/2019;09:05;Resort house reef;12,4;58;84;Club trip
05/04/2019;10:00;Blue Holes;about 30;44;28;Club trip
10/08/2019;11:30;문섬;21;41;24;
`;

async function chooseFile(
  { page, t, pressControl }: ScenarioContext,
  name: string,
  buffer: Buffer,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(t('importExport.import.chooseFile'));
  await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer });
}

export const table: Scenario = async context => {
  const { page, t, signIn, openApp, pressControl, captureScreen } = context;
  await signIn('sample');
  await openApp({ name: 'ImportExport' });
  await page
    .getByText(t('importExport.syncIncomplete'))
    .waitFor({ state: 'hidden' });
  await captureScreen('import-export');
  await chooseFile(context, 'Palau and Jeju 2019.csv', Buffer.from(TABLE));
  await page.getByText(t('importExport.columns.title')).waitFor();
  await captureScreen('import-columns');
  await pressControl('Dived with');
  await captureScreen('import-column-sheet');
  await pressControl(t('importExport.fields.buddy'), 'radio');
  // The sheet hides the questions until it has closed.
  await page.getByRole('radiogroup').first().waitFor();
  for (const question of await page.getByRole('radiogroup').all()) {
    await question.getByRole('radio').first().click();
  }
  await pressControl(t('importExport.columns.continue'));
  await pressControl(t('importExport.preview.errors.label'), 'tab');
  await captureScreen('import-problems');
  await pressControl(t('importExport.preview.newDives.label'), 'tab');
  await captureScreen('import-preview');
  await pressControl(t('importExport.preview.save', { count: 4 }));
  await page.getByText(t('importExport.lastImport', { count: 4 })).waitFor();
  await captureScreen('import-done');
  await pressControl(t('importExport.undo.action'));
  await captureScreen('import-undo');
};

export const files: Scenario = async context => {
  const { page, t, signIn, openApp, captureScreen } = context;
  await signIn('empty');
  await openApp({ name: 'ImportExport' });
  await chooseFile(context, 'dives.csv', Buffer.from(TABLE, 'latin1'));
  await page.getByText(t('importExport.fileErrors.notUtf8')).waitFor();
  await captureScreen('import-file-error');
  await chooseFile(
    context,
    'dives.ssrf',
    Buffer.from(createSubsurfaceFile(4500, 200)),
  );
  await page
    .getByRole('progressbar', { name: t('importExport.progress.reading') })
    .waitFor();
  await captureScreen('import-progress');
};
