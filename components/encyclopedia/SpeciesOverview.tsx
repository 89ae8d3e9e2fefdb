import type { Species } from '@sumbi/models/catalog';
import { LANGUAGES } from '@sumbi/models/language';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../stylesheets/theme';
import { LANGUAGE_NAMES } from '../../translation';
import { FactRow, Notice, Text, useFormatter } from '../common';
import { CollectedMark, SpeciesImage } from '../species';

const CM_PER_METER = 100;

interface SpeciesOverviewProps {
  species: Species;
  isCollected: boolean;
}

function SpeciesFacts({ species }: { species: Species }) {
  const { t } = useTranslation();
  const { formatMeasure, language } = useFormatter();
  const { category, maxLengthCm, names } = species;
  const size =
    maxLengthCm < CM_PER_METER
      ? formatMeasure('bodyLength', maxLengthCm)
      : formatMeasure('height', maxLengthCm / CM_PER_METER);
  const otherLanguages = LANGUAGES.filter(
    other => other !== language && names[other] !== undefined,
  );

  return (
    <View style={styles.facts}>
      <FactRow label={t('encyclopedia.category')}>
        {t(`encyclopedia.categories.${category}`)}
      </FactRow>
      <FactRow label={t('encyclopedia.size')}>
        {t('encyclopedia.maxSize', { size })}
      </FactRow>
      {otherLanguages.map(other => (
        <FactRow key={other} label={LANGUAGE_NAMES[other]}>
          {names[other]}
        </FactRow>
      ))}
    </View>
  );
}

export function SpeciesOverview({
  species,
  isCollected,
}: SpeciesOverviewProps) {
  const { t } = useTranslation();
  const { localizeText } = useFormatter();
  return (
    <View style={styles.overview}>
      <SpeciesImage speciesId={species.id} style={styles.image}>
        {isCollected && <CollectedMark />}
      </SpeciesImage>
      <View>
        <Text variant="title" color="accent" role="heading" selectable>
          {localizeText(species.names)}
        </Text>
        <Text color="secondaryText" selectable style={styles.scientificName}>
          {species.scientificName}
        </Text>
      </View>
      {species.hazard && (
        <Notice
          icon="alert"
          iconColor="caution"
          message={t(`encyclopedia.hazards.${species.hazard}`)}
        />
      )}
      <Text selectable>{localizeText(species.description)}</Text>
      <SpeciesFacts species={species} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 12 },
  image: { maxWidth: 480, alignSelf: 'center', borderRadius: RADII.large },
  scientificName: { fontStyle: 'italic' },
  facts: { gap: 6 },
});
