import { memo, useState, type ComponentType } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAppStore, type MapViewProps } from '../common';
import { useOpenMySpot } from '../my-spots';
import { useOpenSpot } from '../spots';
import { ClusterSheet } from './ClusterSheet';
import { MapControls } from './MapControls';
import type { ExploreResults } from './use-explore-results';
import { useMapCamera } from './use-map-camera';
import { useMapMarkers } from './use-map-markers';
import { useMappedSpots, type MappedSpot } from './use-mapped-spots';

interface ExploreMapProps {
  MapView: ComponentType<MapViewProps>;
  results: ExploreResults;
  /** The map stays mounted behind the list, because a native map is slow to load. */
  isVisible: boolean;
}

function ExploreMapContent({ MapView, results, isVisible }: ExploreMapProps) {
  const setRegion = useAppStore('explore', state => state.setRegion);
  const openSpot = useOpenSpot();
  const openMySpot = useOpenMySpot();
  const [clusterSpots, setClusterSpots] = useState<MappedSpot[]>();
  const camera = useMapCamera(results);
  const spots = useMappedSpots(results, isVisible, camera.showSearchResults);
  const markers = useMapMarkers(spots, {
    onPressSpot: openSpot,
    onPressMySpot: openMySpot,
    onPressCluster: expansion =>
      expansion.type === 'zoom'
        ? camera.showRegion(expansion.region)
        : setClusterSpots(expansion.points),
  });

  return (
    <View
      aria-hidden={!isVisible}
      style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
    >
      <MapView
        ref={camera.mapRef}
        initialRegion={camera.initialRegion}
        isInteractive
        markers={markers}
        onRegionChange={setRegion}
        onPress={() => Keyboard.dismiss()}
        style={StyleSheet.absoluteFill}
      />
      {isVisible && (
        <MapControls
          results={results}
          onLocate={camera.showSurroundingRegion}
        />
      )}
      {clusterSpots && (
        <ClusterSheet
          spots={clusterSpots}
          onClose={() => setClusterSpots(undefined)}
        />
      )}
    </View>
  );
}

// In React 19.2, effect events never update in a component that is passed directly to `memo`.
export const ExploreMap = memo((props: ExploreMapProps) => (
  <ExploreMapContent {...props} />
));

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
