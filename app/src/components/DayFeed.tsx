import { MINUTE, type IsoTime } from '@mitaine/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { useNow } from '../hooks/useNow';
import { space } from '../styles/theme';
import { Button } from './Button';
import { GroupedList, type RowGroup } from './GroupedList';

interface Props<Item> {
  feed: UseInfiniteQueryResult<Item[]>;
  timeOf: (item: Item) => IsoTime;
  /** The row, with its key. */
  rowOf: (item: Item) => ReactElement;
  olderLabel: string;
  header?: ReactElement;
}

/** A feed in one card for each day, which loads older items as its end nears. */
export function DayFeed<Item>({
  feed,
  timeOf,
  rowOf,
  olderLabel,
  header,
}: Props<Item>) {
  const format = useFormat();
  const now = useNow(MINUTE);

  const days: RowGroup[] = [];
  for (const item of feed.data ?? []) {
    const title = format.day(timeOf(item), now);
    const day = days.find(one => one.title === title);
    if (day) day.data.push(rowOf(item));
    else days.push({ title, data: [rowOf(item)] });
  }

  function loadOlder() {
    // It would cancel a refetch that is bringing a new item.
    if (feed.hasNextPage && !feed.isFetching) void feed.fetchNextPage();
  }

  return (
    <GroupedList
      sections={days}
      onEndReached={loadOlder}
      ListHeaderComponent={
        header && <View style={styles.header}>{header}</View>
      }
      ListFooterComponent={
        feed.hasNextPage ? (
          <Button
            variant="link"
            label={olderLabel}
            busy={feed.isFetchingNextPage}
            onPress={loadOlder}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.lg } });
