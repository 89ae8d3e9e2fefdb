import type { MapRegion } from '@sumbi/models/map';
import { noop } from 'es-toolkit';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import MapView from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapViewProps } from '../components/common/native-components';
import {
  fromBoundingBox,
  fromNativeRegion,
  toNativeRegion,
} from './map-region';
import { NativeMapMarker } from './NativeMapMarker';

const ANIMATION_DURATION_MS = 400;

export function NativeMapView({
  ref,
  initialRegion,
  markers,
  isInteractive,
  onRegionChange,
  onPress,
  style,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const pendingRegionRef = useRef<MapRegion>(undefined);
  const [isMapLoaded, setIsMapLoaded] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  const durationMs = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  // Google Maps can load before its layout, and then throws when fitted to a region.
  const isReady = isMapLoaded && hasSize;

  function animateToRegion(region: MapRegion) {
    if (isReady) {
      mapRef.current?.animateToRegion(toNativeRegion(region), durationMs);
    } else {
      pendingRegionRef.current = region;
    }
  }
  useImperativeHandle(ref, () => ({ animateToRegion }));

  const handleReady = useEffectEvent(() => {
    if (pendingRegionRef.current) {
      animateToRegion(pendingRegionRef.current);
      pendingRegionRef.current = undefined;
    }
    // Apple Maps may emit no event for the initial region. This rejects if the map has unmounted.
    mapRef.current
      ?.getMapBoundaries()
      .then(
        boundingBox => onRegionChange?.(fromBoundingBox(boundingBox)),
        noop,
      );
  });
  useEffect(() => {
    if (isReady) {
      handleReady();
    }
  }, [isReady]);

  return (
    <View style={[style, !isInteractive && styles.static]}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={toNativeRegion(initialRegion)}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        poiClickEnabled={false}
        rotateEnabled={false}
        scrollEnabled={isInteractive}
        toolbarEnabled={false}
        zoomEnabled={isInteractive}
        onLayout={({ nativeEvent: { layout } }) =>
          setHasSize(layout.width > 0 && layout.height > 0)
        }
        onMapReady={() => setIsMapLoaded(true)}
        onRegionChangeComplete={region =>
          onRegionChange?.(fromNativeRegion(region))
        }
        onPress={({ nativeEvent: { coordinate } }) =>
          onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
        }
      >
        {markers.map(marker => (
          <NativeMapMarker key={marker.key} marker={marker} />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ static: { pointerEvents: 'none' } });
