import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UploadStatus } from '../../services/media';
import { RADII, SCORE_FILLS } from '../../stylesheets/theme';
import { Icon, ProgressBar, Text, useAppStore, type IconName } from '../common';
import { OVERLAY_COLOR } from './overlay-color';

const BADGES: Record<
  Exclude<UploadStatus, 'uploading'>,
  { icon: IconName; backgroundColor: string }
> = {
  pending: { icon: 'cloud-upload-outline', backgroundColor: OVERLAY_COLOR },
  waitingForWifi: { icon: 'wifi', backgroundColor: OVERLAY_COLOR },
  onOtherPhone: { icon: 'cellphone', backgroundColor: OVERLAY_COLOR },
  uploaded: { icon: 'check', backgroundColor: SCORE_FILLS.excellent },
  failed: { icon: 'exclamation-thick', backgroundColor: SCORE_FILLS.danger },
  rejected: { icon: 'exclamation-thick', backgroundColor: SCORE_FILLS.danger },
  overQuota: { icon: 'cloud-alert', backgroundColor: SCORE_FILLS.danger },
};

function UploadProgress({ mediaId }: { mediaId: string }) {
  const { t } = useTranslation();
  const attempt = useAppStore('uploads', state => state.attempts[mediaId]);
  const fraction = attempt?.status === 'uploading' ? attempt.fraction : 0;
  return (
    <View style={styles.progress}>
      <Text weight="bold" color="onPrimary" maxFontSizeMultiplier={1.2}>
        {t('media.progress', { percent: Math.floor(fraction * 100) })}
      </Text>
      <ProgressBar fraction={fraction} label={t('media.statuses.uploading')} />
    </View>
  );
}

/** Shows the upload status of an item over its `MediaTile`. */
export function UploadBadge({
  mediaId,
  status,
}: {
  mediaId: string;
  status: UploadStatus;
}) {
  if (status === 'uploading') {
    return <UploadProgress mediaId={mediaId} />;
  }
  const { icon, backgroundColor } = BADGES[status];
  // Nearly every item is uploaded, so that badge is the least prominent.
  const size = status === 'uploaded' ? 10 : 18;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon name={icon} size={size} color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 4,
    right: 4,
    padding: 3,
    borderRadius: RADII.pill,
  },
  progress: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    backgroundColor: OVERLAY_COLOR,
  },
});
