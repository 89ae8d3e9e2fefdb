import { useNavigation } from '@react-navigation/native';
import { selectFeaturedAchievements } from '@sumbi/models/achievements';
import { useTranslation } from 'react-i18next';
import { Section, useAppStore } from '../common';
import { AchievementGrid } from './AchievementGrid';

const FEATURED_COUNT = 3;

/** The latest unlock and the next goals, for the Profile tab. */
export function AchievementsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progressList = useAppStore('achievements', state => state.progressList);
  return (
    <Section
      title={t('achievements.title')}
      action={{
        label: t('achievements.seeAll'),
        onPress: () => navigation.navigate('Achievements'),
      }}
    >
      <AchievementGrid
        progressList={selectFeaturedAchievements(progressList, FEATURED_COUNT)}
      />
    </Section>
  );
}
