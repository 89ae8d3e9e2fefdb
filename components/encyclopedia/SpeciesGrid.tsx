import type { Species } from '@sumbi/models/catalog';
import { type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import { List } from '../common';
import { useCollection } from '../species';
import { SpeciesCard } from './SpeciesCard';

const MIN_COLUMN_COUNT = 2;
const PREFERRED_COLUMN_WIDTH = 180;
const CELL_PADDING = 5;

interface SpeciesGridProps {
  species: readonly Species[];
  /** False shows every species in colour, without check marks. */
  showsCollection: boolean;
  /** The grid returns to its top when this changes. */
  scrollResetKey: string;
  header: ReactElement | null;
  emptyState: ReactElement;
}

export function SpeciesGrid({
  species,
  showsCollection,
  scrollResetKey,
  header,
  emptyState,
}: SpeciesGridProps) {
  const collection = useCollection();
  const { width } = useWindowDimensions();

  return (
    <List
      scrollResetKey={scrollResetKey}
      data={species}
      numColumns={Math.max(
        MIN_COLUMN_COUNT,
        Math.floor(width / PREFERRED_COLUMN_WIDTH),
      )}
      keyExtractor={item => item.id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <SpeciesCard
            species={item}
            isCollected={showsCollection ? collection.has(item.id) : undefined}
          />
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.grid}
    />
  );
}

const styles = StyleSheet.create({
  grid: {
    paddingHorizontal: PAGE_MARGIN - CELL_PADDING,
    paddingBottom: PAGE_MARGIN,
  },
  header: { marginVertical: -CELL_PADDING, paddingLeft: CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
