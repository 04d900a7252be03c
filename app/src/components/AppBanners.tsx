import { useTranslation } from 'react-i18next';
import { useConnection } from '../hooks/useConnection';
import { Banner } from './Banner';

/** What every screen says first. `Page` includes it; a full-screen map places it itself. */
export function AppBanners() {
  const { t } = useTranslation();
  const connection = useConnection();
  if (connection === 'online') return null;
  return (
    <Banner
      tone="warning"
      icon="wifi-off"
      message={t(`common.connection.${connection}`)}
    />
  );
}
