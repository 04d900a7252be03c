import type { LocalDay } from '@mitaine/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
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

export function DayView({ child, day, history, loading }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useDayWording(child.clock, day);
  const [chosenId, setChosenId] = useState<string>();
  const summary = t('history.summary', {
    count: history.stops.length,
    distance: format.distance(lengthM(history.route)),
  });

  return (
    <>
      <DayMap
        blank={loading}
        history={history}
        chosenId={chosenId}
        onChoose={setChosenId}
      />
      {loading ? (
        <View style={styles.list}>
          <LoadingView />
        </View>
      ) : (
        <ScrollView
          key={`${child.id} ${day}`}
          style={styles.list}
          contentContainerStyle={styles.rows}
        >
          <ListGroup title={summary}>
            {timelineOf(history).map(entry =>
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
            )}
          </ListGroup>
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The list scrolls under a map that stays, so that a tapped stop is seen to centre.
  list: { flex: 1, marginHorizontal: -space.xs },
  rows: { paddingHorizontal: space.xs, paddingBottom: space.xs },
});
