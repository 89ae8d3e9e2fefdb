import type { Spot } from '@sumbi/models/catalog';
import { findNearbySpots } from '@sumbi/models/explore';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import { Section, useAppStore } from '../common';
import { SpotRow, useOpenSpot, useSpotListings } from '../spots';

/** The distances are from `spot`, not from the user. */
export function NearbySpotsSection({ spot }: { spot: Spot }) {
  const { t } = useTranslation();
  const openSpot = useOpenSpot();
  const spots = useAppStore('catalog', state => state.spots);
  const nearbySpots = useMemo(
    () => findNearbySpots(spot, spots),
    [spot, spots],
  );
  const listings = useSpotListings(nearbySpots, spot);
  if (listings.length === 0) {
    return null;
  }
  return (
    <Section title={t('spotDetail.nearbySpots')}>
      <View style={styles.rows}>
        {listings.map(listing => (
          <SpotRow key={listing.spot.id} listing={listing} onPress={openSpot} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: -8, marginHorizontal: -PAGE_MARGIN },
});
