import { getBestMonths, type Spot } from '@sumbi/models/catalog';
import type { SpotListing } from '@sumbi/models/explore';
import { hemisphereSchema, type Hemisphere } from '@sumbi/models/geo';
import { recommendForSeason } from '@sumbi/models/recommendations';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  Section,
  SegmentedControl,
  useAppStore,
  useFormatter,
} from '../common';
import { formatMonths, SpotList, SpotRow, useOpenSpot } from '../spots';
import { listStyles } from './list-styles';

interface SeasonTabProps {
  listings: SpotListing[];
  searchChip: ReactNode;
}

export function SeasonTab({ listings, searchChip }: SeasonTabProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const openSpot = useOpenSpot();
  const homeHemisphere = useAppStore('settings', state => state.homeHemisphere);
  const month = useAppStore(
    'device',
    state => new Date(state.nowMs).getMonth() + 1,
  );
  const [hemisphere, setHemisphere] = useState(homeHemisphere);
  const recommendations = useMemo(
    () => recommendForSeason(listings, hemisphere, month),
    [listings, hemisphere, month],
  );

  function describeSeason(spot: Spot): string {
    return t('recommendations.bestMonths', {
      months: formatMonths(getBestMonths(spot), formatter, t),
    });
  }

  return (
    <SpotList
      data={recommendations}
      keyExtractor={({ spot }) => spot.id}
      renderItem={({ item }) => (
        <SpotRow
          listing={item}
          note={describeSeason(item.spot)}
          noteIcon="calendar-star"
          onPress={openSpot}
        />
      )}
      ListHeaderComponent={
        <View style={listStyles.header}>
          <SegmentedControl<Hemisphere>
            options={hemisphereSchema.options}
            value={hemisphere}
            getLabel={option => t(`catalog.hemispheres.${option}`)}
            onChange={setHemisphere}
          />
          {searchChip}
          <Section
            title={t('recommendations.bestInMonth', {
              month: formatter.formatMonth(month, 'longMonth'),
            })}
            count={recommendations.length}
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="calendar-blank-outline"
          title={t('recommendations.emptySeason.title')}
          message={t('recommendations.emptySeason.message')}
        />
      }
    />
  );
}
