import { useTranslation } from 'react-i18next';
import { useConnection } from '../hooks/useConnection';
import { Banner } from './Banner';
import { useIsCramped } from './useIsCramped';

/** What every screen says first. `Page` and `MapPage` include it. */
export function AppBanners() {
  const { t } = useTranslation();
  const connection = useConnection();
  const isCramped = useIsCramped();
  if (connection === 'online') return null;
  return (
    <Banner
      tone="warning"
      icon={connection === 'slow' ? 'clock' : 'wifi-off'}
      message={t(`common.connection.${connection}`)}
      detail={isCramped ? undefined : t('common.connection.outdated')}
    />
  );
}
