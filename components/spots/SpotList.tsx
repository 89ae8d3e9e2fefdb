import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import { List, PullToRefresh, useAppStore, type ListProps } from '../common';
import { SourceCredit } from '../conditions';

/** A virtualised list of rows that show conditions, with pull to refresh and the source's credit. */
export function SpotList<Item>(props: ListProps<Item>) {
  const refreshSummaries = useAppStore(
    'conditions',
    state => state.refreshSummaries,
  );

  return (
    <List
      refreshControl={<PullToRefresh onRefresh={refreshSummaries} />}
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
