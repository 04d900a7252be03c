import type { Generated } from 'kysely';

export interface ClusterTables {
  servers: { id: string; seenAt: Generated<Date> };
}
