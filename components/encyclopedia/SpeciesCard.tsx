import type { Species } from '@sumbi/models/catalog';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, Touchable, useFormatter } from '../common';
import { CollectedMark, SpeciesImage, useOpenSpecies } from '../species';

interface SpeciesCardProps {
  species: Species;
  /** Undefined for a guest, who has no collection. */
  isCollected: boolean | undefined;
}

export const SpeciesCard = memo(function SpeciesCardContent({
  species,
  isCollected,
}: SpeciesCardProps) {
  const { t } = useTranslation();
  const { localizeText } = useFormatter();
  const openSpecies = useOpenSpecies();
  const name = localizeText(species.names);
  const labelKey = isCollected
    ? 'encyclopedia.collectedSpecies'
    : 'encyclopedia.uncollectedSpecies';

  return (
    <Touchable
      aria-label={isCollected === undefined ? name : t(labelKey, { name })}
      onPress={() => openSpecies(species.id)}
    >
      <SpeciesImage
        speciesId={species.id}
        variant={isCollected === false ? 'gray' : 'color'}
        style={styles.image}
      >
        {isCollected && <CollectedMark />}
      </SpeciesImage>
      <Text variant="label" weight="medium" testID="species-name">
        {name}
      </Text>
      <Text variant="small" color="secondaryText" style={styles.scientificName}>
        {species.scientificName}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  image: { marginBottom: 4 },
  scientificName: { fontStyle: 'italic' },
});
