const ROOM = 20;

/** A name's first words, for where the whole of a long one would push out what is said of the child. */
export function shortName(name: string): string {
  if (name.length <= ROOM) return name;
  const lastBreak = name.lastIndexOf(' ', ROOM);
  return lastBreak > 0 ? name.slice(0, lastBreak) : name.replace(/ .*/, '');
}
