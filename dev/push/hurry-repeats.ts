import { Database } from '@mitaine/server/database/database';
import type { RunningServer } from '@mitaine/server/create-server';

/** Makes the waiting SOS repeats due now. They then go the real way, and stop as they would. */
export async function hurrySosRepeats({ app }: RunningServer): Promise<void> {
  await app
    .get(Database)
    .sidePool.query(
      `update pgboss.job set start_after = now() where name = 'sos-repeat'`,
    );
}
