import type { SettingName } from '@mitaine/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { firstError, type Loading } from '../../hooks/loading';
import { useSyncState } from '../../hooks/useWatchSync';
import { Button, type Action } from '../Button';
import { Notice } from '../Notice';
import { Page } from '../Page';
import { PendingView } from '../states/PendingView';
import { useManagedWatch } from './forWatch';
import type { ListedItem } from './ItemSync';
import { SyncNotice } from './SyncNotice';

interface Props {
  title: string;
  /** Left out for a list that is not sent to the watch. */
  setting?: SettingName;
  lists: (Loading & { records: ListedItem[] })[];
  add: Action & { disabledReason?: string };
  children: ReactNode;
}

/** The frame of a watch's lists: loading, read-only, changes on their way, and Add. */
export function ListPage({ title, setting, lists, add, children }: Props) {
  const { t } = useTranslation();
  const watch = useManagedWatch();
  const state = useSyncState(watch.child, setting);
  const missing = lists.filter(({ isLoaded }) => !isLoaded);
  if (missing.length > 0) {
    return (
      <Page title={title}>
        <PendingView
          error={firstError(missing)}
          refetch={() => missing.forEach(list => list.refetch())}
        />
      </Page>
    );
  }

  const isOnAnItem = lists.some(({ records }) =>
    records.some(item => item.syncState === state),
  );
  const isBehind = state === 'pending' || state === 'failed';
  const hasNotice = !!setting && isBehind && !isOnAnItem;
  return (
    <Page
      title={title}
      footer={
        (hasNotice || watch.editable) && (
          <>
            {hasNotice && <SyncNotice {...watch} state={state} />}
            {watch.editable && <Button icon="plus" {...add} />}
          </>
        )
      }
    >
      {!watch.editable && (
        <Notice icon="lock" message={t('watchList.readOnly')} />
      )}
      {children}
    </Page>
  );
}
