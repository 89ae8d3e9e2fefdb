import {
  groupDives,
  type DiveGroup,
  type DiveGrouping,
} from '@sumbi/models/logbook';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN } from '../../stylesheets/theme';
import { EmptyState, Screen, Text } from '../common';
import type { ScreenProps } from '../navigation';
import { DiveList } from './DiveList';
import { DiveTotals } from './DiveTotals';
import { useDiveSearch } from './use-dive-search';
import { useGroupTitle } from './use-group-title';

interface GroupHeaderProps {
  grouping: DiveGrouping;
  group: DiveGroup;
  query: string;
}

function GroupHeader({ grouping, group, query }: GroupHeaderProps) {
  const { t } = useTranslation();
  const title = useGroupTitle(grouping, group);
  return (
    <>
      <View style={styles.heading}>
        <Text variant="title" color="accent" role="heading">
          {title}
        </Text>
        {query !== '' && (
          <Text color="secondaryText">{t('logbook.matching', { query })}</Text>
        )}
      </View>
      <DiveTotals dives={group.dives} />
    </>
  );
}

/** The dives of one year, country, spot or buddy. */
export function DiveGroupScreen({
  navigation,
  route,
}: ScreenProps<'DiveGroup'>) {
  const { t } = useTranslation();
  const { grouping, value, query } = route.params;
  const dives = useDiveSearch(query);
  const group = useMemo(
    () => groupDives(dives, grouping).find(other => other.value === value),
    [dives, grouping, value],
  );

  return (
    <Screen>
      {group ? (
        <DiveList
          dives={group.dives}
          query={query}
          ListHeaderComponent={
            <GroupHeader grouping={grouping} group={group} query={query} />
          }
        />
      ) : (
        <EmptyState
          icon="book-open-blank-variant"
          title={t('logbook.emptyGroup.title')}
          message={t('logbook.emptyGroup.message')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: PAGE_MARGIN, paddingHorizontal: PAGE_MARGIN },
});
