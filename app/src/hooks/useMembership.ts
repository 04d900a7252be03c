import { may, type Right } from '@mitaine/contract';
import { useAccount } from '../contexts/AccountContext';

/** The signed-in user's own place in a family. */
export const useMembership = (familyId: string | undefined) =>
  useAccount().me.memberships.find(one => one.familyId === familyId);

export const useMay = (familyId: string | undefined, right: Right) =>
  may(useMembership(familyId), right);
