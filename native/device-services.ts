import Clipboard from '@react-native-clipboard/clipboard';
import axios from 'axios';
import { uuid } from 'expo-modules-core';
import { Linking } from 'react-native';
import { getBuildNumber, getVersion } from 'react-native-device-info';
import HapticFeedback from 'react-native-haptic-feedback';
import type { DeviceServices } from '../services/device-services';
import { reportError } from './crash-reporter';
import { deleteExportedFiles, documentService } from './documents';
import { subscribeToForeground } from './foreground';
import { openKeyValueStorage } from './key-value-storage';
import { getDeviceLocale } from './locale';
import { createLocationService } from './location';
import { createMediaServices } from './media-services';
import { subscribeToNetwork } from './network';
import { createTokenStorage } from './token-storage';

export async function createDeviceServices(
  apiUrl: string,
): Promise<DeviceServices> {
  deleteExportedFiles().catch(reportError);
  const keyValueStorage = await openKeyValueStorage();
  return {
    httpClient: axios.create({ baseURL: apiUrl }),
    keyValueStorage,
    tokenStorage: createTokenStorage(keyValueStorage),
    location: createLocationService(),
    documents: documentService,
    media: createMediaServices(),
    locale: getDeviceLocale(),
    appVersion: `${getVersion()} (${getBuildNumber()})`,
    subscribeToNetwork,
    subscribeToForeground,
    createUuid: () => uuid.v4(),
    copyText: text => Clipboard.setString(text),
    openUrl: url => Linking.openURL(url).catch(reportError),
    openSystemSettings: () => Linking.openSettings().catch(reportError),
    triggerSuccessHaptic: () => HapticFeedback.trigger('notificationSuccess'),
    reportError,
  };
}
