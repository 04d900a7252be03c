import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/database';

/** Deletes in the current transaction. A job that is running finishes, but is not tried again. */
export async function deleteJobs(
  db: Database,
  matches: RawBuilder<unknown>,
): Promise<void> {
  const { rows: missed } = await sql`
    with gone as (delete from pgboss.job where ${matches} returning id)
    select id from pgboss.job where ${matches} except select id from gone
  `.execute(db.query);
  // A job that fails meanwhile comes back as a new row, which that delete cannot see.
  if (missed.length > 0) await deleteJobs(db, matches);
}
