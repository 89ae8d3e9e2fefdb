import type { SiteType, Spot } from '@sumbi/models/catalog';
import {
  createSpotSearchIndex,
  type SpotSearchIndex,
} from '@sumbi/models/explore';
import type { Language } from '@sumbi/models/language';
import { memoize } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { COUNTRY_NAMES } from '../../services/country-names';
import { useAppStore, useFormatter } from '../common';

const cacheBySpots = new WeakMap<
  readonly Spot[],
  { language: Language; index: SpotSearchIndex }
>();

/** Every caller gets the same index until the catalogue or the language changes. Building it takes several frames. */
export function useSpotSearchIndex(): SpotSearchIndex {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const spots = useAppStore('catalog', state => state.spots);
  const species = useAppStore('catalog', state => state.species);

  const cache = cacheBySpots.get(spots);
  if (cache?.language === language && cache.index.species === species) {
    return cache.index;
  }
  const index = createSpotSearchIndex(spots, species, {
    countryNames: COUNTRY_NAMES,
    getSiteTypeName: memoize((siteType: SiteType) =>
      t(`catalog.siteTypes.${siteType}`, { lng: language }),
    ),
  });
  cacheBySpots.set(spots, { language, index });
  return index;
}
