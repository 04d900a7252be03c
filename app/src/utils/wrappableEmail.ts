/** For an address shown alone: if too long for its line, it breaks before the @, not inside a word. */
export const wrappableEmail = (address: string) =>
  address.replace('@', '\u200B@');
