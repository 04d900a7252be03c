import type { LocalDay } from '@mitaine/contract';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GroupedList, type GroupedListRef } from '../../components/GroupedList';
import { LoadingView } from '../../components/states/LoadingView';
import { useIsCramped } from '../../components/useIsCramped';
import { useFormat } from '../../hooks/useFormat';
import type { Child } from '../../hooks/useWatches';
import type { ShownDay } from '../../services/api/history';
import { lengthM } from '../../utils/route';
import { DayMap } from './DayMap';
import { SilenceRow } from './SilenceRow';
import { StopRow } from './StopRow';
import { timelineOf } from './timeline';
import { useDayWording } from './useDayWording';

interface Props {
  child: Child;
  day: LocalDay;
  history: ShownDay;
  /** `history` is still another day's, and none of it may show. */
  loading: boolean;
}

export const DayView = memo(function DayView({
  child,
  day,
  history,
  loading,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useDayWording(child.clock, day);
  const [chosenId, setChosenId] = useState<string>();
  const summary = t('history.summary', {
    count: history.stops.length,
    distance: format.distance(lengthM(history.route)),
  });
  // Large text needs the map's room, so the map then scrolls away with the list.
  const mapScrolls = useIsCramped();
  const list: GroupedListRef = useRef(null);
  const map = (
    <DayMap
      blank={loading}
      history={history}
      chosenId={chosenId}
      onChoose={setChosenId}
    />
  );

  function showOnMap(stopId?: string) {
    setChosenId(stopId);
    if (stopId && mapScrolls)
      list.current?.getScrollResponder()?.scrollTo({ y: 0 });
  }

  const rows = timelineOf(history).map(entry =>
    'stop' in entry ? (
      <StopRow
        key={entry.stop.id}
        {...entry}
        familyId={child.familyId}
        wording={wording}
        chosen={entry.stop.id === chosenId}
        onChoose={showOnMap}
      />
    ) : (
      <SilenceRow key={entry.from} label={wording.silence(entry)} />
    ),
  );

  return (
    <>
      {!mapScrolls && map}
      {loading ? (
        <View style={styles.waiting}>
          <LoadingView />
        </View>
      ) : (
        <GroupedList
          key={`${child.id} ${day}`}
          ref={list}
          ListHeaderComponent={
            mapScrolls ? <View style={styles.listedMap}>{map}</View> : null
          }
          sections={[{ title: summary, data: rows }]}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  waiting: { flex: 1 },
  listedMap: { height: 190 },
});
