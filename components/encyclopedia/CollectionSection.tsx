import { useNavigation } from '@react-navigation/native';
import { listFirstSightings } from '@sumbi/models/collection';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, Text, useFormatter } from '../common';
import { SpeciesStrip, useCollection } from '../species';

const MAX_SPECIES_COUNT = 8;

/** The newest additions to the collection, for the Profile tab. */
export function CollectionSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWallClock } = useFormatter();
  const collection = useCollection();
  const entries = useMemo(
    () => listFirstSightings(collection).slice(0, MAX_SPECIES_COUNT),
    [collection],
  );

  return (
    <Section
      title={t('encyclopedia.collection.title')}
      action={{
        label: t('encyclopedia.collection.seeAll'),
        onPress: () => navigation.navigate('Collection'),
      }}
    >
      {entries.length > 0 ? (
        <SpeciesStrip
          speciesIds={entries.map(({ species }) => species.id)}
          getCaption={id =>
            formatWallClock(collection.get(id)!.firstSeenAt, 'date')
          }
        />
      ) : (
        <Text color="secondaryText">
          {t('encyclopedia.collection.empty.message')}
        </Text>
      )}
    </Section>
  );
}
