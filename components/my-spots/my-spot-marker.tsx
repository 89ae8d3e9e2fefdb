import type { LocatedMySpot } from '@sumbi/models/my-spots';
import { View } from 'react-native';
import { createThemedStyles, TOUCH_TARGET_SIZE } from '../../stylesheets/theme';
import { Icon, type MapMarker } from '../common';

export const MY_SPOT_ICON = 'flag-variant';
export const PIN_SIZE = TOUCH_TARGET_SIZE;

const HEAD_SIZE = 34;
/** How far the corner of the rotated square extends below its circle. */
const TIP_HEIGHT = (HEAD_SIZE * (Math.SQRT2 - 1)) / 2;

/** Drop-shaped, so that it differs from catalogue pins and clusters by more than colour. */
export function MySpotPin() {
  const styles = useStyles();
  return (
    <View style={styles.pin}>
      <View style={styles.head}>
        <View style={styles.drop} />
        <Icon name={MY_SPOT_ICON} size={20} color="onPrimary" />
      </View>
    </View>
  );
}

export function createMySpotMarker(
  spot: LocatedMySpot,
  behavior: Pick<MapMarker, 'accessibilityLabel' | 'onPress'>,
): MapMarker {
  return {
    ...behavior,
    key: `mySpot:${spot.id}`,
    position: spot,
    content: <MySpotPin />,
    width: PIN_SIZE,
    height: PIN_SIZE,
    anchor: 'bottom',
  };
}

const useStyles = createThemedStyles(colors => ({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: TIP_HEIGHT,
  },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  drop: {
    position: 'absolute',
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    borderRadius: HEAD_SIZE / 2,
    borderBottomRightRadius: 0,
    borderWidth: 2.5,
    borderColor: colors.gold,
    backgroundColor: colors.control,
    transform: [{ rotate: '45deg' }],
  },
}));
