import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import { Section } from '../common';

/** FlashList otherwise follows the first visible row to its index in the new results. */
const SCROLL_ANCHORING = { disabled: true };

/** A virtualised list below a search field. It returns to its top when `query` changes. */
export function SearchResultList<Item>({
  query,
  ...props
}: FlashListProps<Item> & { query: string }) {
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlashList
      ref={listRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...props}
    />
  );
}

export function ListHeading(props: { title: string; count?: number }) {
  return <Section {...props} style={styles.heading} />;
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: PAGE_MARGIN, paddingTop: 14, paddingBottom: 2 },
});
