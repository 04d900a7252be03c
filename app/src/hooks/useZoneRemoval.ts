import type { Zone } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { useAllArrivals } from './useArrivals';
import { useConfirm } from './useConfirm';
import type { Zones } from './useZones';

/** Asks, then deletes. Resolves with whether it did. */
export function useZoneRemoval(zones: Zones) {
  const { t } = useTranslation();
  const ask = useConfirm();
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
    const confirmed = await ask({
      title: t('zones.remove.title', { name }),
      message: [t('zones.remove.message'), ...whatGoesWith(id)].join(' '),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) await zones.remove(id, name);
    return confirmed;
  };
}
