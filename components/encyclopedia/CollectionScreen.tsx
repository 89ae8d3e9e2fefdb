import { listFirstSightings } from '@sumbi/models/collection';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import {
  EmptyState,
  List,
  Screen,
  ScrollScreen,
  Section,
  useAppStore,
} from '../common';
import type { ScreenProps } from '../navigation';
import { useCollection } from '../species';
import { FirstSyncPlaceholder } from '../sync';
import { CategoryProgress } from './CategoryProgress';
import { SightingRow } from './SightingRow';

export function CollectionScreen({ navigation }: ScreenProps<'Collection'>) {
  const { t } = useTranslation();
  const isFirstSyncIncomplete = useAppStore(
    'records',
    state => state.lastSyncedAt === null,
  );
  const collection = useCollection();
  const entries = useMemo(() => listFirstSightings(collection), [collection]);

  if (entries.length === 0) {
    return (
      <ScrollScreen hasMargin={false}>
        {isFirstSyncIncomplete ? (
          <FirstSyncPlaceholder />
        ) : (
          <EmptyState
            icon="fish"
            title={t('encyclopedia.collection.empty.title')}
            message={t('encyclopedia.collection.empty.message')}
            action={{
              label: t('encyclopedia.open'),
              onPress: () =>
                navigation.popTo('Tabs', { screen: 'Encyclopedia' }),
            }}
          />
        )}
      </ScrollScreen>
    );
  }
  return (
    <Screen>
      <List
        data={entries}
        keyExtractor={({ species }) => species.id}
        renderItem={({ item }) => <SightingRow entry={item} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <CategoryProgress collection={collection} />
            <Section
              title={t('encyclopedia.collection.sightings')}
              count={entries.length}
            />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 20, padding: PAGE_MARGIN, paddingBottom: 4 },
});
