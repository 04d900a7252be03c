/** For display: an address too long for its line breaks before the @, not inside a word. */
export const wrappableEmail = (address: string) =>
  address.replace('@', '\u200B@');
