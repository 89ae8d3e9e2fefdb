import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Notice, useAppStore } from '../common';
import { STATUS_ICONS, useSyncSummary } from './use-sync-summary';

/** Renders nothing unless the session expired, a change was rejected, or changes cannot be sent. */
export function SyncNotice({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, isBlocked, syncErrors, syncAction } = useSyncSummary();
  const pendingCount = useAppStore('records', state => state.pendingCount);
  const detailsAction = {
    label: t('sync.notice.details'),
    onPress: () => navigation.navigate('Sync'),
  };

  function getNoticeProps(): ComponentProps<typeof Notice> | null {
    if (status === 'expired') {
      return {
        icon: STATUS_ICONS.expired,
        iconColor: 'caution',
        message: t('sync.notice.expired'),
        action: syncAction,
      };
    }
    if (syncErrors.length > 0) {
      return {
        icon: 'alert-circle-outline',
        iconColor: 'error',
        message: t('sync.errorCount', { count: syncErrors.length }),
        action: detailsAction,
      };
    }
    if (isBlocked && pendingCount > 0) {
      return {
        icon: STATUS_ICONS[status],
        message: t('sync.notice.pendingCount', { count: pendingCount }),
        action: detailsAction,
      };
    }
    return null;
  }

  const noticeProps = getNoticeProps();
  return (
    noticeProps && (
      <View style={style}>
        <Notice {...noticeProps} />
      </View>
    )
  );
}
