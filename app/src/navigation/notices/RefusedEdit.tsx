import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useSession } from '../../contexts/SessionContext';
import { useOutboxItems } from '../../hooks/useOutbox';
import type { OutboxItem } from '../../services/outbox/edit';

/** A message shows its refusal in its thread, unless the user has lost that thread. */
const isShownNowhereElse = ({ refusal, label }: OutboxItem) =>
  !!refusal &&
  (label !== null || ['not_found', 'forbidden'].includes(refusal.code));

/** The oldest edit that the server refused. The user may have left its screen long ago. */
export function RefusedEdit() {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const item = useOutboxItems().find(isShownNowhereElse);
  if (!item?.refusal) return null;

  const label = item.label ?? t('messages.compose.label');
  const [field] = Object.values(item.refusal.fields);
  return (
    <Banner
      tone="danger"
      message={t('settings.refused.message', { label })}
      detail={field ? t(`fields.${field}`) : t(`errors.${item.refusal.code}`)}
      dismiss={{
        label: t('settings.refused.dismiss'),
        onPress: () => void outbox.dismiss(item),
      }}
      action={{
        label: t('common.retry'),
        onPress: () => void outbox.retry(item),
      }}
    />
  );
}
