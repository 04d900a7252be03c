import { sql } from 'kysely';
import type { Settings } from '../../config/settings';
import { Sealer } from '../../crypto/sealer';
import type { Database } from '../../database/database';
import { sealedPlaces, type SealedPlace } from './sealed-places';

type Keys = Settings['DATA_KEYS'];

/** Few, since each may be a voice clip. */
const ROWS_AT_ONCE = 16;
/** A sealed value ends with its tag, which tells it from any other. */
const TAIL_BYTES = 16;

interface Row {
  rowKey: string[];
  sealed: Buffer;
}

export interface Rotation {
  resealed: number;
  /** Why the other keys must stay. Empty once they can go. */
  obstacles: string[];
}

const isStale = ({ value }: SealedPlace, keyId: string) => {
  const prefix = Buffer.from(`${keyId}:`);
  return sql`substring(${value} for ${prefix.length}::integer) <> ${prefix}`;
};

async function* staleRows(db: Database, place: SealedPlace, keyId: string) {
  const key = sql.join(place.primaryKey);
  const keyAsText = sql.join(place.primaryKey.map(part => sql`${part}::text`));
  let isAhead = sql`true`;
  for (;;) {
    const { rows } = await sql<Row>`
      select array[${keyAsText}] as row_key, ${place.value} as sealed from ${place.table}
      where ${isAhead} and ${isStale(place, keyId)}
      order by ${key} limit ${ROWS_AT_ONCE}
    `.execute(db.query);
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    isAhead = sql`(${key}) > (${sql.join(last.rowKey)})`;
  }
}

/** One row in one statement, and only if the server has not replaced it meanwhile. Answers how many changed. */
async function reseal(
  db: Database,
  sealer: Sealer,
  place: SealedPlace,
  { rowKey, sealed }: Row,
): Promise<number> {
  let plain: Buffer;
  try {
    plain = sealer.open(sealed);
  } catch {
    // It is left as it is, and the count at the end reports it.
    return 0;
  }
  const { numAffectedRows } = await sql`
    update ${place.table} set ${place.assign(sealer.seal(plain))}
    where (${sql.join(place.primaryKey)}) = (${sql.join(rowKey)})
      and substring(${place.value} from ${sealed.length - TAIL_BYTES + 1}::integer) = ${sealed.subarray(-TAIL_BYTES)}
  `.execute(db.query);
  return Number(numAffectedRows);
}

/** One statement, so that a job cannot hide by moving from one table to another. */
async function leftovers(
  db: Database,
  places: SealedPlace[],
  keys: Keys,
): Promise<string[]> {
  const counts = places.map(
    place => sql`
      select ${place.name}::text as place, count(*),
        split_part(encode(substring(${place.value} for 100), 'escape'), ':', 1) as key_id
      from ${place.table} where ${isStale(place, keys[0].id)} group by 3`,
  );
  const { rows } = await sql<Record<'place' | 'count' | 'keyId', string>>`
    ${sql.join(counts, sql` union all `)}
  `.execute(db.query);
  return rows.map(({ place, count, keyId }) =>
    keys.some(({ id }) => id === keyId)
      ? `${place}: ${count} still under ${keyId}, written meanwhile or damaged. Run this again.`
      : `${place}: ${count} under ${keyId}, which DATA_KEYS lacks. Add it and run this again.`,
  );
}

async function keysOfRunningServers(db: Database): Promise<string[][]> {
  const servers = await db.query
    .selectFrom('servers')
    .select('keyIds')
    .where(
      sql<boolean>`id::text in (select application_name from pg_stat_activity)`,
    )
    .execute();
  return servers.map(({ keyIds }) => keyIds);
}

/** Encrypts everything anew under the first key. Each row commits alone, so it can be stopped at any point. */
export async function rotateKeys(
  db: Database,
  keys: Keys,
  onProgress: (resealed: number) => void,
): Promise<Rotation> {
  const [{ id: keyId }] = keys;
  const servers = await keysOfRunningServers(db);
  if (servers.some(keyIds => !keyIds.includes(keyId))) {
    throw new Error(
      `Nothing was changed: a running server lacks the key ${keyId}. Restart it with the new DATA_KEYS first.`,
    );
  }

  const sealer = new Sealer(keys);
  const places = await sealedPlaces(db);
  let resealed = 0;
  for (const place of places) {
    for await (const rows of staleRows(db, place, keyId)) {
      const counts = await Promise.all(
        rows.map(row => reseal(db, sealer, place, row)),
      );
      resealed += counts.reduce((sum, count) => sum + count);
      onProgress(resealed);
    }
  }

  const lagging = (await keysOfRunningServers(db))
    .filter(([first]) => first !== keyId)
    .map(
      ([first]) =>
        `A running server still encrypts under ${first}. Restart it with ${keyId} first and run this again.`,
    );
  return {
    resealed,
    obstacles: [...lagging, ...(await leftovers(db, places, keys))],
  };
}

export function describeRotation(
  [first, ...others]: Keys,
  { resealed, obstacles }: Rotation,
): string {
  const done = `Encrypted anew under ${first.id}: ${resealed}.`;
  if (obstacles.length > 0)
    return [done, 'Keep every key in DATA_KEYS for now.', ...obstacles].join(
      '\n',
    );
  if (others.length === 0) return `${done} No other key is in use.`;
  const old = others.map(({ id }) => id).join(', ');
  return `${done}\nYou can now remove ${old} from DATA_KEYS. Keep a copy for as long as you keep older backups.`;
}
