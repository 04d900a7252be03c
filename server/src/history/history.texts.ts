import { de, type Language } from '@mitaine/contract';

/** « Près du Plateau », « près des Cèdres », « près d’Alma ». */
function ofPlace(place: string): string {
  const [, article, rest] = /^(Les?) (.+)/.exec(place) ?? [];
  if (!article) return de(place);
  return `${article === 'Le' ? 'du' : 'des'} ${rest}`;
}

export const near = (language: Language, place: string) =>
  ({ fr: `Près ${ofPlace(place)}`, en: `Near ${place}` })[language];
