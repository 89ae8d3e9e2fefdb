import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../common';
import { MySpotRow, useOpenMySpot } from '../my-spots';
import { SpotRow, useOpenSpot, useSpotListings } from '../spots';
import { isMySpot, type MappedSpot } from './use-mapped-spots';

interface ClusterSheetProps {
  spots: MappedSpot[];
  onClose(): void;
}

/** Lists spots that are too close to separate on the map. It opens when mounted. */
export function ClusterSheet({ spots, onClose }: ClusterSheetProps) {
  const { t } = useTranslation();
  const openSpot = useOpenSpot();
  const openMySpot = useOpenMySpot();
  const [mySpots, catalogSpots] = partition(spots, isMySpot);
  const listings = useSpotListings(catalogSpots);
  const [isOpen, setIsOpen] = useState(true);

  function chooseSpot(spotId: string) {
    setIsOpen(false);
    openSpot(spotId);
  }

  function chooseMySpot(spotId: string) {
    setIsOpen(false);
    openMySpot(spotId);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('explore.map.closeSpots')}
      hasMargin={false}
      onClose={onClose}
    >
      {mySpots.map(spot => (
        <MySpotRow key={spot.id} spot={spot} onPress={chooseMySpot} />
      ))}
      {listings.map(listing => (
        <SpotRow key={listing.spot.id} listing={listing} onPress={chooseSpot} />
      ))}
    </Sheet>
  );
}
