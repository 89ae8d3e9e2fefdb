import type { FlashListProps } from '@shopify/flash-list';
import {
  listMonthSections,
  type MonthHeading,
  type NumberedDive,
} from '@sumbi/models/logbook';
import { useMemo } from 'react';
import { List, ListHeading, useFormatter } from '../common';
import { DiveRow } from './DiveRow';

type ListItem = MonthHeading | NumberedDive;

export interface DiveListProps
  extends Pick<
    FlashListProps<unknown>,
    | 'ListHeaderComponent'
    | 'ListFooterComponent'
    | 'contentContainerStyle'
    | 'refreshControl'
  > {
  dives: readonly NumberedDive[];
  /** The search that selected `dives`. */
  query: string;
}

function MonthRow({ yearMonth, diveCount }: MonthHeading) {
  const { formatWallClock } = useFormatter();
  return (
    <ListHeading
      title={formatWallClock(`${yearMonth}-01`, 'yearMonth')}
      count={diveCount}
    />
  );
}

const getItemKey = (item: ListItem) =>
  'log' in item ? item.log.id : item.yearMonth;

const getItemType = (item: ListItem) => ('log' in item ? 'dive' : 'month');

const renderItem = ({ item }: { item: ListItem }) =>
  'log' in item ? (
    <DiveRow dive={item} dateStyle="monthDayTime" />
  ) : (
    <MonthRow {...item} />
  );

/** Lists dives from newest to oldest in month sections. */
export function DiveList({ dives, query, ...props }: DiveListProps) {
  const items = useMemo(() => listMonthSections(dives), [dives]);
  return (
    <List
      scrollResetKey={query}
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      {...props}
    />
  );
}
