import type { Generated } from 'kysely';

export interface ClusterTables {
  servers: { id: string; keyIds: string[]; seenAt: Generated<Date> };
}
