const CACHES = 'mitaine.cache.v1.';
const OUTBOXES = 'mitaine.outbox.v1.';

/**
 * Everything that the app keeps on the phone. A key names its format's version:
 * a new format takes a new key, and carries over what the old one holds.
 */
export const STORAGE_KEYS = {
  installed: 'mitaine.installed.v1',
  language: 'mitaine.language.v1',
  clockOffset: 'mitaine.clock-offset.v1',
  pushAsked: 'mitaine.push-asked.v1',
  silenceRead: (userId: string) => `mitaine.silence-read.v1.${userId}`,
  firstOpened: (userId: string) => `mitaine.first-opened.v1.${userId}`,
  contactOffered: (watchId: string, memberId: string) =>
    `mitaine.contact-offered.v1.${watchId}.${memberId}`,
  anyCachePrefix: CACHES,
  cache: (userId: string) => `${CACHES}${userId}`,
  chosenChild: (userId: string) => `mitaine.chosen-child.v1.${userId}`,
  anyOutboxPrefix: OUTBOXES,
  outboxPrefix: (userId: string) => `${OUTBOXES}${userId}.`,
};

/** The same, for the keychain. */
export const SECURE_KEYS = {
  signIn: 'mitaine.sign-in.v1',
  invitation: 'mitaine.invitation.v1',
  tokensToRevoke: 'mitaine.tokens-to-revoke.v1',
};
