import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import { Text, Touchable, useAppStore, useFormatter } from '../common';
import { CollectedMark } from './CollectedMark';
import { SpeciesImage } from './SpeciesImage';
import { useCollection } from './use-collection';
import { useOpenSpecies } from './use-open-species';

interface SpeciesStripProps {
  /** Ids that the catalogue lacks are skipped. */
  speciesIds: readonly string[];
  /** Without a caption, a collected species has a check mark. */
  getCaption?(speciesId: string): string | undefined;
}

/** Cards that open Species Detail. Render it inside the page margin: it scrolls from edge to edge. */
export function SpeciesStrip({ speciesIds, getCaption }: SpeciesStripProps) {
  const { t } = useTranslation();
  const { localizeText } = useFormatter();
  const collection = useCollection();
  const openSpecies = useOpenSpecies();
  const speciesById = useAppStore('catalog', state => state.speciesById);
  const species = compact(speciesIds.map(id => speciesById.get(id)));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.cards}
    >
      {species.map(({ id, names }) => {
        const caption = getCaption?.(id);
        const name = localizeText(names);
        const isMarked = caption === undefined && collection.has(id);
        return (
          <Touchable
            key={id}
            aria-label={
              isMarked
                ? t('encyclopedia.collectedSpecies', { name })
                : undefined
            }
            onPress={() => openSpecies(id)}
            style={styles.card}
          >
            <SpeciesImage speciesId={id} style={styles.image}>
              {isMarked && <CollectedMark />}
            </SpeciesImage>
            <Text variant="label" weight="medium" numberOfLines={3}>
              {name}
            </Text>
            {caption !== undefined && (
              <Text variant="small" color="secondaryText">
                {caption}
              </Text>
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -PAGE_MARGIN },
  cards: { gap: 10, paddingHorizontal: PAGE_MARGIN },
  card: { width: 128 },
  image: { marginBottom: 4 },
});
