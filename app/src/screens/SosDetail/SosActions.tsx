import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { useMay } from '../../hooks/useMembership';
import { useAcknowledgeSos } from '../../hooks/useSos';
import type { KnownAlert } from '../../services/api/alerts';
import { answerOf } from './answer';
import { CallChild } from './CallChild';

/** Whether anyone has answered, and what this member can do. */
export function SosActions({ sos, now }: { sos: KnownAlert; now: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { mutate, isPending, error } = useAcknowledgeSos();
  const { acknowledgedAt, familyId, id: alertId } = sos;
  const canAnswer = useMay(sos.familyId, 'answerSos') && !acknowledgedAt;
  return (
    <>
      {acknowledgedAt ? (
        <Notice
          tone="success"
          message={`${answerOf(sos, t)} · ${format.moment(acknowledgedAt, now)}`}
        />
      ) : (
        <Notice
          tone="warning"
          icon="users"
          message={t('sos.alerted', { count: sos.alertedCount ?? 0 })}
        />
      )}
      <CallChild sos={sos} />
      {canAnswer && (
        <Button
          variant="outlined"
          icon="check"
          label={t('sos.acknowledge')}
          busy={isPending}
          onPress={() => mutate({ familyId, alertId })}
        />
      )}
      {canAnswer && error && (
        <Notice
          tone="danger"
          message={t('sos.notAcknowledged')}
          detail={t(`errors.${error.code}`)}
        />
      )}
    </>
  );
}
