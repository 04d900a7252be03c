import type { Zone } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/DeviceContext';
import { useAllArrivals } from '../../hooks/useArrivals';
import type { Zones } from '../../hooks/useZones';

/** Asks, then deletes. Resolves with whether it did. */
export function useZoneRemoval(zones: Zones) {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  const { arrivals, complete } = useAllArrivals();

  function whatGoesWith(zoneId: string): string[] {
    if (!complete) return [t('arrivals.mayGoWithZone')];
    const lost = arrivals
      .filter(arrival => arrival.zoneId === zoneId)
      .map(({ childName: name, time }) =>
        t('arrivals.ofChild', { name, time }),
      );
    return lost.length > 0
      ? [
          t('arrivals.goWithZone', {
            count: lost.length,
            list: lost.join(', '),
          }),
        ]
      : [];
  }

  return async ({ id, name }: Zone) => {
    const confirmed = await dialogs.confirm({
      title: t('zones.remove.title', { name }),
      message: [t('zones.remove.message'), ...whatGoesWith(id)].join(' '),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      destructive: true,
    });
    if (confirmed) await zones.remove(id, name);
    return confirmed;
  };
}
