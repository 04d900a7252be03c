import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { json } from '../../database/sql';
import { cellOf } from '../cells';
import type { GeoName } from '../geo.tables';
import { storeNames } from '../store-names';
import type { AddressRow } from './address-row';

const STREETS_REMEMBERED = 100_000;

export type WholeRow = Required<AddressRow>;

const streetKey = (row: AddressRow) => row.streetCells.join('\n');

/** Adds addresses, and moves those that it already has. */
export class AddressWriter {
  private readonly streetIds = new Map<string, number | undefined>();

  constructor(private readonly db: Database) {}

  /** Answers how many addresses were new. */
  async write(rows: WholeRow[]): Promise<number> {
    await this.learnStreets(rows);
    const addresses = rows.map(row => ({
      street: this.streetIds.get(streetKey(row)),
      ...row.civic,
      ...row.point,
      cell: cellOf(row.point),
      code: row.postalCode,
    }));
    // The units of one building are one address. Only a row just inserted has no xmax.
    const {
      rows: [written],
    } = await sql<{ added: number }>`
      with written as (
        insert into addresses as kept (street_id, number, suffix, lat, lng, cell, postal_code)
        select distinct on (street, number, suffix) *
        from json_to_recordset(${json(addresses)}) as given (
          street integer, number integer, suffix text, lat float8, lng float8, cell bigint, code text
        )
        on conflict (street_id, number, suffix) do update set
          lat = excluded.lat, lng = excluded.lng, cell = excluded.cell,
          postal_code = coalesce(excluded.postal_code, kept.postal_code)
        where (kept.lat, kept.lng, kept.postal_code) is distinct from
          (excluded.lat, excluded.lng, coalesce(excluded.postal_code, kept.postal_code))
        returning xmax = 0 as is_new
      )
      select count(*)::integer as added from written where is_new
    `.execute(this.db.query);
    return written?.added ?? 0;
  }

  private async learnStreets(rows: WholeRow[]): Promise<void> {
    if (this.streetIds.size > STREETS_REMEMBERED) this.streetIds.clear();
    const unknown = new Map<string, GeoName>();
    for (const row of rows) {
      const key = streetKey(row);
      if (this.streetIds.has(key) || unknown.has(key)) continue;
      unknown.set(key, { kind: 'street', ...row.nameStreet(), ...row.point });
    }
    const ids = await storeNames(this.db, [...unknown.values()]);
    [...unknown.keys()].forEach((key, index) =>
      this.streetIds.set(key, ids[index]),
    );
  }
}
