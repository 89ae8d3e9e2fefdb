import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import {
  CountPill,
  EmptyState,
  Text,
  useAppStore,
  useFormatter,
} from '../common';
import { MySpotRow, useOpenMySpot } from '../my-spots';
import {
  ConditionsNotice,
  SpotList,
  SpotRow,
  useInitialPositionRequest,
  useOpenSpot,
} from '../spots';
import { SortButton } from './SortButton';
import type { ExploreResults } from './use-explore-results';

/** My Spots precede the catalogue's spots and are not virtualised. */
const MAX_LISTED_MY_SPOT_COUNT = 3;

export const ExploreList = memo(function ExploreListContent({
  results,
}: {
  results: ExploreResults;
}) {
  const { t } = useTranslation();
  const { localizeText } = useFormatter();
  const openSpot = useOpenSpot();
  const openMySpot = useOpenMySpot();
  const clearQueryAndFilters = useAppStore(
    'explore',
    state => state.clearQueryAndFilters,
  );
  useInitialPositionRequest();
  const { query, filters, listings, sort, matchedSpeciesBySpot } = results;
  const mySpots =
    query === '' ? [] : results.mySpots.slice(0, MAX_LISTED_MY_SPOT_COUNT);
  const spotCount = listings.length + mySpots.length;

  return (
    <>
      <View style={styles.summary}>
        <View accessible aria-live="polite" style={styles.count}>
          <CountPill count={spotCount} />
          <Text variant="label">
            {t('explore.spotNoun', { count: spotCount })}
          </Text>
        </View>
        <SortButton sort={sort} availableSorts={results.availableSorts} />
      </View>
      <SpotList
        data={listings}
        scrollResetKey={JSON.stringify([query, filters, sort])}
        keyExtractor={({ spot }) => spot.id}
        renderItem={({ item }) => {
          const species = matchedSpeciesBySpot?.get(item.spot);
          return (
            <SpotRow
              listing={item}
              note={species && localizeText(species.names)}
              noteIcon="fish"
              onPress={openSpot}
            />
          );
        }}
        ListHeaderComponent={
          <>
            <ConditionsNotice style={styles.notice} />
            {mySpots.map(spot => (
              <MySpotRow key={spot.id} spot={spot} onPress={openMySpot} />
            ))}
          </>
        }
        ListEmptyComponent={
          spotCount > 0 ? null : (
            <EmptyState
              icon="map-search-outline"
              title={t('explore.empty.title')}
              message={t('explore.empty.message')}
              action={{
                label: t('explore.empty.clear'),
                onPress: clearQueryAndFilters,
              }}
            />
          )
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: PAGE_MARGIN,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  notice: { marginHorizontal: PAGE_MARGIN, marginBottom: 4 },
});
