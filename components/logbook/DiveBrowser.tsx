import { useNavigation } from '@react-navigation/native';
import { DIVE_GROUPINGS } from '@sumbi/models/logbook';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { FAB } from 'react-native-paper';
import {
  createThemedStyles,
  PAGE_MARGIN,
  useTheme,
} from '../../stylesheets/theme';
import {
  Chip,
  ChipRow,
  EmptyState,
  PullToRefresh,
  Screen,
  SearchField,
  useAppStore,
} from '../common';
import { SyncNotice } from '../sync';
import { DiveList } from './DiveList';
import { DiveTotals } from './DiveTotals';
import { DraftNotice } from './DraftNotice';
import { GroupList } from './GroupList';
import { useDiveSearch } from './use-dive-search';

const VIEWS = ['all', ...DIVE_GROUPINGS] as const;
type LogbookView = (typeof VIEWS)[number];

function DiveResults({ view, query }: { view: LogbookView; query: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const syncRecords = useAppStore('records', state => state.syncRecords);
  const dives = useDiveSearch(query);

  if (dives.length === 0) {
    return (
      <ScrollView keyboardDismissMode="on-drag">
        <EmptyState
          icon="magnify"
          title={t('logbook.noResults.title')}
          message={t('logbook.noResults.message')}
        />
      </ScrollView>
    );
  }
  const listProps = {
    dives,
    query,
    contentContainerStyle: styles.listContent,
    ListFooterComponent: <DiveTotals dives={dives} />,
    refreshControl: <PullToRefresh onRefresh={syncRecords} />,
  };
  return view === 'all' ? (
    <DiveList {...listProps} />
  ) : (
    <GroupList key={view} grouping={view} {...listProps} />
  );
}

/** The logbook once it has dives: search, views and the add button. */
export function DiveBrowser() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const [selectedView, setSelectedView] = useState<LogbookView>('all');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  return (
    <Screen>
      <View style={styles.controls}>
        <SyncNotice />
        <DraftNotice />
        <SearchField
          query={query}
          placeholder={t('logbook.search')}
          onChangeQuery={setQuery}
        />
      </View>
      <ChipRow>
        {VIEWS.map(view => (
          <Chip
            key={view}
            role="radio"
            label={t(`logbook.views.${view}`)}
            isSelected={view === selectedView}
            onPress={() => setSelectedView(view)}
          />
        ))}
      </ChipRow>
      <DiveResults view={selectedView} query={deferredQuery} />
      <FAB
        icon="plus"
        color={colors.onPrimary}
        accessibilityLabel={t('logbook.logDive')}
        onPress={() => navigation.navigate('LogEditor', {})}
        style={styles.addButton}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  controls: {
    gap: 8,
    paddingTop: 12,
    paddingBottom: 2,
    paddingHorizontal: PAGE_MARGIN,
  },
  // The end of the list scrolls clear of the add button.
  listContent: { paddingBottom: 88 },
  addButton: {
    position: 'absolute',
    right: PAGE_MARGIN,
    bottom: PAGE_MARGIN,
    borderRadius: 16,
    backgroundColor: colors.control,
  },
}));
