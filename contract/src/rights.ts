import type { Membership } from './families';

export type Standing = Pick<
  Membership,
  'role' | 'canSeeLocation' | 'isEmergencyContact'
>;

const isAdmin = (member: Standing) => member.role === 'admin';

/** The one place that decides rights: routes, socket rooms, pushes and screens all ask here. */
const HOLDERS = {
  belong: () => true,
  manage: isAdmin,
  seeLocation: member => isAdmin(member) || member.canSeeLocation,
  receiveSos: member => member.isEmergencyContact,
  answerSos: member => isAdmin(member) || member.isEmergencyContact,
} satisfies Record<string, (member: Standing) => boolean>;

export type Right = keyof typeof HOLDERS;
export const RIGHTS = Object.keys(HOLDERS) as Right[];

export function may(
  member: Standing | null | undefined,
  right: Right,
): boolean {
  return !!member && HOLDERS[right](member);
}
