import {
  isUnlocked,
  type AchievementProgress,
} from '@sumbi/models/achievements';
import type { AchievementMetric } from '@sumbi/models/catalog';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import {
  BADGE_TEXT_COLOR,
  METRIC_COLORS,
  TIER_COLORS,
} from '../../stylesheets/badge-colors';
import { RADII, useTheme } from '../../stylesheets/theme';
import { Icon, Text, type IconName } from '../common';
import {
  BADGE_VIEW_BOX,
  DISC_RADIUS,
  RIM_PATHS,
  WATER_PATH,
} from './badge-shapes';
import { useAchievementText } from './use-achievement-text';

const METRIC_ICONS: Record<AchievementMetric, IconName> = {
  dives: 'diving-scuba',
  countries: 'earth',
  species: 'fish',
  maxDepth: 'anchor',
  bottomTimeMin: 'timer-outline',
  reviews: 'message-star',
  mySpots: 'map-marker-star',
};

function useBadgeColors(progress: AchievementProgress) {
  const { colors } = useTheme();
  return isUnlocked(progress)
    ? {
        rim: TIER_COLORS[progress.tier],
        disc: METRIC_COLORS[progress.achievement.metric],
        water: colors.onPrimary,
        text: BADGE_TEXT_COLOR,
      }
    : {
        rim: { light: colors.divider, dark: colors.divider },
        disc: colors.surface,
        water: colors.secondaryText,
        text: colors.secondaryText,
      };
}

/** Decorative: the text beside it states the achievement. */
export function Badge({
  progress,
  size,
}: {
  progress: AchievementProgress;
  size: number;
}) {
  const gradientId = useId();
  const { rim, disc, water, text } = useBadgeColors(progress);
  const { threshold } = useAchievementText(progress);

  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size }]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox={BADGE_VIEW_BOX}>
          <Defs>
            <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.8" y2="1">
              <Stop offset="0" stopColor={rim.light} />
              <Stop offset="1" stopColor={rim.dark} />
            </LinearGradient>
          </Defs>
          <Path
            d={RIM_PATHS[progress.tier]}
            fill={`url(#${gradientId})`}
            stroke={`url(#${gradientId})`}
            strokeWidth={6}
            strokeLinejoin="round"
          />
          <Circle r={DISC_RADIUS + 1.5} fill={rim.dark} />
          <Circle r={DISC_RADIUS} fill={disc} />
          <Path d={WATER_PATH} fill={water} opacity={0.16} />
        </Svg>
      </View>
      <Icon
        name={METRIC_ICONS[progress.achievement.metric]}
        size={size * 0.42}
        color={isUnlocked(progress) ? 'onPrimary' : 'secondaryText'}
      />
      <View
        style={[
          styles.plate,
          { backgroundColor: rim.light, borderColor: rim.dark },
        ]}
      >
        <Text
          weight="bold"
          align="center"
          allowFontScaling={false}
          style={{
            color: text,
            fontSize: size * 0.16,
            lineHeight: size * 0.21,
          }}
        >
          {threshold}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  plate: {
    position: 'absolute',
    bottom: 0,
    minWidth: '40%',
    paddingHorizontal: 6,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
