import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { PAGE_MARGIN, useTheme } from '../../stylesheets/theme';
import { useAppStore } from '../common';
import { SourceCredit } from '../conditions';

/** FlashList otherwise follows the first visible row to its index in the new order. */
const SCROLL_ANCHORING = { disabled: true };

interface SpotListProps<Item> extends FlashListProps<Item> {
  data: readonly Item[];
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
}

/** A virtualised list of rows that show conditions, with pull to refresh and the source's credit. */
export function SpotList<Item>({
  scrollResetKey,
  ...props
}: SpotListProps<Item>) {
  const { colors } = useTheme();
  const refreshSummaries = useAppStore(
    'conditions',
    state => state.refreshSummaries,
  );
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function refreshConditions() {
    setIsRefreshing(true);
    refreshSummaries().finally(() => setIsRefreshing(false));
  }

  return (
    <FlashList
      ref={listRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshConditions}
          tintColor={colors.accent}
        />
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {props.data.length > 0 && <SourceCredit />}
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ footer: { padding: PAGE_MARGIN } });
