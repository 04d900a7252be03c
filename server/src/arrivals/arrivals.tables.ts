import type { Arrival } from '@mitaine/contract';
import type { Generated } from 'kysely';
import type { Turn } from './turn';

export interface ArrivalTables {
  arrivals: Omit<Arrival, 'id'> &
    Turn & { id: Generated<string>; sequence: Generated<string> };
}
