import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fillFields,
  launchWithLogs,
  pickDate,
  saveDive,
} from './support/logbook-flow';
import { createLogInput, createPhotoInput } from './support/records';
import { pressControl, renderApp, restartApp } from './support/render-app';
import { setUpServerProcess } from './support/server-process';
import { signInDevice } from './support/sign-in-device';
import { createTestDevice } from './support/test-device';

const server = setUpServerProcess();

const NEW_LOG = { name: 'LogEditor', params: { spotId: 'kr-munseom' } };
const PHOTO = { mimeType: 'image/png' };
const VIDEO = { mimeType: 'video/mp4', durationS: 42 };

const findButton = name => screen.findByRole('button', { name });

async function openEditor(network = {}) {
  const device = await launchWithLogs(server, NEW_LOG);
  await act(async () => device.setNetwork(network));
  return device;
}

async function openPicker(sourceName) {
  await pressControl('Add photos or videos');
  await pressControl(sourceName);
}

async function attachFiles(device, files) {
  device.media.selectFiles(...files);
  await openPicker('Choose from library');
  await screen.findAllByRole('button', { name: /^Remove (photo|video)/ });
}

async function saveDiveWithFiles(device, files) {
  await fillFields({ 'Max depth': '18', 'Dive time': '45' });
  await attachFiles(device, files);
  await saveDive();
}

describe('uploads', () => {
  test('a photo saved in airplane mode is listed as pending, and uploads after reconnecting', async () => {
    const device = await openEditor({ isOnline: false });
    await saveDiveWithFiles(device, [PHOTO]);
    await restartApp(device, { route: { name: 'Logbook' } });
    await screen.findByLabelText('1 photo or video, Waiting to upload');

    await act(async () => device.setNetwork({ isOnline: true }));

    expect(
      await screen.findByLabelText('1 photo or video, Uploaded'),
    ).toBeOnTheScreen();
  });

  test('a failed upload is retried from Log Detail', async () => {
    const device = await openEditor();
    const uploadFile = jest.spyOn(device.services.media, 'uploadFile');
    uploadFile.mockRejectedValue(new Error('Connection reset'));
    await saveDiveWithFiles(device, [PHOTO]);
    await findButton('Photo 1, Upload failed');
    uploadFile.mockRestore();

    await pressControl('Try again');

    expect(await findButton('Photo 1, Uploaded')).toBeOnTheScreen();
  });

  test('an upload shows its progress', async () => {
    const device = await openEditor();
    device.services.media.uploadFile = ({ onProgress }) =>
      new Promise(() => onProgress(0.4));

    await saveDiveWithFiles(device, [VIDEO]);

    expect(await findButton('Video 1, Uploading')).toHaveTextContent(/40%/);
  });

  test('a file that the server refuses is marked as not accepted', async () => {
    const device = await openEditor();

    await saveDiveWithFiles(device, [{ content: Buffer.from('corrupt') }]);

    expect(await findButton('Photo 1, File not accepted')).toBeOnTheScreen();
  });

  test('the Wi-Fi setting holds an upload on mobile data', async () => {
    const device = await launchWithLogs(server, { name: 'Settings' });
    const wifiSwitch = await screen.findByLabelText('Upload on Wi-Fi only');
    fireEvent(wifiSwitch, 'valueChange', true);
    await act(async () => device.setNetwork({ isWifi: false }));
    await restartApp(device, { route: NEW_LOG });

    await saveDiveWithFiles(device, [PHOTO]);

    expect(await findButton('Photo 1, Waiting for Wi-Fi')).toBeOnTheScreen();
  });

  test('a photo that another phone has not uploaded says where it is', async () => {
    const log = createLogInput();
    const route = { name: 'LogDetail', params: { logId: log.id } };
    const device = createTestDevice({ serverUrl: server.url });
    await signInDevice(device, server, {
      records: { diveLog: [log], mediaItem: [createPhotoInput(log.id)] },
    });

    await renderApp(device, { route });

    expect(
      await findButton('Photo 1, Still on your other phone'),
    ).toBeOnTheScreen();
  });

  test('signing out asks first while a file exists only on this phone', async () => {
    const device = await openEditor();
    device.services.media.uploadFile = () => new Promise(() => {});
    await saveDiveWithFiles(device, [PHOTO]);
    await findButton('Photo 1, Uploading');
    await restartApp(device, { route: { name: 'Settings' } });

    await pressControl(/Sign out/);

    expect(
      await screen.findByText(/1 change is only on this phone/),
    ).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  test('keeps an attached photo when the app is killed', async () => {
    const device = await openEditor();
    await attachFiles(device, [PHOTO]);

    await restartApp(device, { route: NEW_LOG });

    expect(await findButton('Photo 1')).toBeOnTheScreen();
  });

  test('explains why a video of 61 s is left out', async () => {
    const device = await openEditor();

    await attachFiles(device, [{ ...VIDEO, durationS: 61 }, PHOTO]);

    expect(await screen.findByText(/Videos over 60 seconds/)).toBeOnTheScreen();
  });

  test('stops adding at ten items', async () => {
    const device = await openEditor();

    await attachFiles(device, Array(11).fill(PHOTO));

    await screen.findByText(/^10 of 10/);
    expect(screen.queryByLabelText('Add photos or videos')).toBeNull();
  });

  test('links to Settings when the camera is denied', async () => {
    const device = await openEditor();
    device.media.pickerResult = { status: 'cameraDenied' };
    await openPicker('Take a photo');
    await screen.findByText(/needs camera access/);

    await pressControl('Open Settings');

    expect(device.calls.systemSettingsOpenCount).toBe(1);
  });

  test('removes a saved photo', async () => {
    const device = await openEditor({ isOnline: false });
    await saveDiveWithFiles(device, [PHOTO]);

    await pressControl('Edit');
    await pressControl('Remove photo 1');
    await saveDive();

    expect(screen.queryByText('Photos and videos')).toBeNull();
  });
});

describe('deleting a log that has an unfinished edit', () => {
  async function deleteLogWithDraft() {
    const log = createLogInput();
    const params = { logId: log.id };
    const device = await launchWithLogs(server, { name: 'LogEditor', params }, [
      log,
    ]);
    await attachFiles(device, [PHOTO]);
    await restartApp(device, { route: { name: 'Logbook' } });
    await pressControl('Dive #1');
    await pressControl('Delete dive');
    await pressControl('Delete');
    await screen.findByText('No dives yet');
    return device;
  }

  test('deletes the files of that edit', async () => {
    const device = await deleteLogWithDraft();

    expect(device.media.files.size).toBe(0);
  });

  test('stops offering that edit', async () => {
    await deleteLogWithDraft();

    expect(screen.queryByText('You have an unfinished log.')).toBeNull();
  });
});

describe('the editor of a rejected log', () => {
  beforeEach(() => {
    const log = createLogInput({ dateTime: '2999-01-01T10:00' });
    const params = { logId: log.id, isSyncError: true };
    return launchWithLogs(server, { name: 'LogEditor', params }, [log], {
      mediaItem: [createPhotoInput(log.id)],
    });
  });

  test('shows its photo', async () => {
    expect(await findButton('Photo 1')).toBeOnTheScreen();
  });

  test('removes its photo', async () => {
    await pressControl('Remove photo 1');
    await pickDate('2026-03-01');
    await saveDive();

    expect(screen.queryByText('Photos and videos')).toBeNull();
  });
});

describe('the viewer', () => {
  test('moves to the next item and plays it from the phone', async () => {
    const device = await openEditor({ isOnline: false });
    await saveDiveWithFiles(device, [PHOTO, VIDEO]);

    await pressControl(/^Photo 1/);
    await pressControl('Next');
    await pressControl('Play video');

    expect(screen.getByTestId('video-player').props.source.uri).toMatch(
      /^file:.+\.mp4$/,
    );
  });

  test('offers a retry when playback fails', async () => {
    const device = await openEditor();
    await attachFiles(device, [VIDEO]);
    await pressControl('Video 1');
    await pressControl('Play video');

    fireEvent(screen.getByTestId('video-player'), 'error');
    await pressControl('Try again');

    expect(screen.getByTestId('video-player')).toBeOnTheScreen();
  });
});
