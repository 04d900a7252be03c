/** « de Léa », « d’Émile ». */
export const de = (name: string) =>
  /^[aeiou]/i.test(name.normalize('NFD')) ? `d’${name}` : `de ${name}`;
