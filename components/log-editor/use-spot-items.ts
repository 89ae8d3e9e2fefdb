import { suggestSpots, type DiveSpot } from '@sumbi/models/logbook';
import { searchItems } from '@sumbi/models/search';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../common';
import { useNumberedDives } from '../logbook';
import { useMySpotSearch } from '../my-spots';
import { useSpotSearchIndex } from '../spots';
import { createSectionItems } from './picker-sections';

/** The rows of the spot picker: the matches of `query`, or all spots in sections if it is empty. */
export function useSpotItems(query: string): (string | DiveSpot)[] {
  const { t } = useTranslation();
  const dives = useNumberedDives();
  const position = useAppStore('location', state => state.position);
  const catalogSpots = useAppStore('catalog', state => state.spots);
  const mySpots = useMySpotSearch(query);
  const { spotIndex } = useSpotSearchIndex();

  return useMemo(() => {
    if (query !== '') {
      return [...mySpots, ...searchItems(spotIndex, query)];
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
  }, [query, spotIndex, catalogSpots, mySpots, dives, position, t]);
}
