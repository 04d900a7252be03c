import { Field } from './validation/dto';
import { name } from './validation/rules';

/** The app's confirmation. The route itself takes no body. */
export class UnpairingDto {
  @Field(name) childName!: string;
}

const lettersOf = (text: string) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '') || text;

/** Whatever the case, accents, spaces and hyphens, which not every keyboard makes easy. */
export const isSameName = (typed: string, known: string) =>
  lettersOf(typed) === lettersOf(known);

export const exportFileName = (at: Date) =>
  `mitaine-${at.toISOString().slice(0, 10)}.json`;
