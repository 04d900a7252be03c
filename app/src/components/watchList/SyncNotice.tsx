import type { SyncState } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import type { Child } from '../../hooks/useWatches';
import { useRetrySync } from '../../hooks/useWatchSync';
import { Notice } from '../Notice';

interface Props {
  child: Child;
  editable: boolean;
  state: SyncState | undefined;
}

/** Tells of a change that has not reached the watch, where no item is there to carry the mark. */
export function SyncNotice({ child, editable, state }: Props) {
  const { t } = useTranslation();
  const { retry, failure } = useRetrySync(child);
  if (state === 'pending') {
    return (
      <Notice tone="neutral" icon="clock" message={t('watchList.pending')} />
    );
  }
  if (state !== 'failed') return null;
  return (
    <Notice
      tone="danger"
      message={t('watchList.failed')}
      detail={t(failure ? `errors.${failure}` : 'watchList.failedDetail')}
      action={
        editable ? { label: t('common.retry'), onPress: retry } : undefined
      }
    />
  );
}
