import type { Position } from '@sumbi/models/geo';
import type { MapRegion } from '@sumbi/models/map';
import type { ComponentType, ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { DateTimePickerProps } from './DateTimeDialog';
import type { VideoPlayerProps, VideoPosterProps } from './video-components';

export interface MapMarker {
  /** Must change whenever `content` does: the native map keeps a bitmap of it. */
  key: string;
  position: Position;
  content: ReactElement;
  width: number;
  height: number;
  /** The point of `content` that lies on `position`. */
  anchor: 'center' | 'bottom';
  accessibilityLabel: string;
  onPress?(): void;
}

export interface MapViewHandle {
  /** A call before the map is ready takes effect once it is. */
  animateToRegion(region: MapRegion): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialRegion: MapRegion;
  markers: MapMarker[];
  /** False for a static map inside a scrolling page. */
  isInteractive: boolean;
  /** Called when a pan, zoom or animation ends, and once the map has its first layout. */
  onRegionChange?(region: MapRegion): void;
  /** Called for a press outside every marker. */
  onPress?(position: Position): void;
  style?: StyleProp<ViewStyle>;
}

/** Views backed by native-only libraries. The entry point passes in an implementation. */
export interface NativeComponents {
  /** Undefined where no map can be shown: an Android build without a Maps key. */
  MapView: ComponentType<MapViewProps> | undefined;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  VideoPoster: ComponentType<VideoPosterProps>;
}
