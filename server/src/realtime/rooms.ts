import { may, RIGHTS, type Right } from '@mitaine/contract';
import type { Member } from '../families/member';

export const userRoom = (userId: string) => `user:${userId}`;
export const signInRoom = (signInId: string) => `sign-in:${signInId}`;

/** A family has one room for each right, holding the sockets of those who have it. */
export const familyRoom = (familyId: string, right: Right) =>
  `family:${familyId}:${right}`;

export const roomsOf = (member: Member) =>
  RIGHTS.filter(right => may(member, right)).map(right =>
    familyRoom(member.familyId, right),
  );

/** The family whose members all sit in this room, if it is such a room. */
export const familyGatheredIn = (room: string) =>
  /^family:(.+):belong$/.exec(room)?.[1];

export const familyOfRoom = (room: string) =>
  /^family:([^:]+):/.exec(room)?.[1];
