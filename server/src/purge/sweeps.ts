import { DAY, LIMITS } from '@mitaine/contract';
import { sql, type RawBuilder } from 'kysely';

/** Rows of one table that are past their time. */
export interface Sweep {
  table: string;
  keptMs: number;
  isOlderThan: (limit: Date) => RawBuilder<unknown>;
  /** Blanks these columns, in place of deleting the row. */
  blank?: RawBuilder<unknown>;
  /** For a table so large that only its index by watch finds the old rows. */
  byWatch?: boolean;
}

const by = (column: string) => (limit: Date) =>
  sql`${sql.ref(column)} < ${limit}`;
const { historyMs } = LIMITS;

/** How long everything is kept. What is not listed lasts as long as its watch, family or account. */
export const SWEEPS: Sweep[] = [
  {
    table: 'positions',
    keptMs: historyMs,
    isOlderThan: by('recorded_at'),
    byWatch: true,
  },
  {
    table: 'stops',
    keptMs: historyMs,
    byWatch: true,
    isOlderThan: limit => sql`arrived_at < ${limit} and coalesce(left_at, (
      select (last_position->>'recordedAt')::timestamptz from watches where id = watch_id
    ), arrived_at) < ${limit}`,
  },
  {
    table: 'watches',
    keptMs: historyMs,
    isOlderThan: limit =>
      sql`(last_position->>'recordedAt')::timestamptz < ${limit}`,
    blank: sql`last_position = null, rule_memory = rule_memory::jsonb - 'stops' - 'zones' - 'awaited'`,
  },
  {
    table: 'alerts',
    keptMs: LIMITS.alertLifeMs,
    isOlderThan: by('occurred_at'),
  },
  {
    table: 'alerts',
    keptMs: historyMs,
    isOlderThan: by('position_at'),
    blank: sql`lat = null, lng = null, accuracy_m = null, position_at = null`,
  },
  {
    table: 'activity',
    keptMs: LIMITS.activityMs,
    isOlderThan: by('created_at'),
  },
  { table: 'follows', keptMs: DAY, isOlderThan: by('until') },
  {
    table: 'sos_practices',
    keptMs: LIMITS.alertLifeMs,
    isOlderThan: by('started_at'),
  },
  { table: 'calls', keptMs: 30 * DAY, isOlderThan: by('ended_at') },
  // For a month, so that an old link can still say that it has expired.
  { table: 'invites', keptMs: 30 * DAY, isOlderThan: by('expires_at') },
  { table: 'handled_frames', keptMs: historyMs, isOlderThan: by('handled_at') },
  {
    table: 'idempotency_keys',
    keptMs: historyMs,
    isOlderThan: by('created_at'),
  },
  { table: 'reset_codes', keptMs: 0, isOlderThan: by('expires_at') },
  { table: 'listening_spans', keptMs: historyMs, isOlderThan: by('until') },
  { table: 'purges', keptMs: historyMs, isOlderThan: by('night') },
  {
    table: 'rate_limits',
    keptMs: 0,
    // The limiter keeps the machine's time, in milliseconds.
    isOlderThan: () => sql`expire < ${Date.now()}`,
  },
];
