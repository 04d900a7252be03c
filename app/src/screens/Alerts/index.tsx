import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DayFeed } from '../../components/DayFeed';
import { Page } from '../../components/Page';
import { EmptyView } from '../../components/states/EmptyView';
import { QueryView } from '../../components/states/QueryView';
import {
  useAlertFeed,
  useMarkAlertsRead,
  useUnreadAlerts,
} from '../../hooks/useAlerts';
import { useIsSeen } from '../../hooks/useIsSeen';
import type { FamilyScreenProps } from '../../navigation/types';
import { AlertRow } from './AlertRow';

export function AlertsScreen({ route }: FamilyScreenProps<'Alerts'>) {
  const { t } = useTranslation();
  const { familyId } = route.params;
  const feed = useAlertFeed(familyId);
  const unread = useUnreadAlerts(familyId);
  const markRead = useMarkAlertsRead();
  const isSeen = useIsSeen() && feed.isSuccess && !feed.isFetching;

  useEffect(() => {
    if (isSeen && unread > 0) markRead(familyId);
  }, [isSeen, unread, familyId, markRead]);

  return (
    <Page title={t('alerts.title')} scroll={!feed.data?.length}>
      <QueryView
        query={feed}
        empty={
          <EmptyView
            icon="bell"
            title={t('alerts.empty')}
            message={t('alerts.emptyHelp')}
          />
        }
      >
        {() => (
          <DayFeed
            feed={feed}
            timeOf={alert => alert.occurredAt}
            rowOf={alert => <AlertRow key={alert.id} alert={alert} />}
            olderLabel={t('alerts.older')}
          />
        )}
      </QueryView>
    </Page>
  );
}
