export interface ReadinessTables {
  /** One row for each recipient, all with the practice's `id`. */
  sosPractices: {
    id: string;
    familyId: string;
    userId: string;
    startedBy: string | null;
    startedAt: Date;
    endsAt: Date;
    confirmedAt: Date | null;
  };
}
