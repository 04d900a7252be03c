import type { InviteDto, Me } from '@mitaine/contract';
import { INVITATION_LINK } from '../../mailbox';
import { LOUISE, SAM } from '../family';
import type { PanelLogin } from '../panel-protocol';
import type { FoundedFamily, SeedContext, SeededMember } from './context';
import { signUp } from './sign-up';

/** Brings in a grandparent and a caregiver, each by the link in their invitation. */
export async function inviteRelatives(
  family: FoundedFamily,
): Promise<SeedContext> {
  const { serverUrl, familyPath, mailbox } = family;

  async function bringIn(
    login: PanelLogin,
    invite: Omit<InviteDto, 'email'>,
  ): Promise<SeededMember> {
    const { email } = login;
    await family.api('POST', `${familyPath}/invites`, { email, ...invite });
    const { api } = await signUp(serverUrl, login, invite.language);
    await api('POST', '/invites/accept', {
      token: await mailbox.untilMailed(email, INVITATION_LINK),
    });
    return { api, user: await api<Me>('GET', '/me') };
  }

  return {
    ...family,
    grandparent: await bringIn(LOUISE, {
      role: 'member',
      relation: 'grandparent',
      language: 'fr',
      canSeeLocation: true,
      isEmergencyContact: true,
    }),
    caregiver: await bringIn(SAM, {
      role: 'member',
      relation: 'caregiver',
      language: 'en',
    }),
  };
}
