import type { Invite } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { AccessChips } from '../../components/access/AccessChips';
import { standingText } from '../../components/access/standingText';
import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useConfirm } from '../../hooks/useConfirm';
import { useInviteWrites } from '../../hooks/useInvites';
import { wrappableEmail } from '../../utils/wrappableEmail';

interface Props {
  invite: Invite;
  now: number;
  onClose: () => void;
}

export function InviteSheet({ invite, now, onClose }: Props) {
  const { t } = useTranslation();
  const ask = useConfirm();
  const { resend, cancel } = useInviteWrites(invite.familyId);
  const isMoot = !!invite.accessUntil && Date.parse(invite.accessUntil) <= now;

  async function confirmCancel() {
    const confirmed = await ask({
      title: t('members.pending.cancelTitle'),
      message: t('members.pending.cancelMessage', { email: invite.email }),
      confirmLabel: t('members.pending.cancelConfirm'),
      cancelLabel: t('members.pending.keep'),
      destructive: true,
    });
    if (confirmed) cancel.mutate(invite);
  }

  return (
    <Sheet visible title={t('invitation.title')} onClose={onClose}>
      <ListGroup>
        <ListRow
          title={wrappableEmail(invite.email)}
          detail={standingText(t, invite)}
        >
          <AccessChips access={invite} />
        </ListRow>
      </ListGroup>
      {resend.isSuccess && (
        <Notice tone="success" message={t('members.pending.resent')} />
      )}
      <FormError code={(cancel.error ?? resend.error)?.code} />
      <Button
        variant="outlined"
        icon="send"
        label={t('members.pending.resend')}
        busy={resend.isPending}
        disabledReason={isMoot ? t('members.pending.accessOver') : undefined}
        onPress={() => resend.mutate(invite)}
      />
      <Button
        variant="danger"
        label={t('members.pending.cancel')}
        busy={cancel.isPending}
        onPress={() => void confirmCancel()}
      />
    </Sheet>
  );
}
