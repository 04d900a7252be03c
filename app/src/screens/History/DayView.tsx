import type { LocalDay } from '@mitaine/contract';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GroupedList } from '../../components/GroupedList';
import { LoadingView } from '../../components/states/LoadingView';
import type { Child } from '../../hooks/useWatches';
import type { ShownDay } from '../../services/api/history';
import { space } from '../../styles/theme';
import { lengthM } from '../../utils/route';
import { useFormat } from '../../utils/useFormat';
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
  const rows = timelineOf(history).map(entry =>
    'stop' in entry ? (
      <StopRow
        key={entry.stop.id}
        {...entry}
        familyId={child.familyId}
        wording={wording}
        chosen={entry.stop.id === chosenId}
        onChoose={setChosenId}
      />
    ) : (
      <SilenceRow key={entry.from} label={wording.silence(entry)} />
    ),
  );

  return (
    <>
      <DayMap
        blank={loading}
        history={history}
        chosenId={chosenId}
        onChoose={setChosenId}
      />
      {loading ? (
        <View style={styles.waiting}>
          <LoadingView />
        </View>
      ) : (
        <GroupedList
          key={`${child.id} ${day}`}
          sections={[{ title: summary, data: rows }]}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ waiting: { flex: 1 } });
