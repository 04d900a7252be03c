/** Every query key. All that belongs to a family starts alike, so it can be dropped at once. */
export const keys = {
  me: ['me'] as const,
  signIns: ['sign-ins'] as const,
  support: ['support'] as const,
  families: ['families'] as const,
  family: (familyId: string) => ['families', familyId] as const,
  /** `family.changed` refetches everything under its subject. */
  subject: (familyId: string, subject: string, ...rest: string[]) =>
    ['families', familyId, subject, ...rest] as const,
  inviteOffer: (token: string) => ['invite-offers', token] as const,
  /** The names of those whose watch has gone, until the user has read so. */
  unpairedChildren: ['unpaired-children'] as const,
  commands: ['commands'] as const,
  command: (commandId?: string) => ['commands', commandId] as const,
  drafts: ['drafts'] as const,
  draft: (threadId: string) => ['drafts', threadId] as const,
  downloads: ['downloads'] as const,
  download: (path: string | null) => ['downloads', path] as const,
};
