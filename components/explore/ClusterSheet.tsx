import type { Spot } from '@sumbi/models/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../common';
import { SpotRow, useOpenSpot, useSpotListings } from '../spots';

interface ClusterSheetProps {
  spots: Spot[];
  onClose(): void;
}

/** Lists spots that are too close to separate on the map. It opens when mounted. */
export function ClusterSheet({ spots, onClose }: ClusterSheetProps) {
  const { t } = useTranslation();
  const openSpot = useOpenSpot();
  const listings = useSpotListings(spots);
  const [isOpen, setIsOpen] = useState(true);

  function chooseSpot(spotId: string) {
    setIsOpen(false);
    openSpot(spotId);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('explore.map.closeSpots')}
      hasMargin={false}
      onClose={onClose}
    >
      {listings.map(listing => (
        <SpotRow key={listing.spot.id} listing={listing} onPress={chooseSpot} />
      ))}
    </Sheet>
  );
}
