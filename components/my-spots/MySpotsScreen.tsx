import { listMySpotEntries } from '@sumbi/models/my-spots';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import {
  Button,
  EmptyState,
  Notice,
  PullToRefresh,
  Screen,
  ScrollScreen,
  SearchField,
  useAppStore,
} from '../common';
import type { ScreenProps } from '../navigation';
import { SpotList } from '../spots';
import { FirstSyncPlaceholder, SyncNotice } from '../sync';
import { MY_SPOT_ICON } from './my-spot-marker';
import { MySpotRow } from './MySpotRow';
import { NoMatch } from './NoMatch';
import { useMySpotPrefetch } from './use-my-spot-conditions';
import { useMySpotSearch } from './use-my-spot-search';
import { useOpenMySpot } from './use-open-my-spot';

/** A shorter list fits on about one screen. */
const MIN_SEARCHABLE_SPOT_COUNT = 7;

function NoSpots({ onAdd }: { onAdd(): void }) {
  const { t } = useTranslation();
  const isFirstSyncIncomplete = useAppStore(
    'records',
    state => state.lastSyncedAt === null,
  );
  return (
    <ScrollScreen hasMargin={false}>
      {isFirstSyncIncomplete ? (
        <FirstSyncPlaceholder />
      ) : (
        <EmptyState
          icon={MY_SPOT_ICON}
          title={t('mySpots.list.emptyTitle')}
          message={t('mySpots.list.emptyMessage')}
          action={{ label: t('mySpots.add'), onPress: onAdd }}
        />
      )}
    </ScrollScreen>
  );
}

export function MySpotsScreen({ navigation }: ScreenProps<'MySpots'>) {
  const { t } = useTranslation();
  const openSpot = useOpenMySpot();
  const spotsById = useAppStore('records', state => state.records.mySpot);
  const logsById = useAppStore('records', state => state.records.diveLog);
  const entries = useMemo(
    () => listMySpotEntries(spotsById.values(), logsById.values()),
    [spotsById, logsById],
  );
  const { status, refreshConditions } = useMySpotPrefetch(
    useMemo(() => entries.map(({ spot }) => spot), [entries]),
  );
  const [query, setQuery] = useState('');
  const matches = new Set(useMySpotSearch(query));

  function addSpot() {
    navigation.navigate('MySpotEditor', {});
  }

  if (entries.length === 0) {
    return <NoSpots onAdd={addSpot} />;
  }
  return (
    <Screen
      footer={<Button icon="plus" label={t('mySpots.add')} onPress={addSpot} />}
    >
      {(entries.length >= MIN_SEARCHABLE_SPOT_COUNT || query !== '') && (
        <SearchField
          query={query}
          placeholder={t('mySpots.list.search')}
          onChangeQuery={setQuery}
          style={styles.header}
        />
      )}
      <SyncNotice style={styles.header} />
      {(status === 'offline' || status === 'unavailable') && (
        <View style={styles.header}>
          <Notice
            icon="cloud-off-outline"
            message={t(`mySpots.list.${status}`)}
            action={{ label: t('common.retry'), onPress: refreshConditions }}
          />
        </View>
      )}
      <SpotList
        data={entries.filter(({ spot }) => matches.has(spot))}
        scrollResetKey={query}
        keyExtractor={({ spot }) => spot.id}
        renderItem={({ item: { spot, diveCount } }) => (
          <MySpotRow spot={spot} diveCount={diveCount} onPress={openSpot} />
        )}
        refreshControl={<PullToRefresh onRefresh={refreshConditions} />}
        ListEmptyComponent={NoMatch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: PAGE_MARGIN, marginTop: 12, marginBottom: 2 },
});
