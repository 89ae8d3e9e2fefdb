import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import { Section } from './Section';

/** FlashList otherwise follows the first visible row to its index in the new data. */
const SCROLL_ANCHORING = { disabled: true };

export interface ListProps<Item> extends FlashListProps<Item> {
  data: readonly Item[];
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
}

/** A virtualised list. On a tab, pressing the tab again scrolls it to the top. */
export function List<Item>({ scrollResetKey, ...props }: ListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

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

/** A heading between rows that run from edge to edge. */
export function ListHeading(props: { title: string; count?: number }) {
  return <Section {...props} style={styles.heading} />;
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: PAGE_MARGIN, paddingTop: 16, paddingBottom: 2 },
});
