import { Platform } from 'react-native';
import type { NativeComponents } from '../components/common/native-components';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeMapView } from './NativeMapView';
import { NativeVideoPlayer, NativeVideoPoster } from './NativeVideo';

export function createNativeComponents(
  googleMapsApiKey: string | undefined,
): NativeComponents {
  // Google Maps crashes the app without a key. iOS uses Apple Maps, which needs none.
  const canShowMap = Platform.OS === 'ios' || Boolean(googleMapsApiKey);
  return {
    DateTimePicker: NativeDateTimePicker,
    MapView: canShowMap ? NativeMapView : undefined,
    VideoPlayer: NativeVideoPlayer,
    VideoPoster: NativeVideoPoster,
  };
}
