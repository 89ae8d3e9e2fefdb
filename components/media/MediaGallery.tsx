import { useNavigation } from '@react-navigation/native';
import { MEDIA_QUOTA_GB } from '@sumbi/models/media';
import type { MediaItem } from '@sumbi/models/records';
import { zip } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { isUploadFailure, type UploadStatus } from '../../services/media';
import { Notice, Section, useAppStore } from '../common';
import { MediaCell, MediaGrid } from './MediaGrid';
import { MediaTile } from './MediaTile';
import { UploadBadge } from './UploadBadge';
import { useLogMedia } from './use-log-media';
import { useUploadStatuses } from './use-upload-statuses';

/** Explains why items are not uploaded, and offers a retry for those that failed. */
function UploadNotice({
  items,
  statuses,
}: {
  items: MediaItem[];
  statuses: UploadStatus[];
}) {
  const { t } = useTranslation();
  const retryUpload = useAppStore('uploads', state => state.retryUpload);

  function retryFailedUploads() {
    zip(items, statuses)
      .filter(([, status]) => isUploadFailure(status))
      .forEach(([item]) => retryUpload(item.id));
  }

  const failure = statuses.find(isUploadFailure);
  if (failure) {
    return (
      <Notice
        icon="alert-circle-outline"
        iconColor="error"
        message={t(`media.notices.${failure}`, { quotaGb: MEDIA_QUOTA_GB })}
        action={{ label: t('common.retry'), onPress: retryFailedUploads }}
      />
    );
  }
  const waitingStatus = statuses.find(
    status => status !== 'uploaded' && status !== 'uploading',
  );
  if (!waitingStatus || statuses.includes('uploading')) {
    return null;
  }
  return (
    <Notice
      icon="cloud-upload-outline"
      message={t(`media.notices.${waitingStatus}`)}
    />
  );
}

/** The photos and videos of a saved log, with their upload statuses. */
export function MediaGallery({ logId }: { logId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useLogMedia(logId);
  const statuses = useUploadStatuses(items);
  if (items.length === 0) {
    return null;
  }

  return (
    <Section title={t('media.title')}>
      <MediaGrid>
        {zip(items, statuses).map(([item, status], index) => (
          <MediaCell key={item.id}>
            <MediaTile
              item={item}
              label={t('media.nameAndStatus', {
                name: t(`media.names.${item.kind}`, { position: index + 1 }),
                status: t(`media.statuses.${status}`),
              })}
              onPress={() =>
                navigation.navigate('MediaViewer', {
                  items,
                  initialIndex: index,
                })
              }
            >
              <UploadBadge mediaId={item.id} status={status} />
            </MediaTile>
          </MediaCell>
        ))}
      </MediaGrid>
      <UploadNotice items={items} statuses={statuses} />
    </Section>
  );
}
