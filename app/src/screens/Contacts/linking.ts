import { may, type ContactDto, type FamilyMember } from '@mitaine/contract';

export type ContactValues = Required<ContactDto>;

export const PLAIN_NUMBER: ContactValues = {
  name: '',
  phone: '',
  relation: '',
  allowVoice: true,
  allowVideo: false,
  isEmergency: false,
  userId: null,
};

/** The form once another member, or none, is picked. A name that the user typed is kept. */
export function relinked(
  values: ContactValues,
  to?: FamilyMember,
  from?: FamilyMember,
): ContactValues {
  const isTyped = values.name !== (from?.displayName ?? '');
  return {
    ...values,
    userId: to?.userId ?? null,
    name: isTyped ? values.name : (to?.displayName ?? ''),
    relation: to?.relation ?? values.relation,
    allowVoice: values.allowVoice || !!to,
    allowVideo: !!to,
    isEmergency: may(to, 'receiveSos'),
  };
}
