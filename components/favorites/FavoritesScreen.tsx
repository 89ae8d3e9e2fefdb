import { sortListings, type SpotListing } from '@sumbi/models/explore';
import { listFavoriteSpots } from '@sumbi/models/favorites';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import {
  Chip,
  ChipRow,
  EmptyState,
  Screen,
  ScrollScreen,
  useAppStore,
  useFormatter,
} from '../common';
import { WeekOutlook } from '../conditions';
import type { ScreenProps } from '../navigation';
import {
  ConditionsNotice,
  SpotList,
  SpotRow,
  useOpenSpot,
  useSpotListings,
} from '../spots';
import { FirstSyncPlaceholder } from '../sync';

const SORTS = ['recent', 'score', 'name'] as const;

function FavoriteRow({ listing }: { listing: SpotListing }) {
  const openSpot = useOpenSpot();
  return (
    <SpotRow listing={listing} onPress={openSpot}>
      {listing.conditions && (
        <View style={styles.outlook}>
          <WeekOutlook conditions={listing.conditions} />
        </View>
      )}
    </SpotRow>
  );
}

function FavoriteList({ listings }: { listings: SpotListing[] }) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const [sort, setSort] = useState<(typeof SORTS)[number]>('recent');
  return (
    <Screen>
      <View style={styles.sorts}>
        <ChipRow>
          {SORTS.map(option => (
            <Chip
              key={option}
              role="radio"
              label={t(
                option === 'recent'
                  ? 'favorites.recent'
                  : `explore.sort.${option}`,
              )}
              isSelected={option === sort}
              onPress={() => setSort(option)}
            />
          ))}
        </ChipRow>
      </View>
      <SpotList
        data={
          sort === 'recent' ? listings : sortListings(listings, sort, language)
        }
        scrollResetKey={sort}
        keyExtractor={listing => listing.spot.id}
        renderItem={({ item }) => <FavoriteRow listing={item} />}
        ListHeaderComponent={<ConditionsNotice style={styles.notice} />}
      />
    </Screen>
  );
}

export function FavoritesScreen({ navigation }: ScreenProps<'Favorites'>) {
  const { t } = useTranslation();
  const favorites = useAppStore('records', state => state.records.favorite);
  const spotsById = useAppStore('catalog', state => state.spotsById);
  const isFirstSyncIncomplete = useAppStore(
    'records',
    state => state.profile !== null && state.lastSyncedAt === null,
  );
  const listings = useSpotListings(
    useMemo(
      () => listFavoriteSpots(favorites.values(), spotsById),
      [favorites, spotsById],
    ),
  );

  if (listings.length > 0) {
    return <FavoriteList listings={listings} />;
  }
  return (
    <ScrollScreen hasMargin={false}>
      {isFirstSyncIncomplete ? (
        <FirstSyncPlaceholder />
      ) : (
        <EmptyState
          icon="heart-outline"
          title={t('favorites.empty.title')}
          message={t('favorites.empty.message')}
          action={{
            label: t('favorites.empty.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
          }}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  sorts: { paddingTop: 8 },
  notice: { paddingHorizontal: PAGE_MARGIN, paddingVertical: 4 },
  outlook: { marginTop: 4 },
});
