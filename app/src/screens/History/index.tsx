import { may, type LocalDay } from '@mitaine/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChildDropdown } from '../../components/child/ChildDropdown';
import { NoChildPage } from '../../components/child/NoChildPage';
import { Page } from '../../components/Page';
import { EmptyView } from '../../components/states/EmptyView';
import { LoadingView } from '../../components/states/LoadingView';
import { QueryView } from '../../components/states/QueryView';
import { useChosenChild } from '../../contexts/ChosenChildContext';
import { useHistory, useHistoryDays } from '../../hooks/useHistory';
import type { Child } from '../../hooks/useWatches';
import { DayPicker } from './DayPicker';
import { DayView } from './DayView';

export function HistoryScreen() {
  const { t } = useTranslation();
  const { watch: child, membership } = useChosenChild();
  if (!child) return <NoChildPage title={t('history.title')} />;

  const seesLocation = may(membership, 'seeLocation');
  return (
    <Page
      variant="tab"
      scroll={!seesLocation}
      title={t('history.title')}
      action={<ChildDropdown />}
    >
      {seesLocation ? (
        <Week child={child} />
      ) : (
        <EmptyView
          icon="eye-off"
          title={t('home.hidden')}
          message={t('home.hiddenHelp')}
        />
      )}
    </Page>
  );
}

function Week({ child }: { child: Child }) {
  const { t } = useTranslation();
  const { today, days } = useHistoryDays(child);
  const [chosenDay, setChosenDay] = useState<LocalDay>();
  const day = days.find(candidate => candidate === chosenDay) ?? today;
  const query = useHistory(child, day, day === today);
  const loading = query.isPlaceholderData;

  return (
    <>
      <DayPicker days={days} value={day} onChange={setChosenDay} />
      <QueryView query={query}>
        {history => {
          if (
            history.hasFixes &&
            history.stops.length + history.route.length > 0
          ) {
            return <DayView {...{ child, day, history, loading }} />;
          }
          return loading ? (
            <LoadingView />
          ) : (
            <EmptyView
              icon="map"
              title={t('history.empty')}
              message={t('history.emptyHelp')}
            />
          );
        }}
      </QueryView>
    </>
  );
}
