import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../components/common/native-components';

/** `tracksViewChanges` stays enabled: Android stops redrawing a marker once its layout is stable. */
export function NativeMapMarker({ marker }: { marker: MapMarker }) {
  const { position, width, height, onPress } = marker;
  const isCentered = marker.anchor === 'center';
  return (
    <Marker
      coordinate={{ latitude: position.lat, longitude: position.lon }}
      // Google Maps reads `anchor`; Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: isCentered ? 0.5 : 1 }}
      centerOffset={{ x: 0, y: isCentered ? 0 : -height / 2 }}
      stopPropagation
      onPress={() => onPress?.()}
    >
      {/* Android sizes the bitmap from this view, so it must not be flattened. */}
      <View
        collapsable={false}
        accessible
        accessibilityRole={onPress ? 'button' : 'image'}
        accessibilityLabel={marker.accessibilityLabel}
        style={{ width, height }}
      >
        {marker.content}
      </View>
    </Marker>
  );
}
