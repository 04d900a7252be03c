import type { Zone } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/DeviceContext';
import type { Zones } from '../../hooks/useZones';

/** Asks, then deletes. Resolves with whether it did. */
export function useZoneRemoval(zones: Zones) {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  return async ({ id, name }: Zone) => {
    const confirmed = await dialogs.confirm({
      title: t('zones.remove.title', { name }),
      message: t('zones.remove.message'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      destructive: true,
    });
    if (confirmed) await zones.remove(id, name);
    return confirmed;
  };
}
