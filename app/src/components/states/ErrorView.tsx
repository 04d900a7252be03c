import type { ErrorCode } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { EmptyView } from './EmptyView';

interface Props {
  code: ErrorCode | 'offline';
  onRetry: () => void;
}

export function ErrorView({ code, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon={code === 'offline' ? 'wifi-off' : 'alert-circle'}
      title={t('common.loadFailed')}
      message={t(`errors.${code}`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
