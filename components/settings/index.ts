export * from './DeleteAccountScreen';
export * from './DisplayNameScreen';
export * from './PriorDivesScreen';
export * from './SettingsScreen';
