import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import { Screen, SearchField } from '../common';

type PickerLayoutProps = ComponentProps<typeof SearchField> & {
  footer?: ReactNode;
};

/** A search field above a picker's list. */
export function PickerLayout({
  footer,
  children,
  ...searchProps
}: PropsWithChildren<PickerLayoutProps>) {
  return (
    <Screen footer={footer}>
      <SearchField {...searchProps} style={styles.search} />
      {children}
    </Screen>
  );
}

/** In a picker's list, a string is a heading. An empty section has none. */
export function createSectionItems<Item>(
  heading: string,
  items: Item[],
): (string | Item)[] {
  return items.length > 0 ? [heading, ...items] : [];
}

export const SECTION_LIST_PROPS = {
  keyExtractor: (item: string | { id: string }) =>
    typeof item === 'string' ? item : item.id,
  getItemType: (item: unknown) => typeof item,
};

const styles = StyleSheet.create({
  search: { marginTop: 12, marginBottom: 4, marginHorizontal: PAGE_MARGIN },
});
