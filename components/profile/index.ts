export * from './ProfileScreen';
export * from './SettingsButton';
