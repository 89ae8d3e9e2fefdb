import { useNavigation } from '@react-navigation/native';
import {
  computeDiveTotals,
  groupDives,
  type DiveGroup,
  type DiveGrouping,
} from '@sumbi/models/logbook';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CountPill,
  Icon,
  List,
  Text,
  Touchable,
  useFormatter,
} from '../common';
import type { DiveListProps } from './DiveList';
import { useRowStyles } from './row-styles';
import { useGroupTitle } from './use-group-title';

interface GroupRowProps {
  grouping: DiveGrouping;
  group: DiveGroup;
  query: string;
}

function GroupRow({ grouping, group, query }: GroupRowProps) {
  const { t } = useTranslation();
  const { formatDuration, formatMeasure } = useFormatter();
  const navigation = useNavigation();
  const styles = useRowStyles();
  const title = useGroupTitle(grouping, group);
  const totals = computeDiveTotals(group.dives);

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('DiveGroup', {
          grouping,
          value: group.value,
          query,
        })
      }
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t('logbook.groupTotals', {
            bottomTime: formatDuration(totals.bottomTimeMin),
            depth: formatMeasure('depth', totals.maxDepthM),
          })}
        </Text>
      </View>
      <CountPill count={totals.diveCount} />
      <Icon name="chevron-right" color="secondaryText" />
    </Touchable>
  );
}

export function GroupList({
  grouping,
  dives,
  query,
  ...props
}: DiveListProps & { grouping: DiveGrouping }) {
  const groups = useMemo(() => groupDives(dives, grouping), [dives, grouping]);
  return (
    <List
      scrollResetKey={query}
      data={groups}
      keyExtractor={group => group.value ?? ''}
      renderItem={({ item }) => (
        <GroupRow grouping={grouping} group={item} query={query} />
      )}
      {...props}
    />
  );
}
