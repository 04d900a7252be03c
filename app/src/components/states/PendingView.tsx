import { useTranslation } from 'react-i18next';
import type { Attempt } from '../../hooks/loading';
import { failureCode } from '../../services/api/failure';
import { EmptyView } from './EmptyView';
import { LoadingView } from './LoadingView';

/** Stands for data that has not come: it is on its way, or this is why not. */
export function PendingView({ error, refetch }: Attempt) {
  const { t } = useTranslation();
  if (!error) return <LoadingView />;
  const code = failureCode(error);
  return (
    <EmptyView
      icon={code === 'offline' ? 'wifi-off' : 'alert-circle'}
      title={t('common.loadFailed')}
      message={t(`errors.${code}`)}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}
