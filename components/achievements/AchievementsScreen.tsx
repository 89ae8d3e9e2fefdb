import { isUnlocked } from '@sumbi/models/achievements';
import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ProgressBar,
  ScrollScreen,
  Section,
  Text,
  useAppStore,
} from '../common';
import { FirstSyncPlaceholder } from '../sync';
import { AchievementGrid } from './AchievementGrid';

export function AchievementsScreen() {
  const { t } = useTranslation();
  const progressList = useAppStore('achievements', state => state.progressList);
  const metrics = uniq(
    progressList.map(({ achievement }) => achievement.metric),
  );
  const unlockedCount = progressList.filter(isUnlocked).length;
  const totalCount = progressList.length;
  const summary = t('achievements.summary', { unlockedCount, totalCount });
  const isFirstSyncIncomplete = useAppStore(
    'records',
    state => state.lastSyncedAt === null,
  );

  if (unlockedCount === 0 && isFirstSyncIncomplete) {
    return (
      <ScrollScreen hasMargin={false}>
        <FirstSyncPlaceholder />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen>
      <View style={styles.summary}>
        <Text variant="title" color="accent" role="heading">
          {summary}
        </Text>
        <ProgressBar
          fraction={unlockedCount / totalCount}
          label={summary}
          color="gold"
        />
      </View>
      {metrics.map(metric => (
        <Section key={metric} title={t(`achievements.metrics.${metric}`)}>
          <AchievementGrid
            progressList={progressList.filter(
              ({ achievement }) => achievement.metric === metric,
            )}
          />
        </Section>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ summary: { gap: 8 } });
