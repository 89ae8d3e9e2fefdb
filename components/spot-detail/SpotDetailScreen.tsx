import { useNavigation } from '@react-navigation/native';
import type { Spot } from '@sumbi/models/catalog';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PAGE_MARGIN, TYPOGRAPHY } from '../../stylesheets/theme';
import {
  EmptyState,
  PullToRefresh,
  ScrollScreen,
  useAppStore,
  useFormatter,
} from '../common';
import { ConditionsSection, useSpotConditions } from '../conditions';
import { LogDiveButton, SpotDivesSection } from '../logbook';
import type { ScreenProps } from '../navigation';
import { ReviewsSection } from '../reviews';
import { useSpotListings } from '../spots';
import { AboutSection } from './AboutSection';
import { BestMonthsSection } from './BestMonthsSection';
import { LocationSection } from './LocationSection';
import { NearbySpotsSection } from './NearbySpotsSection';
import { SpeciesSection } from './SpeciesSection';
import { SpotHeading } from './SpotHeading';

/** At this scroll offset the name has left the page, and the header shows it. */
const TITLE_SCROLL_OFFSET = PAGE_MARGIN + TYPOGRAPHY.title.lineHeight;

function SpotDetail({
  spot,
  forecastDate,
}: {
  spot: Spot;
  forecastDate?: string;
}) {
  const navigation = useNavigation();
  const { localizeText } = useFormatter();
  const conditions = useSpotConditions(spot.id);
  const listing = useSpotListings(useMemo(() => [spot], [spot]))[0]!;
  const refreshReviews = useAppStore('reviews', state => state.refreshReviews);

  const [isNameHidden, setIsNameHidden] = useState(false);
  const title = isNameHidden ? localizeText(spot.name) : undefined;
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <ScrollScreen
      footer={<LogDiveButton spotId={spot.id} />}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent: { contentOffset } }) =>
        setIsNameHidden(contentOffset.y > TITLE_SCROLL_OFFSET)
      }
      refreshControl={
        <PullToRefresh
          onRefresh={() =>
            Promise.all([
              conditions.refreshConditions(),
              refreshReviews(spot.id),
            ])
          }
        />
      }
    >
      <SpotHeading listing={listing} />
      <ConditionsSection
        conditions={conditions}
        spot={spot}
        initialDate={forecastDate}
      />
      <AboutSection spot={spot} />
      <BestMonthsSection listing={listing} />
      <SpeciesSection spot={spot} />
      <SpotDivesSection spotId={spot.id} />
      <ReviewsSection spotId={spot.id} />
      <LocationSection
        position={spot}
        name={localizeText(spot.name)}
        isApproximate={spot.positionSource === null}
      />
      <NearbySpotsSection spot={spot} />
    </ScrollScreen>
  );
}

export function SpotDetailScreen({
  route,
  navigation,
}: ScreenProps<'SpotDetail'>) {
  const { t } = useTranslation();
  const spot = useAppStore('catalog', state =>
    state.spotsById.get(route.params.spotId),
  );
  if (spot) {
    return <SpotDetail spot={spot} forecastDate={route.params.forecastDate} />;
  }
  return (
    <ScrollScreen>
      <EmptyState
        icon="map-marker-off-outline"
        title={t('spotDetail.missing.title')}
        message={t('spotDetail.missing.message')}
        action={{
          label: t('spotDetail.missing.action'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
        }}
      />
    </ScrollScreen>
  );
}
