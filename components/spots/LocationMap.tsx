import type { Position } from '@sumbi/models/geo';
import { createRegionAround } from '@sumbi/models/map';
import { StyleSheet } from 'react-native';
import { RADII } from '../../stylesheets/theme';
import { useNativeComponents } from '../common';
import { createPinMarker } from './markers';

/** About 65 km: enough coastline to recognise the area. */
const LAT_DELTA = 0.6;

interface LocationMapProps {
  position: Position;
  /** Read by screen readers. */
  name: string;
}

/** A small static map with one pin. Renders nothing in a build without maps. */
export function LocationMap({ position, name }: LocationMapProps) {
  const { MapView } = useNativeComponents();
  if (!MapView) {
    return null;
  }
  const { lat, lon } = position;
  const id = `${lat},${lon}`;
  const marker = createPinMarker(
    { id, lat, lon },
    { icon: 'diving-scuba-mask' },
    { accessibilityLabel: name },
  );
  return (
    <MapView
      // A map ignores changes to its initial region.
      key={id}
      initialRegion={createRegionAround(position, LAT_DELTA)}
      isInteractive={false}
      markers={[marker]}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: 160, overflow: 'hidden', borderRadius: RADII.large },
});
