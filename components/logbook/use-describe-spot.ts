import type { LogSpot } from '@sumbi/models/logbook';
import { compact } from 'es-toolkit';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore, useFormatter } from '../common';

/** Returns a function that names a log's spot: from the catalogue if it is there, otherwise from the log's own copy. */
export function useDescribeSpot() {
  const { t } = useTranslation();
  const { localizeText, formatRegion, getCountryName } = useFormatter();
  const spotsById = useAppStore('catalog', state => state.spotsById);

  return useCallback(
    ({ spotId, spotKind, spotName, countryCode }: LogSpot) => {
      const spot = spotsById.get(spotId);
      if (spot) {
        return { name: localizeText(spot.name), location: formatRegion(spot) };
      }
      const locationParts = [
        spotKind === 'mine' && t('logbook.mySpot'),
        countryCode && getCountryName(countryCode),
      ];
      return { name: spotName, location: compact(locationParts).join(' · ') };
    },
    [t, localizeText, formatRegion, getCountryName, spotsById],
  );
}
