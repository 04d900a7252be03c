import type { FamilyMember } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { standingText } from '../../components/access/standingText';
import { FormError } from '../../components/form/FormError';
import { ListRow } from '../../components/ListRow';
import { useConfirm } from '../../hooks/useConfirm';
import { useChangeMember } from '../../hooks/useMembers';

/** Makes a member an admin for good, so that the family outlives its last one. */
export function HeirRow({ member }: { member: FamilyMember }) {
  const { t } = useTranslation();
  const ask = useConfirm();
  const { mutate, isPending, error } = useChangeMember(member);
  const name = member.displayName;

  async function offer() {
    const confirmed = await ask({
      title: t('deleteAccount.handOver.question', { name }),
      message: t('deleteAccount.handOver.meaning', { name }),
      confirmLabel: t('deleteAccount.handOver.confirm'),
    });
    if (confirmed) mutate({ role: 'admin', accessUntil: null });
  }

  return (
    <ListRow
      icon="user-check"
      tint="teal"
      title={t('deleteAccount.handOver.action', { name })}
      detail={standingText(t, member)}
      trailing={
        isPending && <ActivityIndicator aria-label={t('common.loading')} />
      }
      onPress={isPending ? undefined : () => void offer()}
    >
      <FormError code={error?.code} />
    </ListRow>
  );
}
