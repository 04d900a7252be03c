import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/states/EmptyView';
import { useAccount } from '../../contexts/AccountContext';
import { useDestination } from '../../contexts/DestinationContext';
import { useServices } from '../../contexts/ServicesContext';
import { failureCode } from '../../services/api/failure';

const REASONS = [
  'invite_expired',
  'invite_used',
  'unknown_invite',
  'wrong_account',
] as const;

/** Why this invitation will never work for this account, if that is what the error says. */
export const deadEndOf = (error: unknown) =>
  REASONS.find(reason => reason === failureCode(error));

interface Props {
  reason: (typeof REASONS)[number];
  token: string;
  onGiveUp: () => void;
}

export function DeadEnd({ reason, token, onGiveUp }: Props) {
  const { t } = useTranslation();
  const { me, signOut } = useAccount();
  const { setDestination } = useDestination();
  const { invitation } = useServices();
  useEffect(() => invitation.forget(), [invitation]);

  async function switchAccount() {
    await signOut();
    setDestination({ screen: 'Invitation', params: { token } });
  }

  return (
    <>
      <EmptyView
        icon="mail"
        title={t(`invitation.${reason}.title`)}
        message={t(`invitation.${reason}.advice`, { email: me.email })}
      />
      {reason === 'wrong_account' && (
        <Button
          icon="log-out"
          label={t('invitation.switchAccount')}
          onPress={() => void switchAccount()}
        />
      )}
      <Button
        variant="outlined"
        label={t('invitation.otherLink')}
        onPress={onGiveUp}
      />
    </>
  );
}
