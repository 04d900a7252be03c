import { useTranslation } from 'react-i18next';
import { AdminsOnly } from '../../components/access/AdminsOnly';
import { DayFeed } from '../../components/DayFeed';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { EmptyView } from '../../components/states/EmptyView';
import { QueryView } from '../../components/states/QueryView';
import { useActivity } from '../../hooks/useActivity';
import type { FamilyScreenProps } from '../../navigation/types';
import { ActivityRow } from './ActivityRow';

export function ActivityScreen({ route }: FamilyScreenProps<'Activity'>) {
  const { t } = useTranslation();
  const feed = useActivity(route.params.familyId);
  return (
    <AdminsOnly familyId={route.params.familyId} title={t('activity.title')}>
      <Page title={t('activity.title')} scroll={!feed.data?.length}>
        <QueryView
          query={feed}
          empty={
            <EmptyView
              icon="eye"
              title={t('activity.empty')}
              message={t('activity.emptyHelp')}
            />
          }
        >
          {() => (
            <DayFeed
              feed={feed}
              header={<Notice tone="neutral" message={t('activity.intro')} />}
              timeOf={entry => entry.createdAt}
              rowOf={entry => <ActivityRow key={entry.id} entry={entry} />}
              olderLabel={t('activity.older')}
            />
          )}
        </QueryView>
      </Page>
    </AdminsOnly>
  );
}
