import { LIMITS } from '@mitaine/contract';
import { later } from '../config/clock';

/** No older place is served, whether or not the purge has run. */
export const oldestServed = (now: Date) => later(now, -LIMITS.historyMs);
