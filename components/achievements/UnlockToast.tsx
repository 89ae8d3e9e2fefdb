import { useNavigation } from '@react-navigation/native';
import {
  findHighestTier,
  type AchievementProgress,
} from '@sumbi/models/achievements';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  FLOATING_SHADOW,
  RADII,
} from '../../stylesheets/theme';
import {
  HEADER_HEIGHT,
  IconButton,
  Text,
  Touchable,
  useAppStore,
  useFormatter,
} from '../common';
import { Badge } from './Badge';

const TOAST_DURATION_MS = 6000;

function ToastCard({ unlocks }: { unlocks: AchievementProgress[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localizeText } = useFormatter();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dismissToast = useAppStore(
    'achievements',
    state => state.dismissAnnouncement,
  );
  const heading =
    unlocks.length === 1
      ? t('achievements.toast.single')
      : t('achievements.toast.several', { unlockedCount: unlocks.length });
  const titles = unlocks
    .map(({ achievement }) => localizeText(achievement.title))
    .join(' · ');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${heading}: ${titles}`);
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [heading, titles, dismissToast]);

  function openAchievements() {
    dismissToast();
    navigation.navigate('Achievements');
  }

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={[styles.toast, { top: insets.top + HEADER_HEIGHT }]}
    >
      <Touchable onPress={openAchievements} style={styles.content}>
        <Badge progress={findHighestTier(unlocks)} size={56} />
        <View style={styles.text}>
          <Text weight="bold" color="accent">
            {heading}
          </Text>
          <Text variant="label" numberOfLines={2}>
            {titles}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        color="secondaryText"
        label={t('achievements.toast.dismiss')}
        onPress={dismissToast}
      />
    </Animated.View>
  );
}

/** Render it once, over the navigator. It sits below the header, clear of the app's other toasts. */
export function UnlockToast() {
  const progressList = useAppStore('achievements', state => state.progressList);
  const announcedIds = useAppStore('achievements', state => state.announcedIds);
  const unlocks = progressList.filter(({ achievement }) =>
    announcedIds.includes(achievement.id),
  );
  return unlocks.length > 0 ? <ToastCard unlocks={unlocks} /> : null;
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: 0,
    right: 0,
    margin: 8,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: colors.gold,
    borderRadius: RADII.large,
    backgroundColor: colors.elevated,
    boxShadow: FLOATING_SHADOW,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingLeft: 12,
  },
  text: { flex: 1 },
}));
