import { MINUTE } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import type { useAlertFeed } from '../../hooks/useAlerts';
import { useNow } from '../../hooks/useNow';
import type { KnownAlert } from '../../services/api/alerts';
import { space } from '../../styles/theme';
import { useFormat } from '../../utils/useFormat';
import { AlertRow } from './AlertRow';

interface Props {
  alerts: KnownAlert[];
  feed: ReturnType<typeof useAlertFeed>;
}

export function AlertDays({ alerts, feed }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE);

  const days: { title: string; alerts: KnownAlert[] }[] = [];
  for (const alert of alerts) {
    const title = format.day(alert.occurredAt, now);
    const last = days.at(-1);
    if (last?.title === title) last.alerts.push(alert);
    else days.push({ title, alerts: [alert] });
  }

  function loadOlder() {
    // It would cancel a refetch that is bringing a new alert.
    if (feed.hasNextPage && !feed.isFetching) void feed.fetchNextPage();
  }

  return (
    <FlatList
      data={days}
      keyExtractor={day => day.title}
      renderItem={({ item: day }) => (
        <ListGroup title={day.title}>
          {day.alerts.map(alert => (
            <AlertRow key={alert.id} alert={alert} />
          ))}
        </ListGroup>
      )}
      onEndReached={loadOlder}
      ListFooterComponent={
        feed.hasNextPage ? (
          <Button
            variant="link"
            label={t('alerts.older')}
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
