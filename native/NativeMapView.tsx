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
  convertFromBoundingBox,
  convertFromNativeRegion,
  convertToNativeRegion,
} from './map-region';
import { NativeMapMarker } from './NativeMapMarker';

const ANIMATION_DURATION_MS = 400;
const REGION_EVENT_TIMEOUT_MS = 600;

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
  const [unreportedRegion, setUnreportedRegion] = useState<MapRegion>();
  const [isMapLoaded, setIsMapLoaded] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  const durationMs = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  // Google Maps can load before its layout, and then throws when fitted to a region.
  const isReady = isMapLoaded && hasSize;

  function handleRegionChange(region: MapRegion) {
    setUnreportedRegion(undefined);
    onRegionChange?.(region);
  }

  function animateToRegion(region: MapRegion) {
    if (isReady) {
      mapRef.current?.animateToRegion(
        convertToNativeRegion(region),
        durationMs,
      );
      setUnreportedRegion(region);
    } else {
      pendingRegionRef.current = region;
    }
  }
  useImperativeHandle(ref, () => ({ animateToRegion }));

  const reportVisibleRegion = useEffectEvent(() => {
    // This rejects if the map has unmounted.
    mapRef.current
      ?.getMapBoundaries()
      .then(
        boundingBox => handleRegionChange(convertFromBoundingBox(boundingBox)),
        noop,
      );
  });

  const handleReady = useEffectEvent(() => {
    if (pendingRegionRef.current) {
      animateToRegion(pendingRegionRef.current);
      pendingRegionRef.current = undefined;
    } else {
      // Apple Maps may emit no event for the initial region.
      reportVisibleRegion();
    }
  });
  useEffect(() => {
    if (isReady) {
      handleReady();
    }
  }, [isReady]);

  // Apple Maps does not animate to a distant region, and react-native-maps then drops the event.
  useEffect(() => {
    if (unreportedRegion) {
      const timer = setTimeout(
        () => reportVisibleRegion(),
        REGION_EVENT_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [unreportedRegion]);

  return (
    <View style={[style, !isInteractive && styles.static]}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={convertToNativeRegion(initialRegion)}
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
          handleRegionChange(convertFromNativeRegion(region))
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
