export * from './AchievementsScreen';
export * from './AchievementsSection';
export * from './UnlockToast';
