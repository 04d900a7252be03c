import type { Invite } from '@mitaine/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { standingText } from '../../components/access/standingText';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/useFormat';
import { wrappableEmail } from '../../utils/wrappableEmail';
import { InviteSheet } from './InviteSheet';

export const isOpen = (invite: Invite, now: number) =>
  Date.parse(invite.expiresAt) > now;

export function PendingInvites({
  invites,
  now,
}: {
  invites: Invite[];
  now: number;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosenId, choose] = useState<string>();
  const chosen = invites.find(({ id }) => id === chosenId);
  return (
    <>
      <ListGroup title={t('members.pending.title')}>
        {invites.map(invite => (
          <ListRow
            key={invite.id}
            icon="mail"
            tint={isOpen(invite, now) ? 'amber' : 'slate'}
            title={wrappableEmail(invite.email)}
            detail={standingText(t, invite)}
            onPress={() => choose(invite.id)}
          >
            <AppText variant="detail" color="textSecondary">
              {isOpen(invite, now)
                ? t('members.pending.expires', {
                    when: format.moment(invite.expiresAt, now),
                  })
                : t('members.pending.expired')}
            </AppText>
          </ListRow>
        ))}
      </ListGroup>
      {chosen && (
        <InviteSheet
          invite={chosen}
          now={now}
          onClose={() => choose(undefined)}
        />
      )}
    </>
  );
}
