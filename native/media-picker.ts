import { MAX_VIDEO_DURATION_S } from '@sumbi/models/records';
import { delay } from 'es-toolkit';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PickedFile, PickerResult, PickerSource } from '../services/media';

// A quality below 1 makes both platforms convert HEIC, which the server cannot read, to JPEG.
const PHOTO_OPTIONS = {
  quality: 0.9,
  maxWidth: 4096,
  maxHeight: 4096,
} as const;
const MODAL_DISMISSAL_DELAY_MS = 250;

function convertAsset({ uri, type, fileSize, duration }: Asset): PickedFile {
  return {
    uri: uri!,
    mimeType: type === 'image/jpg' ? 'image/jpeg' : type ?? '',
    // iOS omits the size of a photo that it failed to download from iCloud.
    sizeBytes: fileSize ?? 0,
    durationS: duration ?? null,
  };
}

function convertResponse(
  { assets = [], errorCode, errorMessage }: ImagePickerResponse,
  deniedStatus: 'libraryDenied' | 'cameraDenied',
): PickerResult {
  switch (errorCode) {
    case undefined:
      return { status: 'picked', files: assets.map(convertAsset) };
    case 'permission':
      return { status: deniedStatus };
    case 'camera_unavailable':
      return { status: 'cameraUnavailable' };
    case 'others':
      throw new Error(`The picker failed: ${errorMessage ?? 'no message'}`);
  }
}

async function pickFromLibrary(maxCount: number): Promise<PickerResult> {
  const response = await launchImageLibrary({
    ...PHOTO_OPTIONS,
    mediaType: 'mixed',
    selectionLimit: maxCount,
    // Otherwise iOS transcodes each video first, with no progress indicator.
    assetRepresentationMode: 'current',
  });
  return convertResponse(response, 'libraryDenied');
}

async function captureFile(
  mediaType: 'photo' | 'video',
): Promise<PickerResult> {
  // Without the permission iOS opens a black camera and reports no error.
  // Android delegates to the camera app, which needs no permission from this one.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission === RESULTS.UNAVAILABLE) {
      return { status: 'cameraUnavailable' };
    }
    if (permission !== RESULTS.GRANTED) {
      return { status: 'cameraDenied' };
    }
  }
  const response = await launchCamera({
    ...PHOTO_OPTIONS,
    mediaType,
    durationLimit: MAX_VIDEO_DURATION_S,
    presentationStyle: 'fullScreen',
  });
  return convertResponse(response, 'cameraDenied');
}

export async function pickFiles(
  source: PickerSource,
  maxCount: number,
): Promise<PickerResult> {
  // iOS presents the picker on the topmost view controller. If that is the modal of
  // a sheet that has just closed, the picker is dismissed with it and never responds.
  await delay(MODAL_DISMISSAL_DELAY_MS);
  return source === 'library'
    ? pickFromLibrary(maxCount)
    : captureFile(source === 'photoCamera' ? 'photo' : 'video');
}
