import { useState } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';
import { useTheme } from '../../stylesheets/theme';

interface PullToRefreshProps extends ViewProps {
  /** The spinner shows until the promise settles. */
  onRefresh(): Promise<unknown>;
}

/** A `refreshControl`. It forwards `viewProps` because on Android the scroll view becomes its child. */
export function PullToRefresh({ onRefresh, ...viewProps }: PullToRefreshProps) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...viewProps}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.control]}
    />
  );
}
