import type { CollectionEntry } from '@sumbi/models/collection';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import {
  Button,
  FactRow,
  Notice,
  Section,
  useAppStore,
  useFormatter,
  useTrySave,
} from '../common';
import { DiveRow, useNumberedDives } from '../logbook';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

export function SightingsSection({ entry }: { entry: CollectionEntry }) {
  const { t } = useTranslation();
  const { formatWallClock } = useFormatter();
  const deleteRecord = useAppStore('records', state => state.deleteRecord);
  const trySave = useTrySave();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const speciesId = entry.species.id;
  const allDives = useNumberedDives();
  const dives = useMemo(
    () =>
      allDives
        .filter(({ log }) => log.speciesIds.includes(speciesId))
        .reverse(),
    [allDives, speciesId],
  );

  return (
    <Section
      title={t('encyclopedia.sightings.title')}
      count={dives.length > 0 ? dives.length : undefined}
    >
      <FactRow label={t('encyclopedia.sightings.first')}>
        {formatWallClock(entry.firstSeenAt, 'date')}
      </FactRow>
      {entry.isMarkedAsSeen && (
        <Notice
          icon="eye-check-outline"
          iconColor="success"
          message={t('encyclopedia.sightings.marked')}
          action={{
            label: t('encyclopedia.sightings.unmark'),
            onPress: () =>
              trySave(() => deleteRecord('seenSpecies', speciesId)),
          }}
        />
      )}
      {dives.length > 0 && (
        <View style={styles.rows}>
          {dives.slice(0, rowCount).map(dive => (
            <DiveRow key={dive.log.id} dive={dive} />
          ))}
        </View>
      )}
      {dives.length > rowCount && (
        <Button
          variant="tonal"
          label={t('encyclopedia.sightings.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -PAGE_MARGIN } });
