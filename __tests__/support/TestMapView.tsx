import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { Pressable, View } from 'react-native';

/**
 * Renders each marker as a button. A test reads the viewport from the `region` prop of
 * the view with test id "map", and fires `pan` (a region) or `pressPosition` on it.
 */
export function TestMapView({
  ref,
  initialRegion,
  markers,
  onRegionChange,
  onPress,
}) {
  const [region, setRegion] = useState(initialRegion);
  useImperativeHandle(ref, () => ({ animateToRegion: setRegion }), []);

  const reportRegion = useEffectEvent(newRegion => onRegionChange?.(newRegion));
  useEffect(() => {
    reportRegion(region);
  }, [region]);

  return (
    <View
      testID="map"
      region={region}
      onPan={setRegion}
      onPressPosition={onPress}
    >
      {markers.map(marker => (
        <Pressable
          key={marker.key}
          testID="map-marker"
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}
