import { useNavigation } from '@react-navigation/native';
import type { SpeciesCategory } from '@sumbi/models/catalog';
import {
  filterByCategory,
  sortSpecies,
  type SpeciesSort,
} from '@sumbi/models/collection';
import { useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import {
  EmptyState,
  Screen,
  SearchField,
  useAppStore,
  useFormatter,
} from '../common';
import { useSpeciesSearch } from '../species';
import { CategoryChips } from './CategoryChips';
import { CollectionProgress } from './CollectionProgress';
import { SortButton } from './SortButton';
import { SpeciesGrid } from './SpeciesGrid';

function useSortedSpecies(sort: SpeciesSort) {
  const { language } = useFormatter();
  const species = useAppStore('catalog', state => state.species);
  const spots = useAppStore('catalog', state => state.spots);
  return useMemo(
    () => sortSpecies(species, sort, { spots, language }),
    [species, sort, spots, language],
  );
}

export function EncyclopediaScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useAppStore('account', state => state.account !== null);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<SpeciesCategory | null>(null);
  const [sort, setSort] = useState<SpeciesSort>('spotCount');

  const species = useSortedSpecies(sort);
  const matches = useSpeciesSearch(species, query);
  const listedSpecies = useMemo(
    () => filterByCategory(matches, category),
    [matches, category],
  );

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => <SortButton sort={sort} onChange={setSort} />,
    });
  }, [navigation, sort]);

  const emptyStateProps =
    matches.length > 0
      ? {
          message: t('encyclopedia.noMatches.otherCategories'),
          action: {
            label: t('encyclopedia.noMatches.searchAll'),
            onPress: () => setCategory(null),
          },
        }
      : {
          message: t('encyclopedia.noMatches.message'),
          action: {
            label: t('encyclopedia.noMatches.showAll'),
            onPress() {
              setQuery('');
              setCategory(null);
            },
          },
        };

  return (
    <Screen>
      <SearchField
        query={query}
        placeholder={t('encyclopedia.search')}
        onChangeQuery={setQuery}
        style={styles.search}
      />
      <CategoryChips
        species={matches}
        value={category}
        onChange={setCategory}
      />
      <SpeciesGrid
        species={listedSpecies}
        showsCollection={isSignedIn}
        scrollResetKey={`${category} ${sort} ${query}`}
        header={
          isSignedIn && query === '' ? (
            <CollectionProgress species={listedSpecies} />
          ) : null
        }
        emptyState={
          <EmptyState
            icon="fish-off"
            title={t('encyclopedia.noMatches.title')}
            {...emptyStateProps}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginTop: 12, marginBottom: 4, marginHorizontal: PAGE_MARGIN },
});
