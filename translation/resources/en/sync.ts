export const sync = {
  title: 'Sync',
  syncNow: 'Sync now',
  lastSynced: 'Last synced {{time}}',
  neverSynced: 'Not fully synced on this phone yet',
  firstSyncIncomplete:
    'What you saved in your account appears here once this phone has synced.',
  status: {
    idle: {
      title: 'Up to date',
      message:
        'Your changes are saved to your account and reach your other phones automatically.',
    },
    syncing: {
      title: 'Syncing…',
      message:
        'Sumbi is sending and fetching your changes. You can keep using the app meanwhile.',
    },
    offline: {
      title: 'No connection',
      message:
        'Everything you save stays on this phone and syncs when you’re back online.',
    },
    failed: {
      title: 'Can’t sync right now',
      message:
        'Everything you saved is still on this phone. Sumbi keeps trying automatically.',
    },
    expired: {
      title: 'Sign in to keep syncing',
      message:
        'Your sign-in has expired. Everything you saved is still on this phone.',
    },
  },
  notice: {
    details: 'Details',
    expired: 'Sync is paused until you sign in again',
    pendingCount_one: '{{count, number}} change is waiting to sync',
    pendingCount_other: '{{count, number}} changes are waiting to sync',
  },
  needsAttention: 'Needs attention',
  errorCount_one: '{{count, number}} change needs attention',
  errorCount_other: '{{count, number}} changes need attention',
  errorsKept:
    'What couldn’t be saved to your account stays on this phone until you decide.',
  pending: {
    title: 'Waiting to sync',
    removedRecord: '{{name}} (removed)',
    deletion: 'Deleted on this phone',
    remaining: 'and {{remainingCount, number}} more',
    uploadCount_one: '{{count}} photo or video to upload',
    uploadCount_other: '{{count}} photos or videos to upload',
  },
  recordTypes: {
    profile_one: 'Profile and settings',
    profile_other: 'Profile and settings',
    favorite_one: 'Favorite',
    favorite_other: 'Favorites',
    review_one: 'Review',
    review_other: 'Reviews',
    seenSpecies_one: 'Sighting',
    seenSpecies_other: 'Sightings',
    achievementUnlock_one: 'Achievement',
    achievementUnlock_other: 'Achievements',
    mySpot_one: 'My Spot',
    mySpot_other: 'My Spots',
    diveLog_one: 'Dive log',
    diveLog_other: 'Dive logs',
    mediaItem_one: 'Photo or video',
    mediaItem_other: 'Photos and videos',
  },
  causes: {
    futureDate:
      'The dive’s date and time are in the future. Check them, and your phone’s clock.',
    invalid: 'Some of its details weren’t accepted.',
    deleted: 'It was deleted on another phone before your edit synced.',
    logDeleted: 'The dive it belongs to was deleted.',
    notInCatalog: 'What it refers to is no longer listed in Sumbi.',
    accountLimit:
      'Your account has reached the limit of {{maxRecordCount, number}}. Delete some, then try again.',
    mediaLimit:
      'This dive already has {{maxMediaCount}} photos and videos. Remove one, then try again.',
  },
  actions: {
    correct: 'Fix',
    saveAsNew: 'Save as new',
    retry: 'Try again',
  },
  resubmitted: 'Saved. It goes out with the next sync.',
  discard: {
    open: 'Discard',
    title: 'Discard this change?',
    edit: 'Your edit is lost. The version in your account stays.',
    onlyCopy: 'This is the only copy. It can’t be brought back.',
    confirm: 'Discard change',
  },
};
