import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, TOUCH_TARGET_SIZE } from '../../stylesheets/theme';
import { Screen, Text, Touchable, useAppStore } from '../common';
import { SearchResultsChip, useExploreResults } from '../explore';
import { useInitialPositionRequest, useSpotListings } from '../spots';
import { SeasonTab } from './SeasonTab';
import { TodayTab } from './TodayTab';

const TABS = ['today', 'season'] as const;

export function RecommendationsScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [activeTab, setActiveTab] = useState<(typeof TABS)[number]>('today');
  const spots = useAppStore('catalog', state => state.spots);
  const allListings = useSpotListings(spots);
  const results = useExploreResults();
  const [isSearchApplied, setIsSearchApplied] = useState(false);
  useInitialPositionRequest();

  const hasResults = results.listings.length > 0;
  const listings =
    hasResults && isSearchApplied ? results.listings : allListings;
  const searchChip = hasResults && (
    <SearchResultsChip
      results={results}
      isSelected={isSearchApplied}
      onChange={setIsSearchApplied}
    />
  );

  return (
    <Screen>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(tab => (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={tab === activeTab}
            onPress={() => setActiveTab(tab)}
            style={[styles.tab, tab === activeTab && styles.activeTab]}
          >
            <Text
              variant="rowTitle"
              color={tab === activeTab ? 'accent' : 'secondaryText'}
            >
              {t(`recommendations.tabs.${tab}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      {activeTab === 'today' ? (
        <TodayTab
          listings={listings}
          searchChip={searchChip}
          onShowSeason={() => setActiveTab('season')}
        />
      ) : (
        <SeasonTab listings={listings} searchChip={searchChip} />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  tabs: {
    flexDirection: 'row',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  tab: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderBottomColor: colors.background,
  },
  activeTab: { borderBottomColor: colors.accent },
}));
