import type { SiteType } from '@sumbi/models/catalog';
import { createSpotSearchIndex } from '@sumbi/models/explore';
import { suggestSpots, type DiveSpot } from '@sumbi/models/logbook';
import { searchItems } from '@sumbi/models/search';
import { memoize, once } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { COUNTRY_NAMES } from '../../services/country-names';
import { useAppStore } from '../common';
import { useNumberedDives } from '../logbook';
import { useMySpotSearch } from '../my-spots';
import { createSectionItems } from './picker-sections';

/** The rows of the spot picker: the matches of `query`, or all spots in sections if it is empty. */
export function useSpotItems(query: string): (string | DiveSpot)[] {
  const { t } = useTranslation();
  const dives = useNumberedDives();
  const position = useAppStore('location', state => state.position);
  const catalogSpots = useAppStore('catalog', state => state.spots);
  const mySpots = useMySpotSearch(query);

  // Built on the first search, so that it does not delay the suggestions.
  const getCatalogIndex = useMemo(
    () =>
      once(
        () =>
          createSpotSearchIndex(catalogSpots, [], {
            countryNames: COUNTRY_NAMES,
            getSiteTypeName: memoize((siteType: SiteType) =>
              t(`catalog.siteTypes.${siteType}`),
            ),
          }).spotIndex,
      ),
    [catalogSpots, t],
  );

  return useMemo(() => {
    if (query !== '') {
      return [...mySpots, ...searchItems(getCatalogIndex(), query)];
    }
    const { recent, nearby, mine, catalog } = suggestSpots({
      catalogSpots,
      mySpots,
      dives,
      position,
    });
    return [
      ...createSectionItems(t('logEditor.spotPicker.recent'), recent),
      ...createSectionItems(t('logEditor.spotPicker.nearby'), nearby),
      ...createSectionItems(t('mySpots.title'), mine),
      ...createSectionItems(t('logEditor.spotPicker.catalog'), catalog),
    ];
  }, [query, getCatalogIndex, catalogSpots, mySpots, dives, position, t]);
}
