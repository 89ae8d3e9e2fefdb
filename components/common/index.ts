export {
  useAppStore,
  useDeviceServices,
  useFormatter,
  useNativeComponents,
  useStores,
} from './app-context';
export * from './AppRoot';
export * from './Button';
export * from './Card';
export * from './Chip';
export * from './ConfirmDialog';
export * from './CountPill';
export * from './DateTimeDialog';
export * from './DiscardChangesGuard';
export * from './EmptyState';
export * from './FactRow';
export * from './HeaderBar';
export * from './Icon';
export * from './IconButton';
export * from './List';
export * from './ListRow';
export * from './native-components';
export * from './Notice';
export * from './ProgressBar';
export * from './PullToRefresh';
export * from './Screen';
export * from './SearchField';
export * from './SearchScreen';
export * from './Section';
export * from './SegmentedControl';
export * from './Sheet';
export * from './Skeleton';
export * from './Tag';
export * from './Text';
export * from './TextField';
export * from './Touchable';
export * from './use-error-message';
export * from './use-field-error-message';
export * from './use-push-screen';
export * from './use-try-save';
export * from './WaterGradient';
export * from './Wordmark';
