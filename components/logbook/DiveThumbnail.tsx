import type { NumberedDive } from '@sumbi/models/logbook';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADII } from '../../stylesheets/theme';
import { Text } from '../common';
import { DiveOutline } from './DiveOutline';

const THUMBNAIL_SIZE = { width: 76, height: 56 };

const MIN_OUTLINE_HEIGHT = 27;
const MAX_OUTLINE_HEIGHT = 49;
/** Dives from this depth on fill the thumbnail. */
const FULL_SCALE_DEPTH_M = 36;

/** The dive number over an outline that is taller for a deeper dive. */
export function DiveThumbnail({ dive }: { dive: NumberedDive }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { log, diveNumber } = dive;
  const depthFraction = Math.min(1, log.maxDepthM / FULL_SCALE_DEPTH_M);

  return (
    <View style={styles.thumbnail}>
      <DiveOutline
        log={log}
        width={THUMBNAIL_SIZE.width}
        height={
          MIN_OUTLINE_HEIGHT +
          depthFraction * (MAX_OUTLINE_HEIGHT - MIN_OUTLINE_HEIGHT)
        }
        surfaceWidth={5}
        strokeWidth={1.5}
      />
      <Text
        aria-label={t('logbook.diveNumber', { diveNumber })}
        variant={diveNumber < 1000 ? 'figure' : 'label'}
        weight="bold"
        maxFontSizeMultiplier={1.1}
        style={log.depthProfile ? styles.cornerNumber : styles.centeredNumber}
      >
        {diveNumber}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  thumbnail: {
    ...THUMBNAIL_SIZE,
    paddingTop: 4,
    borderRadius: RADII.small,
    backgroundColor: colors.surface,
  },
  centeredNumber: {
    position: 'absolute',
    top: 7,
    left: 0,
    right: 6,
    textAlign: 'center',
  },
  // A dive ends in shallow water, which leaves this corner of its profile free.
  cornerNumber: { position: 'absolute', right: 5, bottom: 1 },
}));
