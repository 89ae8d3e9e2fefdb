import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import { Section } from '../common';
import { DiveRow } from './DiveRow';
import { useNumberedDives } from './use-numbered-dives';

const PREVIEW_DIVE_COUNT = 3;

/** The user's latest dives at a spot, or nothing if there are none. Render it inside the page margin. */
export function SpotDivesSection({ spotId }: { spotId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allDives = useNumberedDives();
  const dives = useMemo(
    () => allDives.filter(({ log }) => log.spotId === spotId).reverse(),
    [allDives, spotId],
  );
  if (dives.length === 0) {
    return null;
  }

  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () =>
      navigation.navigate('DiveGroup', {
        grouping: 'spot',
        value: spotId,
        query: '',
      }),
  };
  return (
    <Section
      title={t('logbook.divesHere')}
      count={dives.length}
      action={dives.length > PREVIEW_DIVE_COUNT ? seeAllAction : undefined}
    >
      <View style={styles.rows}>
        {dives.slice(0, PREVIEW_DIVE_COUNT).map(dive => (
          <DiveRow key={dive.log.id} dive={dive} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: -8, marginHorizontal: -PAGE_MARGIN },
});
