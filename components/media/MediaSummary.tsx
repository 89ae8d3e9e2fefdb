import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isUploadFailure } from '../../services/media';
import { Icon, Text, useFormatter } from '../common';
import { useLogMedia } from './use-log-media';
import { useUploadStatuses } from './use-upload-statuses';

/** The number of a log's photos and videos, for a list row. Its icon marks incomplete uploads. */
export function MediaSummary({ logId }: { logId: string }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const statuses = useUploadStatuses(useLogMedia(logId));
  if (statuses.length === 0) {
    return null;
  }
  const failure = statuses.find(isUploadFailure);
  const incompleteStatus = statuses.find(status => status !== 'uploaded');

  return (
    <View
      accessible
      role="img"
      aria-label={t('media.nameAndStatus', {
        name: t('media.itemCount', { count: statuses.length }),
        status: t(
          `media.statuses.${failure ?? incompleteStatus ?? 'uploaded'}`,
        ),
      })}
      style={styles.summary}
    >
      {failure ? (
        <Icon name="image-off-outline" size={16} color="error" />
      ) : (
        <Icon
          name={incompleteStatus ? 'image-sync-outline' : 'image-outline'}
          size={16}
          color={incompleteStatus ? 'caution' : 'secondaryText'}
        />
      )}
      <Text variant="caption" color="secondaryText">
        {formatNumber(statuses.length)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
