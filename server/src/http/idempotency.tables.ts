export interface IdempotencyTables {
  idempotencyKeys: {
    userId: string;
    key: string;
    fingerprint: Buffer;
    answer: Buffer;
    /** An answer is deleted with the family or the watch that it tells of. */
    familyId: string | null;
    watchId: string | null;
    createdAt: Date;
  };
}
