import {
  isUnlocked,
  type AchievementProgress,
} from '@sumbi/models/achievements';
import { ProgressBar, useFormatter } from '../common';

export function AchievementProgressBar({
  progress,
}: {
  progress: AchievementProgress;
}) {
  const { localizeText } = useFormatter();
  const { achievement, value } = progress;
  return (
    <ProgressBar
      label={localizeText(achievement.title)}
      fraction={isUnlocked(progress) ? 1 : value / achievement.threshold}
      color={isUnlocked(progress) ? 'gold' : 'accent'}
    />
  );
}
