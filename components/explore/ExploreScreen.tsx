import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  createThemedStyles,
  FLOATING_SHADOW,
  PAGE_MARGIN,
  RADII,
} from '../../stylesheets/theme';
import {
  IconButton,
  Screen,
  SearchField,
  useAppStore,
  useNativeComponents,
} from '../common';
import { ExploreList } from './ExploreList';
import { ExploreMap } from './ExploreMap';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { useExploreResults } from './use-explore-results';

export function ExploreScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapView } = useNativeComponents();
  const view = useAppStore('explore', state => state.view);
  const setView = useAppStore('explore', state => state.setView);
  const query = useAppStore('explore', state => state.query);
  const setQuery = useAppStore('explore', state => state.setQuery);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const results = useExploreResults();
  const isMapShown = MapView !== undefined && view === 'map';

  return (
    <Screen>
      <View style={styles.controls}>
        <View style={styles.searchRow}>
          <SearchField
            query={query}
            placeholder={t('explore.searchPlaceholder')}
            onChangeQuery={setQuery}
            style={[styles.searchField, isMapShown && styles.floating]}
          />
          {MapView && (
            <IconButton
              icon={isMapShown ? 'format-list-bulleted' : 'map-outline'}
              label={t(isMapShown ? 'explore.showList' : 'explore.showMap')}
              onPress={() => setView(isMapShown ? 'list' : 'map')}
              style={[styles.viewButton, isMapShown && styles.floating]}
            />
          )}
        </View>
        <FilterChips onOpenFilters={() => setIsFilterSheetOpen(true)} />
      </View>
      {MapView && (
        <ExploreMap
          MapView={MapView}
          results={results}
          isVisible={isMapShown}
        />
      )}
      {!isMapShown && <ExploreList results={results} />}
      <FilterSheet
        isOpen={isFilterSheetOpen}
        resultCount={results.listings.length}
        onClose={() => setIsFilterSheetOpen(false)}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  controls: { zIndex: 1, gap: 2, paddingTop: 12 },
  searchRow: { flexDirection: 'row', gap: 8, paddingHorizontal: PAGE_MARGIN },
  searchField: { flex: 1 },
  viewButton: { borderRadius: RADII.medium, backgroundColor: colors.surface },
  floating: {
    backgroundColor: colors.elevated,
    boxShadow: `0 0 0 1px ${colors.divider}, ${FLOATING_SHADOW}`,
  },
}));
