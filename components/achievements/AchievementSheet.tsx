import type { AchievementProgress } from '@sumbi/models/achievements';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet, Tag, Text, useFormatter } from '../common';
import { AchievementProgressBar } from './AchievementProgressBar';
import { Badge } from './Badge';
import { useAchievementText } from './use-achievement-text';

interface AchievementSheetProps {
  progress: AchievementProgress;
  onClose(): void;
}

export function AchievementSheet({ progress, onClose }: AchievementSheetProps) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const { title, goal, ratio } = useAchievementText(progress);
  const { tier, unlockedAt } = progress;

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <View style={styles.content}>
        <Badge progress={progress} size={144} />
        <Tag label={t(`achievements.tiers.${tier}`)} />
        <Text variant="rowTitle" align="center">
          {goal}
        </Text>
        <AchievementProgressBar progress={progress} />
        <Text color="secondaryText" align="center">
          {unlockedAt === null
            ? ratio
            : t('achievements.unlockedOn', {
                date: formatInstant(unlockedAt, 'date'),
              })}
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: 12, paddingHorizontal: 24 },
});
