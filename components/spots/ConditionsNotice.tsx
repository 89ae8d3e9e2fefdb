import { maxBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Notice, useAppStore } from '../common';
import { useConditionsText } from '../conditions';

/** Explains missing or old scores on a map or list. Renders nothing while they are current or loading. */
export function ConditionsNotice({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { formatAsOf } = useConditionsText();
  const status = useAppStore('conditions', state => state.summariesStatus);
  const views = useAppStore('conditions', state => state.viewsBySpotId);
  const refreshSummaries = useAppStore(
    'conditions',
    state => state.refreshSummaries,
  );
  const newestView = useMemo(
    () => maxBy([...views.values()], view => Date.parse(view.fetchedAt)),
    [views],
  );

  const isOffline = status === 'offline';
  const isCurrent = newestView !== undefined && newestView.status !== 'stale';
  if (status === 'loading' || (isCurrent && !isOffline)) {
    return null;
  }

  const message = newestView
    ? t(isOffline ? 'explore.notice.offline' : 'explore.notice.outdated', {
        asOf: formatAsOf(newestView.fetchedAt),
      })
    : t(`explore.notice.${isOffline ? 'offlineWithoutScores' : 'unavailable'}`);
  return (
    <View style={style}>
      <Notice
        icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
        message={message}
        action={{ label: t('common.retry'), onPress: refreshSummaries }}
      />
    </View>
  );
}
