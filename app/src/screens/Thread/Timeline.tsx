import { MINUTE } from '@mitaine/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { LoadingView } from '../../components/states/LoadingView';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import type { ShownMessage } from '../../services/threads';
import { space } from '../../styles/theme';
import { Entry } from './Entry';

/** Within this of the newest message, the list follows new ones. Further up, it stays put. */
const NEAR_END = 160;
const HOLD_PLACE = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: NEAR_END,
};

interface Props {
  /** Newest first. */
  messages: ShownMessage[];
  namesSenders: boolean;
  older: UseInfiniteQueryResult;
}

function OlderPages({ older }: Pick<Props, 'older'>) {
  const { t } = useTranslation();
  if (!older.hasNextPage) return null;
  if (!older.isError || older.isFetching) return <LoadingView />;
  return (
    <Notice
      tone="neutral"
      message={t('messages.olderFailed')}
      action={{
        label: t('common.retry'),
        onPress: () => void older.fetchNextPage(),
      }}
    />
  );
}

export function Timeline({ messages, namesSenders, older }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE);
  const list = useRef<FlatList<ShownMessage>>(null);
  const [isAway, setAway] = useState(false);
  const toNewest = () => list.current?.scrollToOffset({ offset: 0 });

  const justWritten = messages[0]?.item?.id;
  useEffect(() => {
    if (justWritten) toNewest();
  }, [justWritten]);

  function entry({ item, index }: { item: ShownMessage; index: number }) {
    const above = messages[index + 1];
    const opensDay = !above || !isSameDay(above.createdAt, item.createdAt);
    const opensTurn = opensDay || above.senderId !== item.senderId;
    return (
      <Entry
        message={item}
        day={opensDay ? format.day(item.createdAt, now) : undefined}
        named={namesSenders && opensTurn}
      />
    );
  }

  return (
    <View style={styles.timeline}>
      <FlatList
        ref={list}
        inverted
        tabIndex={0}
        data={messages}
        renderItem={entry}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={HOLD_PLACE}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setAway(nativeEvent.contentOffset.y > NEAR_END)
        }
        onEndReached={() => older.hasNextPage && void loadOlder(older)}
        ListFooterComponent={<OlderPages older={older} />}
        contentContainerStyle={styles.entries}
      />
      {isAway && (
        <View style={styles.toNewest}>
          <IconButton
            variant="floating"
            icon="chevron-down"
            label={t('messages.toNewest')}
            onPress={toNewest}
          />
        </View>
      )}
    </View>
  );
}

/** Lets a refetch under way finish first: cancelled, it would leave out what was missed. */
async function loadOlder({ isRefetching, fetchNextPage }: Props['older']) {
  if (isRefetching) await fetchNextPage({ cancelRefetch: false });
  await fetchNextPage({ cancelRefetch: false });
}

const styles = StyleSheet.create({
  timeline: { flex: 1 },
  entries: { paddingHorizontal: space.lg },
  toNewest: { position: 'absolute', right: space.lg, bottom: space.md },
});
