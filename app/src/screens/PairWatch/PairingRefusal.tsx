import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { FailureCode } from '../../services/api/failure';

interface Props {
  code: FailureCode | undefined;
  onRetry?: () => void;
}

export function PairingRefusal({ code, onRetry }: Props) {
  const { t } = useTranslation();
  if (!code) return null;
  return (
    <Notice
      tone="danger"
      message={t(`errors.${code}`)}
      detail={
        code === 'already_paired' ? t('pairing.alreadyPairedHelp') : undefined
      }
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
