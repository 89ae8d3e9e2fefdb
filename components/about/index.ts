export * from './AboutScreen';
export * from './PrivacyScreen';
