import type { Species } from '@sumbi/models/catalog';
import { sortListings } from '@sumbi/models/explore';
import { useLayoutEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import { EmptyState, Screen, useAppStore, useFormatter } from '../common';
import type { ScreenProps } from '../navigation';
import { useCollection } from '../species';
import { SpotList, SpotRow, useOpenSpot, useSpotListings } from '../spots';
import { MarkAsSeenButton } from './MarkAsSeenButton';
import { SightingsSection } from './SightingsSection';
import { SpeciesOverview } from './SpeciesOverview';
import { SpeciesSpotsHeading } from './SpeciesSpotsHeading';

/** Nearest first, or best score first while the position is unknown. */
function useSpeciesSpots(speciesId: string) {
  const { language } = useFormatter();
  const spots = useAppStore('catalog', state => state.spots);
  const sort = useAppStore('location', state =>
    state.position ? 'distance' : 'score',
  );
  const unsortedListings = useSpotListings(
    useMemo(
      () => spots.filter(spot => spot.speciesIds.includes(speciesId)),
      [spots, speciesId],
    ),
  );
  const listings = useMemo(
    () => sortListings(unsortedListings, sort, language),
    [unsortedListings, sort, language],
  );
  return { listings, sort } as const;
}

function SpeciesDetail({ species }: { species: Species }) {
  const openSpot = useOpenSpot();
  const entry = useCollection().get(species.id);
  const { listings, sort } = useSpeciesSpots(species.id);

  return (
    <Screen footer={!entry && <MarkAsSeenButton speciesId={species.id} />}>
      <SpotList
        data={listings}
        keyExtractor={({ spot }) => spot.id}
        renderItem={({ item }) => <SpotRow listing={item} onPress={openSpot} />}
        ListHeaderComponent={
          <View style={styles.sections}>
            <SpeciesOverview
              species={species}
              isCollected={entry !== undefined}
            />
            {entry && <SightingsSection entry={entry} />}
            <SpeciesSpotsHeading
              speciesId={species.id}
              spotCount={listings.length}
              sort={sort}
            />
          </View>
        }
      />
    </Screen>
  );
}

export function SpeciesDetailScreen({
  route,
  navigation,
}: ScreenProps<'SpeciesDetail'>) {
  const { t } = useTranslation();
  const { localizeText } = useFormatter();
  const species = useAppStore('catalog', state =>
    state.speciesById.get(route.params.speciesId),
  );
  const title = species && localizeText(species.names);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (species) {
    return <SpeciesDetail species={species} />;
  }
  return (
    <Screen>
      <EmptyState
        icon="fish-off"
        title={t('encyclopedia.missing.title')}
        message={t('encyclopedia.missing.message')}
        action={{
          label: t('encyclopedia.open'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Encyclopedia' }),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: {
    gap: 20,
    paddingTop: PAGE_MARGIN,
    paddingHorizontal: PAGE_MARGIN,
  },
});
