import type { LocalDay } from '@mitaine/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChildDropdown } from '../../components/child/ChildDropdown';
import { NoChildPage } from '../../components/child/NoChildPage';
import { Page } from '../../components/Page';
import { EmptyView } from '../../components/states/EmptyView';
import { LoadingView } from '../../components/states/LoadingView';
import { QueryView } from '../../components/states/QueryView';
import { useChosenChild } from '../../contexts/ChosenChildContext';
import { useHistory, useHistoryDays } from '../../hooks/useHistory';
import { useMay } from '../../hooks/useMembership';
import type { Child } from '../../hooks/useWatches';
import type { ShownDay } from '../../services/api/history';
import { DayPicker } from './DayPicker';
import { DayView } from './DayView';

export function HistoryScreen() {
  const { t } = useTranslation();
  const { child } = useChosenChild();
  const seesLocation = useMay(child?.familyId, 'seeLocation');
  if (!child) return <NoChildPage title={t('history.title')} />;

  if (seesLocation) return <Week child={child} />;
  return (
    <HistoryPage>
      <EmptyView
        icon="eye-off"
        title={t('home.hidden')}
        message={t('home.hiddenHelp')}
      />
    </HistoryPage>
  );
}

function HistoryPage(page: { scroll?: boolean; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Page
      variant="tab"
      title={t('history.title')}
      action={<ChildDropdown />}
      {...page}
    />
  );
}

const hasMovement = (history?: ShownDay) =>
  !!history?.hasFixes && history.stops.length + history.route.length > 0;

function Week({ child }: { child: Child }) {
  const { t } = useTranslation();
  const { today, days } = useHistoryDays(child);
  const [chosenDay, setChosenDay] = useState<LocalDay>();
  const day = days.find(candidate => candidate === chosenDay) ?? today;
  const query = useHistory(child, day, day === today);
  const loading = query.isPlaceholderData;

  return (
    <HistoryPage scroll={!hasMovement(query.data)}>
      <DayPicker days={days} value={day} onChange={setChosenDay} />
      <QueryView query={query}>
        {history => {
          if (hasMovement(history)) {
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
    </HistoryPage>
  );
}
