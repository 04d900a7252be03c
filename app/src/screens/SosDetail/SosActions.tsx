import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useMay } from '../../hooks/useMembership';
import { useAcknowledgeSos } from '../../hooks/useSos';
import type { KnownAlert } from '../../services/api/alerts';
import { CallChild } from './CallChild';

/** What this member can do about an SOS. */
export function SosActions({ sos }: { sos: KnownAlert }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useAcknowledgeSos();
  const { acknowledgedAt, familyId, id: alertId } = sos;
  const canAnswer = useMay(sos.familyId, 'answerSos') && !acknowledgedAt;
  return (
    <>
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
