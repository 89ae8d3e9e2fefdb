import {
  SPECIES_CATEGORIES,
  type SpeciesCategory,
} from '@sumbi/models/catalog';
import {
  filterByCategory,
  getCollectionProgress,
  type Collection,
} from '@sumbi/models/collection';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text, useAppStore, useFormatter } from '../common';
import { SpeciesImage } from '../species';

/** The species whose image represents each category. */
const CATEGORY_SPECIES_IDS: Record<SpeciesCategory, string> = {
  fish: 'ocellaris-clownfish',
  cephalopod: 'giant-pacific-octopus',
  crustacean: 'peacock-mantis-shrimp',
  mammal: 'common-bottlenose-dolphin',
  reptile: 'green-turtle',
  coral: 'red-coral',
  other: 'blue-sea-star',
};

export function CategoryProgress({ collection }: { collection: Collection }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const species = useAppStore('catalog', state => state.species);

  return (
    <View style={styles.rows}>
      <Text variant="title" color="accent" role="heading">
        {t('encyclopedia.progress', getCollectionProgress(species, collection))}
      </Text>
      {SPECIES_CATEGORIES.map(category => {
        const name = t(`encyclopedia.categories.${category}`);
        const progress = getCollectionProgress(
          filterByCategory(species, category),
          collection,
        );
        return (
          <View key={category} style={styles.row}>
            <SpeciesImage
              speciesId={CATEGORY_SPECIES_IDS[category]}
              variant={progress.collectedCount > 0 ? 'color' : 'gray'}
              style={styles.image}
            />
            <View style={styles.progress}>
              <View aria-hidden style={styles.labels}>
                <Text variant="label" weight="medium">
                  {name}
                </Text>
                <Text variant="label" color="secondaryText">
                  {formatNumber(progress.collectedCount)} /{' '}
                  {formatNumber(progress.totalCount)}
                </Text>
              </View>
              <ProgressBar
                fraction={progress.fraction}
                label={`${name}: ${t('encyclopedia.progress', progress)}`}
              />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  image: { width: 54 },
  progress: { flex: 1, gap: 4 },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
