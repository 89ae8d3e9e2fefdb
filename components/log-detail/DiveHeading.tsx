import { useNavigation } from '@react-navigation/native';
import { type NumberedDive } from '@sumbi/models/logbook';
import type { DiveLog } from '@sumbi/models/records';
import { getYear } from '@sumbi/models/time';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, RADII } from '../../stylesheets/theme';
import { Icon, Text, Touchable, useAppStore, useFormatter } from '../common';
import { useDescribeSpot } from '../logbook';

const MIN_TITLE_WIDTH = 172;

/** Opens the spot's screen, unless the spot no longer exists. */
function SpotTitle({ log }: { log: DiveLog }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const describeSpot = useDescribeSpot();
  const { name, location } = describeSpot(log);
  const { spotId } = log;
  const isCatalogSpot = useAppStore('catalog', state =>
    state.spotsById.has(spotId),
  );
  const isMySpot = useAppStore('records', state =>
    state.records.mySpot.has(spotId),
  );
  const hasSpot = isCatalogSpot || isMySpot;

  const content = (
    <>
      <Text variant="title" color="accent" role="heading">
        {name}
      </Text>
      <View style={styles.location}>
        <Text variant="label" color="secondaryText" style={styles.locationText}>
          {location}
        </Text>
        {hasSpot && (
          <Icon name="chevron-right" size={18} color="secondaryText" />
        )}
      </View>
    </>
  );

  if (!hasSpot) {
    return content;
  }
  return (
    <Touchable
      role="link"
      onPress={() =>
        navigation.navigate(isMySpot ? 'MySpotDetail' : 'SpotDetail', {
          spotId,
        })
      }
    >
      {content}
    </Touchable>
  );
}

/** The spot beside the date-and-number badge. */
export function DiveHeading({ dive }: { dive: NumberedDive }) {
  const { t } = useTranslation();
  const { formatWallClock } = useFormatter();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { log, diveNumber } = dive;

  return (
    <View style={styles.heading}>
      <View style={[styles.spot, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
        <SpotTitle log={log} />
      </View>
      <View style={styles.badge}>
        <View accessible style={styles.date}>
          <Text variant="caption" color="accent">
            {formatWallClock(log.dateTime, 'longWeekday')}
          </Text>
          <Text variant="caption">
            {formatWallClock(log.dateTime, 'monthDay')}
          </Text>
          <Text variant="caption" color="accent" weight="bold">
            {getYear(log.dateTime)}
          </Text>
        </View>
        <View style={styles.number}>
          <Text
            aria-label={t('logbook.diveNumber', { diveNumber })}
            variant="figure"
            color="onPrimary"
          >
            {diveNumber}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // The badge moves below the title when large text leaves the title too little width.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 10,
  },
  spot: { flexGrow: 1, flexShrink: 1 },
  location: { flexDirection: 'row', alignItems: 'center' },
  locationText: { flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADII.medium,
    backgroundColor: colors.surface,
  },
  date: { minWidth: 80, alignItems: 'center', paddingHorizontal: 7 },
  number: {
    minWidth: 50,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADII.small,
    backgroundColor: colors.control,
  },
}));
