import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RefreshStatus } from '../../stores/conditions-store';
import { Notice, Skeleton } from '../common';

export function ReviewSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton width="40%" height={16} />
      <Skeleton height={12} />
      <Skeleton width="75%" height={12} />
    </View>
  );
}

interface LoadFailureNoticeProps {
  status: RefreshStatus;
  /** `outdated` if earlier reviews are shown instead of the requested ones. */
  result: 'missing' | 'outdated';
  onRetry(): void;
}

/** Renders nothing unless `status` is a failure. */
export function LoadFailureNotice({
  status,
  result,
  onRetry,
}: LoadFailureNoticeProps) {
  const { t } = useTranslation();
  if (status === 'loading' || status === 'loaded') {
    return null;
  }
  return (
    <Notice
      icon={status === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'}
      message={t(`reviews.loadFailure.${status}.${result}`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 10, paddingVertical: 8 },
});
