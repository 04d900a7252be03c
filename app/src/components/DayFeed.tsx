import { MINUTE, type IsoTime } from '@mitaine/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useNow } from '../hooks/useNow';
import { space } from '../styles/theme';
import { useFormat } from '../utils/useFormat';
import { Button } from './Button';
import { ListGroup } from './ListGroup';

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

  const days: { title: string; items: Item[] }[] = [];
  for (const item of feed.data ?? []) {
    const title = format.day(timeOf(item), now);
    const day = days.find(one => one.title === title);
    if (day) day.items.push(item);
    else days.push({ title, items: [item] });
  }

  function loadOlder() {
    // It would cancel a refetch that is bringing a new item.
    if (feed.hasNextPage && !feed.isFetching) void feed.fetchNextPage();
  }

  return (
    <FlatList
      data={days}
      keyExtractor={day => day.title}
      renderItem={({ item: day }) => (
        <ListGroup title={day.title}>{day.items.map(rowOf)}</ListGroup>
      )}
      onEndReached={loadOlder}
      ListHeaderComponent={header}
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
      style={styles.list}
      contentContainerStyle={styles.days}
    />
  );
}

const styles = StyleSheet.create({
  // Out to the screen's edges, so that the cards' shadows are not cut.
  list: { marginHorizontal: -space.xl },
  days: { gap: space.lg, paddingHorizontal: space.xl, paddingBottom: space.sm },
});
