import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useSession } from '../../contexts/SessionContext';
import { useStore } from '../../hooks/useStore';

/** An edit that the phone could not store. A switch has nowhere else to say so. */
export function UnsavedEdit() {
  const { t } = useTranslation();
  const { unsaved } = useSession().outbox;
  const label = useStore(unsaved);
  if (label === null) return null;
  return (
    <Banner
      tone="danger"
      message={t('settings.refused.message', { label })}
      detail={t('settings.refused.noRoom')}
      action={{ label: t('common.close'), onPress: () => unsaved.set(null) }}
    />
  );
}
