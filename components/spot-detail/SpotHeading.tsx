import {
  getLocalName,
  isClosedNow,
  type SpotListing,
} from '@sumbi/models/explore';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice, Tag, Text, useFormatter } from '../common';
import { RatingLabel } from '../reviews';
import { formatMonths } from '../spots';

export function SpotHeading({ listing }: { listing: SpotListing }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { language, localizeText, formatRegion, formatRange } = formatter;
  const { spot } = listing;
  const subtitles = [getLocalName(spot, language), formatRegion(spot)];

  return (
    <View style={styles.heading}>
      <View>
        <Text variant="title" color="accent" role="heading" selectable>
          {localizeText(spot.name)}
        </Text>
        <Text variant="label" color="secondaryText" selectable>
          {compact(subtitles).join(' · ')}
        </Text>
      </View>
      <View style={styles.tags}>
        <Tag label={t(`catalog.difficulties.${spot.difficulty}`)} />
        <Tag label={formatRange('depth', spot.minDepthM, spot.maxDepthM)} />
        {spot.entryTypes.map(entryType => (
          <Tag key={entryType} label={t(`catalog.entryTypes.${entryType}`)} />
        ))}
        <RatingLabel
          rating={listing.rating}
          variant="body"
          style={styles.rating}
        />
      </View>
      {isClosedNow(listing) && (
        <Notice
          icon="cancel"
          iconColor="error"
          message={t('spotDetail.closedNow', {
            months: formatMonths(spot.closedMonths, formatter, t),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 10, marginBottom: -6 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  rating: { marginLeft: 'auto' },
});
