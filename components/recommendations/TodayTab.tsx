import type { SpotListing } from '@sumbi/models/explore';
import {
  listForecastDates,
  NEARBY_RADIUS_KM,
  RECOMMENDATION_SCOPES,
  recommendForDate,
  recommendForToday,
  type RecommendationScope,
} from '@sumbi/models/recommendations';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  Notice,
  Section,
  SegmentedControl,
  useAppStore,
  useFormatter,
} from '../common';
import { ConditionsNotice, SpotList, useLocate } from '../spots';
import { DaySelector } from './DaySelector';
import { listStyles } from './list-styles';
import { RecommendationRow } from './RecommendationRow';
import { RowSkeletons } from './RowSkeletons';

interface TodayTabProps {
  listings: SpotListing[];
  searchChip: ReactNode;
  onShowSeason(): void;
}

function EmptyRanking({
  listings,
  onShowSeason,
}: Omit<TodayTabProps, 'searchChip'>) {
  const { t } = useTranslation();
  const status = useAppStore('conditions', state => state.summariesStatus);
  if (listings.some(listing => listing.conditions !== null)) {
    return (
      <EmptyState
        icon="weather-windy"
        title={t('recommendations.unsuitableDay.title')}
        message={t('recommendations.unsuitableDay.message')}
      />
    );
  }
  if (status === 'loading') {
    return <RowSkeletons />;
  }
  return (
    <EmptyState
      icon="weather-cloudy-clock"
      title={t('recommendations.emptyDay.title')}
      message={t('recommendations.emptyDay.message')}
      action={{
        label: t('recommendations.emptyDay.action'),
        onPress: onShowSeason,
      }}
    />
  );
}

export function TodayTab({
  listings,
  searchChip,
  onShowSeason,
}: TodayTabProps) {
  const { t } = useTranslation();
  const { formatDistance, formatWallClock } = useFormatter();
  const { locateUser, permissionDialog } = useLocate();
  const position = useAppStore('location', state => state.position);
  const isLocating = useAppStore('location', state => state.isLocating);
  const nowMs = useAppStore('device', state => state.nowMs);
  const [chosenDate, setChosenDate] = useState<string>();
  const [chosenScope, setChosenScope] = useState<RecommendationScope>('nearby');

  const dates = listForecastDates(nowMs, -new Date(nowMs).getTimezoneOffset());
  const date = dates.find(candidate => candidate === chosenDate) ?? dates[0]!;
  const isToday = date === dates[0];
  const scope = position ? chosenScope : 'worldwide';
  const ranking = useMemo(
    () =>
      isToday
        ? recommendForToday(listings, scope, date)
        : recommendForDate(listings, scope, date),
    [listings, scope, date, isToday],
  );
  const [firstRecommendation] = ranking.recommendations;
  const radius = formatDistance(NEARBY_RADIUS_KM);

  function chooseScope(newScope: RecommendationScope) {
    setChosenScope(newScope);
    if (newScope === 'nearby' && !position) {
      locateUser();
    }
  }

  const header = (
    <View style={listStyles.header}>
      <DaySelector dates={dates} selectedDate={date} onSelect={setChosenDate} />
      <SegmentedControl
        options={RECOMMENDATION_SCOPES}
        value={scope}
        getLabel={option => t(`recommendations.scopes.${option}`, { radius })}
        onChange={chooseScope}
      />
      {searchChip}
      <ConditionsNotice />
      {isLocating && !position && (
        <Notice icon="crosshairs-gps" message={t('recommendations.locating')} />
      )}
      {firstRecommendation && ranking.scope !== scope && (
        <Notice
          icon="earth"
          message={t('recommendations.noneNearby', { radius })}
        />
      )}
      {firstRecommendation && (
        <Section
          title={
            firstRecommendation.day
              ? t('recommendations.bestOnDate', {
                  date: formatWallClock(date, 'weekdayMonthDay'),
                })
              : t('recommendations.bestNow')
          }
        />
      )}
    </View>
  );

  return (
    <>
      <SpotList
        data={ranking.recommendations}
        keyExtractor={({ listing }) => listing.spot.id}
        renderItem={({ item }) => <RecommendationRow recommendation={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyRanking listings={listings} onShowSeason={onShowSeason} />
        }
      />
      {permissionDialog}
    </>
  );
}
