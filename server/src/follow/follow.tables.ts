export interface FollowTables {
  follows: { watchId: string; startedAt: Date; askedAt: Date; until: Date };
}
