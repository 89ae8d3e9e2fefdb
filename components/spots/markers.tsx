import type { StatusShare } from '@sumbi/models/explore';
import type { Position } from '@sumbi/models/geo';
import type { Cluster } from '@sumbi/models/map';
import { View } from 'react-native';
import {
  createThemedStyles,
  RADII,
  TOUCH_TARGET_SIZE,
} from '../../stylesheets/theme';
import { Icon, Text, type IconName, type MapMarker } from '../common';
import { ClusterCircle } from './ClusterCircle';

/** Fits an icon beside three digits. */
const PIN_WIDTH = 60;
const USER_DOT_SIZE = 28;

type MarkerBehavior = Pick<MapMarker, 'accessibilityLabel' | 'onPress'>;

interface PinProps {
  /** By default the colour of controls. */
  fill?: string;
  icon?: IconName;
  label?: string;
}

function Pin({ fill, icon, label }: PinProps) {
  const styles = useStyles();
  const fillStyle = fill !== undefined && { backgroundColor: fill };
  return (
    <View style={styles.pin}>
      <View style={[styles.pinTip, styles.pinTipOutline]} />
      <View style={[styles.shape, styles.pinBody, fillStyle]}>
        {icon && <Icon name={icon} size={15} color="onPrimary" />}
        {label !== undefined && (
          <Text
            variant="label"
            weight="bold"
            color="onPrimary"
            allowFontScaling={false}
          >
            {label}
          </Text>
        )}
      </View>
      <View style={[styles.pinTip, styles.pinTipFill, fillStyle]} />
    </View>
  );
}

function UserDot() {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={[styles.shape, styles.userDot]} />
    </View>
  );
}

export function createPinMarker(
  point: Position & { id: string },
  pin: PinProps,
  behavior: MarkerBehavior,
): MapMarker {
  return {
    ...behavior,
    key: JSON.stringify([point.id, pin]),
    position: point,
    content: <Pin {...pin} />,
    width: PIN_WIDTH,
    height: TOUCH_TARGET_SIZE,
    anchor: 'bottom',
  };
}

export function createClusterMarker(
  cluster: Cluster<unknown>,
  shares: StatusShare[],
  behavior: MarkerBehavior,
): MapMarker {
  const count = cluster.points.length;
  return {
    ...behavior,
    key: JSON.stringify([cluster.lat, cluster.lon, count, shares]),
    position: cluster,
    content: <ClusterCircle count={count} shares={shares} />,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    anchor: 'center',
  };
}

export function createUserMarker(
  position: Position,
  accessibilityLabel: string,
): MapMarker {
  return {
    accessibilityLabel,
    key: 'user',
    position,
    content: <UserDot />,
    width: USER_DOT_SIZE,
    height: USER_DOT_SIZE,
    anchor: 'center',
  };
}

const useStyles = createThemedStyles(colors => ({
  shape: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.onPrimary,
    backgroundColor: colors.control,
  },
  pin: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  pinBody: {
    minWidth: 36,
    height: 28,
    gap: 2,
    marginBottom: 7,
    paddingHorizontal: 5,
    borderRadius: RADII.medium,
  },
  pinTip: { position: 'absolute', transform: [{ rotate: '45deg' }] },
  pinTipOutline: {
    bottom: 3,
    width: 12,
    height: 12,
    backgroundColor: colors.onPrimary,
  },
  pinTipFill: {
    bottom: 5,
    width: 8,
    height: 8,
    backgroundColor: colors.control,
  },
  halo: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: `${colors.accent}40`,
  },
  userDot: {
    width: 16,
    height: 16,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
