import { getSampleId } from '../../sample-data';
import { renderSamplePhoto } from '../../sample-photos';
import { createSyntheticVideo } from '../../synthetic-video';
import type { Scenario, ScenarioContext } from '../scenario';

const LOG_PARAMETERS = { logId: getSampleId(48) };
const UPLOAD_URL = '**/v1/media/*/content';

async function createPhotoFile(speciesId: string, sceneIndex: number) {
  const buffer = await renderSamplePhoto(speciesId, sceneIndex);
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

async function createVideoFile(durationS: number) {
  const buffer = await createSyntheticVideo({ durationS });
  return { name: 'video.mp4', mimeType: 'video/mp4', buffer };
}

/** Adds two photos, a video, and a video that is too long. */
async function attachFiles({ t, page, pressControl }: ScenarioContext) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(t('media.addTitle'));
  await pressControl(t('media.sources.library'));
  const files = await Promise.all([
    createPhotoFile('green-turtle', 0),
    createPhotoFile('reef-manta-ray', 2),
    createVideoFile(42),
    createVideoFile(75),
  ]);
  await (await fileChooser).setFiles(files);
  await page.getByText('0:42').waitFor();
}

export const field: Scenario = async context => {
  const { t, signIn, openApp, pressControl, scrollToText, captureScreen } =
    context;
  await signIn('sample');
  await openApp(
    { name: 'LogDetail', params: LOG_PARAMETERS },
    { camera: 'denied' },
  );
  await pressControl(t('common.edit'));
  await pressControl(t('media.addTitle'));
  await captureScreen('media-sources');
  await pressControl(t('media.sources.photoCamera'));
  await scrollToText(t('media.errors.cameraDenied'));
  await scrollToText(t('media.title'));
  await captureScreen('media-camera-denied');
  await attachFiles(context);
  await scrollToText(t('media.title'));
  await captureScreen('media-field');
};

export const uploads: Scenario = async context => {
  const {
    t,
    page,
    signIn,
    openApp,
    pressControl,
    scrollToText,
    captureScreen,
  } = context;
  await signIn('sample');
  await openApp({ name: 'LogDetail', params: LOG_PARAMETERS });
  await pressControl(t('common.edit'));
  await attachFiles(context);
  await page.context().setOffline(true);
  await pressControl(t('common.save'));
  await scrollToText(t('media.notices.pending'));
  await captureScreen('media-pending');

  await page.route(UPLOAD_URL, route => route.abort());
  await page.context().setOffline(false);
  await scrollToText(t('media.notices.failed'));
  await captureScreen('media-failed');

  // A request that gets no response stays in progress.
  await page.route(UPLOAD_URL, () => {});
  await pressControl(t('common.retry'));
  await captureScreen('media-uploading');

  await pressControl(t('media.names.photo', { position: 5 }));
  await captureScreen('media-viewer');
  await pressControl(t('media.viewer.next'));
  await captureScreen('media-viewer-video');
  await pressControl(t('media.viewer.play'));
  await captureScreen('media-viewer-failed');
};
