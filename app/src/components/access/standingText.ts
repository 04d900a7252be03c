import type { Access } from '@mitaine/contract';
import type { TFunction } from 'i18next';

/** "Parent · Admin". */
export const standingText = (t: TFunction, { relation, role }: Access) =>
  `${t(`members.relations.${relation}`)} · ${t(`members.roles.${role}`)}`;
