import type { MySpot } from '@sumbi/models/records';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag, Text, useFormatter } from '../common';
import { useSpotFacts } from './use-spot-facts';

export function MySpotHeading({ spot }: { spot: MySpot }) {
  const { t } = useTranslation();
  const { getCountryName } = useFormatter();
  const subtitles = compact([
    spot.countryCode && getCountryName(spot.countryCode),
    t('mySpots.detail.private'),
  ]);
  const tags = [
    ...useSpotFacts(spot),
    ...spot.activities.map(activity => t(`catalog.activities.${activity}`)),
  ];

  return (
    <View>
      <Text variant="title" color="accent" role="heading" selectable>
        {spot.name}
      </Text>
      <Text variant="label" color="secondaryText">
        {subtitles.join(' · ')}
      </Text>
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map(tag => (
            <Tag key={tag} label={tag} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: 10,
    marginBottom: -6,
  },
});
