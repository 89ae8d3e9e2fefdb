import { getScoreStatus, type DaySummary } from '@sumbi/models/conditions';
import { isClosedNow, type SpotListing } from '@sumbi/models/explore';
import { memo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useFormatter, type IconName } from '../common';
import { ScoreBadge, useConditionsText, WarningIcon } from '../conditions';
import { RatingLabel } from '../reviews';
import { SpotFigures } from './SpotFigures';
import { SpotRowLayout } from './SpotRowLayout';

interface SpotRowProps {
  listing: SpotListing;
  /** Shows this day's forecast instead of the current conditions. */
  day?: DaySummary;
  /** Says why the spot is in this list. */
  note?: string;
  noteIcon?: IconName;
  onPress(spotId: string): void;
}

function Remark({ text, children }: PropsWithChildren<{ text: string }>) {
  return (
    <View style={styles.remark}>
      {children}
      <Text variant="caption" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** The warnings and the age of outdated conditions, where they apply. */
export function ConditionsRemarks({
  conditions,
  day,
}: {
  conditions: SpotListing['conditions'];
  day?: DaySummary;
}) {
  const { getWarningText, formatAsOf } = useConditionsText();
  const warnings = (day ?? conditions)?.warnings ?? [];
  return (
    <>
      {warnings.length > 0 && (
        <Remark text={warnings.map(getWarningText).join(' · ')}>
          <View aria-hidden>
            <WarningIcon warnings={warnings} size={15} />
          </View>
        </Remark>
      )}
      {conditions?.status === 'stale' && (
        <Remark text={formatAsOf(conditions.fetchedAt)}>
          <Icon name="history" size={15} color="secondaryText" />
        </Remark>
      )}
    </>
  );
}

/** A catalogue spot with its score, from edge to edge of the screen. `children` follow its text. */
export const SpotRow = memo(function SpotRowContent({
  listing,
  day,
  note,
  noteIcon,
  onPress,
  children,
}: PropsWithChildren<SpotRowProps>) {
  const { t } = useTranslation();
  const { localizeText, formatRegion, formatRange } = useFormatter();
  const { spot, conditions } = listing;

  return (
    <SpotRowLayout
      name={localizeText(spot.name)}
      onPress={() => onPress(spot.id)}
      badge={
        <ScoreBadge
          score={(day ?? conditions)?.score ?? null}
          status={day ? getScoreStatus(day) : conditions?.status ?? 'unscored'}
        />
      }
      details={
        <>
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {formatRegion(spot)}
          </Text>
          <View style={styles.facts}>
            <Text variant="caption">
              {t(`catalog.difficulties.${spot.difficulty}`)} ·{' '}
              {formatRange('depth', spot.minDepthM, spot.maxDepthM)}
            </Text>
            <RatingLabel rating={listing.rating} />
          </View>
        </>
      }
      figures={<SpotFigures listing={listing} day={day} />}
    >
      {note !== undefined && (
        <Remark text={note}>
          {noteIcon && <Icon name={noteIcon} size={15} />}
        </Remark>
      )}
      {!day && isClosedNow(listing) && (
        <Remark text={t('explore.spot.closed')}>
          <Icon name="cancel" size={15} color="error" />
        </Remark>
      )}
      <ConditionsRemarks conditions={conditions} day={day} />
      {children}
    </SpotRowLayout>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  remark: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
