import type { ScoreStatus } from '@sumbi/models/conditions';
import { listStatusShares } from '@sumbi/models/explore';
import { createClusterIndex, type ClusterExpansion } from '@sumbi/models/map';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  useAppStore,
  useFormatter,
  type IconName,
  type MapMarker,
} from '../common';
import { getScoreColor, useConditionsText } from '../conditions';
import { createMySpotMarker } from '../my-spots';
import {
  createClusterMarker,
  createPinMarker,
  createUserMarker,
} from '../spots';
import { isMySpot, type MappedSpot } from './use-mapped-spots';

interface MarkerHandlers {
  onPressSpot(spotId: string): void;
  onPressMySpot(spotId: string): void;
  onPressCluster(expansion: ClusterExpansion<MappedSpot>): void;
}

/** Marks the statuses that the number alone would misrepresent. */
function getPinIcon(
  score: number | null,
  status: ScoreStatus,
): IconName | undefined {
  if (status === 'danger') {
    return 'alert-octagon';
  }
  if (score === null) {
    return 'diving-scuba-mask';
  }
  return status === 'stale' ? 'history' : undefined;
}

/** Returns the markers of the current viewport: the user's position, clusters and scored pins. */
export function useMapMarkers(
  spots: readonly MappedSpot[],
  { onPressSpot, onPressMySpot, onPressCluster }: MarkerHandlers,
): MapMarker[] {
  const { t } = useTranslation();
  const { localizeText } = useFormatter();
  const { describeScore } = useConditionsText();
  const { width } = useWindowDimensions();
  const region = useAppStore('explore', state => state.region);
  const userPosition = useAppStore('location', state => state.position);
  const views = useAppStore('conditions', state => state.viewsBySpotId);

  const index = useMemo(() => createClusterIndex(spots), [spots]);
  const { points, clusters } = useMemo(
    () => index.getFeatures(region, width),
    [index, region, width],
  );

  const userMarkers = userPosition
    ? [createUserMarker(userPosition, t('explore.map.userPosition'))]
    : [];
  const clusterMarkers = clusters.map(cluster =>
    createClusterMarker(cluster, listStatusShares(cluster.points, views), {
      accessibilityLabel: t('explore.map.cluster', {
        spotCount: cluster.points.length,
      }),
      onPress: () => onPressCluster(index.expandCluster(cluster)),
    }),
  );
  const pinMarkers = points.map(spot => {
    if (isMySpot(spot)) {
      return createMySpotMarker(spot, {
        accessibilityLabel: t('mySpots.pinLabel', { name: spot.name }),
        onPress: () => onPressMySpot(spot.id),
      });
    }
    const { score = null, status = 'unscored' } = views.get(spot.id) ?? {};
    const name = localizeText(spot.name);
    return createPinMarker(
      spot,
      {
        fill: getScoreColor(status),
        icon: getPinIcon(score, status),
        label: score?.toString(),
      },
      {
        accessibilityLabel: `${name}, ${describeScore(score, status)}`,
        onPress: () => onPressSpot(spot.id),
      },
    );
  });
  return [...userMarkers, ...clusterMarkers, ...pinMarkers];
}
