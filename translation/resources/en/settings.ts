export const settings = {
  title: 'Settings',
  language: 'Language',
  units: 'Units',
  unitSystems: {
    metric: 'Metric (m, °C)',
    imperial: 'Imperial (ft, °F)',
  },
  homeHemisphere: 'Home hemisphere',
  sections: {
    general: 'General',
    account: 'Account',
  },
  priorDives: {
    title: 'Dives before Sumbi',
    explanation:
      'Continue the numbering of an earlier logbook. This changes dive numbers only, not stats or achievements.',
    label: 'Number of dives',
    hint: 'Your first log will be #{{number}}.',
    invalid: 'Enter a whole number from 0 to {{max}}.',
  },
  signOut: {
    title: 'Sign out',
    synced: {
      title: 'Sign out of this phone?',
      message:
        'Your logbook stays in your account and is removed from this phone. You need a connection to sign in again.',
      confirm: 'Sign out',
    },
    unsynced: {
      title: 'Sign out before syncing?',
      message_one:
        '{{count, number}} change is only on this phone. Signing out deletes it.',
      message_other:
        '{{count, number}} changes are only on this phone. Signing out deletes them.',
      confirm: 'Delete and sign out',
    },
  },
  deleteAccount: {
    title: 'Delete account',
    warning: 'This can’t be undone',
    consequences:
      'Your dive logs, photos and videos, favorites, My Spots, collection and achievements are deleted from Sumbi right away, and from each of your phones when it next connects.\n\nYour reviews stay, signed “Former diver”.',
    confirmationWord: 'DELETE',
    label: 'Type {{word}} to confirm',
    submit: 'Delete my account',
    deleted: 'Your account has been deleted.',
  },
};
