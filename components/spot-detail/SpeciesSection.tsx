import type { Spot } from '@sumbi/models/catalog';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Section, Tag, useAppStore, useFormatter } from '../common';

export function SpeciesSection({ spot }: { spot: Spot }) {
  const { t } = useTranslation();
  const { localizeText } = useFormatter();
  const speciesById = useAppStore('catalog', state => state.speciesById);
  const species = compact(spot.speciesIds.map(id => speciesById.get(id)));
  if (species.length === 0) {
    return null;
  }
  return (
    <Section title={t('spotDetail.species')} count={species.length}>
      <View style={styles.names}>
        {species.map(({ id, names }) => (
          <Tag key={id} label={localizeText(names)} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
