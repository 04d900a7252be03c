import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import type { KnownAlert } from '../../services/api/alerts';
import { answerOf } from './answer';

/** Who has answered, or else how many were alerted. */
export function SosAnswer({ sos, now }: { sos: KnownAlert; now: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  return sos.acknowledgedAt ? (
    <Notice
      tone="success"
      message={`${answerOf(sos, t)} · ${format.moment(sos.acknowledgedAt, now)}`}
    />
  ) : (
    <Notice
      tone="warning"
      icon="users"
      message={t('sos.alerted', { count: sos.alertedCount ?? 0 })}
    />
  );
}
