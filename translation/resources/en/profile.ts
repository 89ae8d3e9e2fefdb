export const profile = {
  title: 'My diving',
  guest: {
    title: 'Make Sumbi yours',
    message:
      'Sign in to log dives, keep favorites, collect marine life and earn badges.',
    languageAndUnits: 'Language and units',
  },
};
