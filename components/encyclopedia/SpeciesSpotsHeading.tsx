import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice, Section, Text, useStores } from '../common';
import { useLocate } from '../spots';

interface SpeciesSpotsHeadingProps {
  speciesId: string;
  spotCount: number;
  sort: 'distance' | 'score';
}

export function SpeciesSpotsHeading({
  speciesId,
  spotCount,
  sort,
}: SpeciesSpotsHeadingProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const { locateUser, permissionDialog } = useLocate();
  const title = t('encyclopedia.spots.title');

  function showOnMap() {
    const { filterBySpecies, setView } = stores.explore.getState();
    filterBySpecies(speciesId);
    setView('map');
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Explore' }));
  }

  if (spotCount === 0) {
    return (
      <Section title={title}>
        <Text color="secondaryText">{t('encyclopedia.spots.empty')}</Text>
      </Section>
    );
  }
  return (
    <Section
      title={title}
      count={spotCount}
      action={{ label: t('encyclopedia.spots.showOnMap'), onPress: showOnMap }}
    >
      {sort === 'distance' ? (
        <Text variant="caption" color="secondaryText">
          {t('encyclopedia.spots.sort.distance')}
        </Text>
      ) : (
        <Notice
          icon="sort-variant"
          message={t('encyclopedia.spots.sort.score')}
          action={{
            label: t('encyclopedia.spots.locate'),
            onPress: locateUser,
          }}
        />
      )}
      {permissionDialog}
    </Section>
  );
}
