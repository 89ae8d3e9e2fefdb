import {
  isUnlocked,
  type AchievementProgress,
} from '@sumbi/models/achievements';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADII } from '../../stylesheets/theme';
import { Text, Touchable } from '../common';
import { AchievementProgressBar } from './AchievementProgressBar';
import { AchievementSheet } from './AchievementSheet';
import { Badge } from './Badge';
import { useAchievementText } from './use-achievement-text';

const CELL_PADDING = 4;

interface AchievementCardProps {
  progress: AchievementProgress;
  onPress(): void;
}

function AchievementCard({ progress, onPress }: AchievementCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, ratio } = useAchievementText(progress);
  return (
    <Touchable
      aria-label={
        isUnlocked(progress)
          ? t('achievements.unlockedBadge', { title })
          : t('achievements.lockedBadge', { title, progress: ratio })
      }
      onPress={onPress}
      style={styles.card}
    >
      <Badge progress={progress} size={72} />
      <View style={styles.title}>
        <Text
          variant="caption"
          weight="medium"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
      </View>
      <AchievementProgressBar progress={progress} />
      <Text variant="small" color="secondaryText" align="center">
        {isUnlocked(progress) ? t('achievements.unlocked') : ratio}
      </Text>
    </Touchable>
  );
}

/** Badge cards, three across. Each opens a sheet with its goal. */
export function AchievementGrid({
  progressList,
}: {
  progressList: AchievementProgress[];
}) {
  const styles = useStyles();
  const [selectedProgress, setSelectedProgress] =
    useState<AchievementProgress>();
  return (
    <View style={styles.grid}>
      {progressList.map(progress => (
        <View key={progress.achievement.id} style={styles.cell}>
          <AchievementCard
            progress={progress}
            onPress={() => setSelectedProgress(progress)}
          />
        </View>
      ))}
      {selectedProgress && (
        <AchievementSheet
          progress={selectedProgress}
          onClose={() => setSelectedProgress(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '33.33%', padding: CELL_PADDING },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 5,
    padding: 10,
    borderRadius: RADII.large,
    backgroundColor: colors.surface,
  },
  title: { flexGrow: 1, justifyContent: 'center', marginHorizontal: -4 },
}));
