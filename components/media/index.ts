export { MediaField } from './MediaField';
export { MediaGallery } from './MediaGallery';
export { MediaSummary } from './MediaSummary';
export { MediaViewerScreen } from './MediaViewerScreen';
export { useMediaDraft } from './use-media-draft';
export { useUnsentFileCount } from './use-upload-statuses';
export { WifiOnlyRow } from './WifiOnlyRow';
