import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import { Screen } from './Screen';
import { SearchField } from './SearchField';

/** A screen with a search field above its list. */
export function SearchScreen({
  footer,
  children,
  ...searchProps
}: ComponentProps<typeof Screen> & ComponentProps<typeof SearchField>) {
  return (
    <Screen footer={footer}>
      <SearchField {...searchProps} style={styles.search} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginTop: 12, marginBottom: 4, marginHorizontal: PAGE_MARGIN },
});
