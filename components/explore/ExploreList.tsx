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
import {
  ConditionsNotice,
  SpotList,
  SpotRow,
  useInitialPositionRequest,
  useOpenSpot,
} from '../spots';
import { SortButton } from './SortButton';
import type { ExploreResults } from './use-explore-results';

export const ExploreList = memo(function ExploreListContent({
  results,
}: {
  results: ExploreResults;
}) {
  const { t } = useTranslation();
  const { localizeText } = useFormatter();
  const openSpot = useOpenSpot();
  const clearQueryAndFilters = useAppStore(
    'explore',
    state => state.clearQueryAndFilters,
  );
  useInitialPositionRequest();
  const { query, filters, listings, sort, matchedSpeciesBySpot } = results;

  return (
    <>
      <View style={styles.summary}>
        <View accessible aria-live="polite" style={styles.count}>
          <CountPill count={listings.length} />
          <Text variant="label">
            {t('explore.spotNoun', { count: listings.length })}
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
        ListHeaderComponent={<ConditionsNotice style={styles.notice} />}
        ListEmptyComponent={
          <EmptyState
            icon="map-search-outline"
            title={t('explore.empty.title')}
            message={t('explore.empty.message')}
            action={{
              label: t('explore.empty.clear'),
              onPress: clearQueryAndFilters,
            }}
          />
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
