export const media = {
  title: 'Photos and videos',
  add: 'Add',
  addTitle: 'Add photos or videos',
  limits:
    '{{itemCount}} of {{maxCount}} · Videos up to {{maxDurationS}} seconds',
  sources: {
    library: 'Choose from library',
    photoCamera: 'Take a photo',
    videoCamera: 'Record a video',
  },
  names: {
    photo: 'Photo {{position}}',
    video: 'Video {{position}}',
  },
  remove: {
    photo: 'Remove photo {{position}}',
    video: 'Remove video {{position}}',
  },
  nameAndStatus: '{{name}}, {{status}}',
  itemCount_one: '{{count}} photo or video',
  itemCount_other: '{{count}} photos or videos',
  statuses: {
    pending: 'Waiting to upload',
    waitingForWifi: 'Waiting for Wi-Fi',
    onOtherPhone: 'Still on your other phone',
    uploading: 'Uploading',
    uploaded: 'Uploaded',
    failed: 'Upload failed',
    rejected: 'File not accepted',
    overQuota: 'Storage full',
  },
  notices: {
    pending: 'Saved on this phone. Uploads as soon as you’re connected.',
    waitingForWifi: 'Saved on this phone. Uploads when you’re on Wi-Fi.',
    onOtherPhone: 'To finish uploading, open Sumbi on your other phone.',
    failed: 'An upload didn’t finish. The file is safe on this phone.',
    rejected:
      'Sumbi couldn’t read a file. Try again, or edit the dive to remove it.',
    overQuota:
      'Your account’s {{quotaGb}} GB of storage is full, so a file is only on this phone. Remove some photos or videos, then try again.',
  },
  errors: {
    cameraDenied:
      'Sumbi needs camera access to take photos and videos for your log.',
    libraryDenied: 'Sumbi needs access to your photos to add them to your log.',
    cameraUnavailable:
      'The camera isn’t available. Choose from your library instead.',
    unsupportedFormat:
      'A file couldn’t be read and was left out. Videos must be MP4 or MOV.',
    videoTooLong:
      'Videos over {{maxDurationS}} seconds were left out. Trim them in your photos app first.',
    photoTooLarge: 'Photos over {{maxPhotoSizeMb}} MB were left out.',
    videoTooLarge:
      'Videos over {{maxVideoSizeMb}} MB were left out. Trim them in your photos app first.',
    tooMany:
      'A dive holds up to {{maxCount}} photos and videos, so the rest were left out.',
    overLimit:
      'A dive holds up to {{maxCount}} photos and videos. Remove some to save.',
  },
  viewer: {
    position: '{{position}} of {{itemCount}}',
    previous: 'Previous',
    next: 'Next',
    play: 'Play video',
    loadFailed: {
      photo: 'This photo didn’t load. Check your signal.',
      video: 'This video didn’t play. Check your signal.',
    },
  },
  wifiOnly: {
    title: 'Upload on Wi-Fi only',
    subtitle: 'For photos and videos. Dives always sync.',
  },
  progress: '{{percent}}%',
};
