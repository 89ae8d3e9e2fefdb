import type { Species } from '@sumbi/models/catalog';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import { Icon, Text, Touchable, useFormatter } from '../common';
import { SpeciesImage } from '../species';

interface SpeciesOptionProps {
  species: Species;
  isSelected: boolean;
  onPress(): void;
}

export function SpeciesOption({
  species,
  isSelected,
  onPress,
}: SpeciesOptionProps) {
  const { localizeText } = useFormatter();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <SpeciesImage speciesId={species.id} style={styles.image} />
      <View style={styles.names}>
        <Text variant="rowTitle">{localizeText(species.names)}</Text>
        <Text variant="caption" color="secondaryText" style={styles.italic}>
          {species.scientificName}
        </Text>
      </View>
      <Icon
        name={isSelected ? 'check-circle' : 'checkbox-blank-circle-outline'}
        color={isSelected ? 'accent' : 'secondaryText'}
        size={26}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 6,
    paddingHorizontal: PAGE_MARGIN,
  },
  image: { width: 90 },
  names: { flex: 1 },
  italic: { fontStyle: 'italic' },
});
