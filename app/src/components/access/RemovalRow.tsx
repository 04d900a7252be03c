import { isLastToHold, type FamilyMember } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAccount } from '../../contexts/AccountContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useRemoveMember } from '../../hooks/useMembers';
import { colors } from '../../styles/theme';
import { FormError } from '../form/FormError';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

interface Props {
  member: FamilyMember;
  everyone: FamilyMember[];
}

/** Remove or, for the user's own membership, Leave. */
export function RemovalRow({ member, everyone }: Props) {
  const { t } = useTranslation();
  const ask = useConfirm();
  const removal = useRemoveMember();
  const way = member.userId === useAccount().me.id ? 'leave' : 'remove';
  const title = t(`members.${way}.action`);

  async function confirm() {
    const handOver = isLastToHold(everyone, member.userId, 'receiveSos')
      ? [t('members.adminsTakeOver')]
      : [];
    const confirmed = await ask({
      title: t(`members.${way}.title`, { name: member.displayName }),
      message: [t(`members.${way}.message`), ...handOver].join(' '),
      confirmLabel: t(`members.${way}.confirm`),
      destructive: true,
    });
    if (confirmed) removal.mutate(member);
  }

  return (
    <>
      <FormError code={removal.error?.code} />
      <ListGroup>
        {isLastToHold(everyone, member.userId, 'manage') ? (
          <ListRow
            icon="user-minus"
            tint="slate"
            title={title}
            detail={t('errors.last_admin')}
          />
        ) : (
          <ListRow
            destructive
            icon="user-minus"
            title={title}
            trailing={
              removal.isPending && (
                <ActivityIndicator
                  aria-label={t('common.loading')}
                  color={colors.danger}
                />
              )
            }
            onPress={removal.isPending ? undefined : () => void confirm()}
          />
        )}
      </ListGroup>
    </>
  );
}
