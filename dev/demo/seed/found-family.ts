import type { PairWatchDto, Watch } from '@mitaine/contract';
import { CAMILLE, CHILDREN, TIME_ZONE, type ChildKey } from '../family';
import type { FoundedFamily, Stage } from './context';
import { signUp } from './sign-up';

/** Signs up the admin and pairs both children's watches. */
export async function foundFamily(stage: Stage): Promise<FoundedFamily> {
  const { user, api } = await signUp(stage.serverUrl, CAMILLE, 'fr');

  async function pair(child: ChildKey, familyId?: string): Promise<Watch> {
    const { identity, link } = stage.watches[child];
    const watch = await api<Watch>('POST', '/watches/pair', {
      imei: identity.imei,
      pairingCode: identity.pairingCode,
      childName: CHILDREN[child].name,
      birthYear: new Date().getFullYear() - CHILDREN[child].age,
      timeZone: TIME_ZONE,
      consent: true,
      familyId,
    } satisfies PairWatchDto);
    await link.untilPaired();
    return watch;
  }

  const lea = await pair('lea');
  const noah = await pair('noah', lea.familyId);
  return {
    ...stage,
    admin: user,
    api,
    familyPath: `/families/${lea.familyId}`,
    children: { lea, noah },
  };
}
