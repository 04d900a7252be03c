import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useAccount } from '../../contexts/AccountContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useOutboxItems } from '../../hooks/useOutbox';

export function SignOutRow() {
  const { t } = useTranslation();
  const ask = useConfirm();
  const { signOut } = useAccount();
  const count = useOutboxItems().filter(
    item => !item.refusal && !item.expendable,
  ).length;

  async function confirm() {
    const unsent = count > 0 ? [t('settings.signOut.unsent', { count })] : [];
    const confirmed = await ask({
      title: t('settings.signOut.title'),
      message: [t('settings.signOut.message'), ...unsent].join(' '),
      confirmLabel: t('settings.signOut.action'),
      destructive: true,
    });
    if (confirmed) await signOut();
  }

  return (
    <ListRow
      destructive
      icon="log-out"
      title={t('settings.signOut.action')}
      onPress={() => void confirm()}
    />
  );
}
