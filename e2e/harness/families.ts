import type { PairWatchDto, Watch } from '@mitaine/contract';
import { TIME_ZONE } from '@mitaine/dev/demo/family';
import type { SimulatedWatch } from '@mitaine/dev/watch/simulated-watch';
import type { Account } from './accounts';

export interface Family {
  admin: Account;
  /** `/families/ID`, the start of this family's routes. */
  path: string;
  /** The server's record of the watch. */
  child: Watch;
  watch: SimulatedWatch;
}

export async function pair(
  admin: Account,
  watch: SimulatedWatch,
  details?: Partial<PairWatchDto>,
): Promise<Family> {
  const child = await admin.api<Watch>('POST', '/watches/pair', {
    imei: watch.identity.imei,
    pairingCode: watch.identity.pairingCode,
    childName: 'Léa',
    birthYear: new Date().getFullYear() - 9,
    timeZone: TIME_ZONE,
    consent: true,
    ...details,
  } satisfies PairWatchDto);
  await watch.link.untilPaired();
  return { admin, path: `/families/${child.familyId}`, child, watch };
}

/** A time zone where it is now about noon, so that the test runs in school hours and far from midnight. */
export function zoneAtNoon() {
  const west = new Date().getUTCHours() - 12;
  return `Etc/GMT${west < 0 ? west : `+${west}`}`;
}
