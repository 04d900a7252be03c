import type {
  FamilyMember,
  Invite,
  InviteDto,
  InviteOffer,
  MemberChangesDto,
  Membership,
} from '@mitaine/contract';
import { bodyOf, once, type Http } from './client';
import { familyPath } from './collections';

export type MemberRef = Pick<FamilyMember, 'familyId' | 'userId'>;

const memberPath = ({ familyId, userId }: MemberRef) =>
  `${familyPath(familyId, 'members')}/${userId}`;
const invitePath = ({ familyId, id }: Invite) =>
  `${familyPath(familyId, 'invites')}/${id}`;

export const changeMember =
  (member: MemberRef) => (http: Http, changes: MemberChangesDto, key: string) =>
    http
      .patch<FamilyMember>(memberPath(member), changes, once(key))
      .then(bodyOf);

export const removeMember = (http: Http, member: MemberRef, key: string) =>
  http.delete<void>(memberPath(member), once(key)).then(bodyOf);

export const sendInvite =
  (familyId: string) => (http: Http, invite: InviteDto, key: string) =>
    http
      .post<Invite>(familyPath(familyId, 'invites'), invite, once(key))
      .then(bodyOf);

export const resendInvite = (http: Http, invite: Invite, key: string) =>
  http
    .post<Invite>(`${invitePath(invite)}/resend`, undefined, once(key))
    .then(bodyOf);

export const cancelInvite = (http: Http, invite: Invite, key: string) =>
  http.delete<void>(invitePath(invite), once(key)).then(bodyOf);

export const checkInvite = (http: Http, token: string) =>
  http.post<InviteOffer>('/invites/check', { token }).then(bodyOf);

export const acceptInvite = (http: Http, token: string, key: string) =>
  http.post<Membership>('/invites/accept', { token }, once(key)).then(bodyOf);
