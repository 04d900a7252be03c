import { useTranslation } from 'react-i18next';
import { Chip } from './Chip';

/** Marks an edit that is still in the phone's outbox. */
export function WaitingMark() {
  const { t } = useTranslation();
  return <Chip icon="clock" tone="warning" label={t('common.waiting')} />;
}
