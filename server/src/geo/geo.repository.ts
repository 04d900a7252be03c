import type { LatLng } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Database } from '../database/database';
import { json } from '../database/sql';
import type { CivicNumber, GeoName } from './geo.tables';
import type { Candidate } from './ranking';

/** How many of the nearest matches are ranked. It bounds the cost of a vague query. */
const CANDIDATES = 120;

const NAME_COLUMNS = [
  'id',
  'kind',
  'name',
  'city',
  'district',
  'province',
] as const;

const withCivic = ({ number, suffix, ...street }: Candidate & CivicNumber) => ({
  ...street,
  civic: { number, suffix },
});

const matches = (kind: GeoName['kind'], tsquery: string) =>
  sql<boolean>`kind = ${sql.lit(kind)} and terms @@ ${tsquery}::tsquery`;

const closeness = ({ lat, lng }: LatLng) => sql`spot <-> point(${lng}, ${lat})`;

@Injectable()
export class GeoRepository {
  constructor(private readonly db: Database) {}

  names(
    kind: GeoName['kind'],
    tsquery: string,
    near?: LatLng,
  ): Promise<Candidate[]> {
    const found = this.db.query
      .selectFrom('geoNames')
      .select([...NAME_COLUMNS, 'lat', 'lng'])
      .where(matches(kind, tsquery))
      .limit(CANDIDATES);
    return (near ? found.orderBy(closeness(near)) : found).execute();
  }

  async addresses(tsquery: string, number: number, near?: LatLng) {
    const found = this.addressesOnStreets()
      .where(matches('street', tsquery))
      .where('number', '=', number)
      .limit(CANDIDATES);
    const rows = await (
      near ? found.orderBy(closeness(near)) : found
    ).execute();
    return rows.map(withCivic);
  }

  async addressesWithPostalCode(code: string) {
    const found = this.addressesOnStreets().where('postalCode', '=', code);
    return (await found.execute()).map(withCivic);
  }

  /** For each point that has any in its cells, the nearest address. */
  async nearestAddresses(points: (LatLng & { cells: number[] })[]) {
    const { rows } = await sql<
      LatLng & CivicNumber & Pick<GeoName, 'name' | 'city'>
    >`
      select door.lat, door.lng, number, suffix, name, city
      from json_to_recordset(${json(points)}) as here (lat float8, lng float8, cells bigint[]),
      lateral (
        select * from addresses where cell = any(here.cells)
        order by (lat - here.lat) ^ 2 + ((lng - here.lng) * cosd(here.lat)) ^ 2 limit 1
      ) as door,
      lateral (select name, city from geo_names where id = street_id limit 1) as street
    `.execute(this.db.query);
    return rows;
  }

  postalArea(code: string): Promise<LatLng | undefined> {
    return this.db.query
      .selectFrom('postalAreas')
      .select(['lat', 'lng'])
      .where('code', '=', code)
      .executeTakeFirst();
  }

  /** On each street, the address nearest to this number, or else to this point. */
  async pointsOnStreets(ids: number[], number?: number, near?: LatLng) {
    const { rows } = await sql<LatLng & { id: number }>`
      select id, lat, lng from unnest(${ids}::integer[]) as id, lateral (
        select lat, lng from addresses where street_id = id
        order by abs(number - ${number ?? null}::integer),
          point(lng, lat) <-> point(${near?.lng ?? null}, ${near?.lat ?? null})
        limit 1
      ) as nearest
    `.execute(this.db.query);
    return new Map(rows.map(({ id, ...point }) => [id, point]));
  }

  /** A few cities around each point. The index measures in degrees, so the caller picks among them. */
  async citiesAround(points: LatLng[]): Promise<(LatLng & { name: string })[]> {
    if (points.length === 0) return [];
    const { rows } = await sql<LatLng & { name: string }>`
      select distinct city.*
      from json_to_recordset(${json(points)}) as here (lat float8, lng float8), lateral (
        select name, lat, lng from geo_names where kind = 'city'
        order by spot <-> point(here.lng, here.lat) limit 8
      ) as city
    `.execute(this.db.query);
    return rows;
  }

  async knownWords(words: string[]): Promise<Set<string>> {
    const rows = await this.db.query
      .selectFrom('geoWords')
      .select('word')
      .where(
        'word',
        '=',
        sql<string>`any(string_to_array(${words.join(' ')}, ' '))`,
      )
      .execute();
    return new Set(rows.map(({ word }) => word));
  }

  private addressesOnStreets() {
    return this.db.query
      .selectFrom('geoNames')
      .innerJoin('addresses', 'streetId', 'id')
      .select([
        ...NAME_COLUMNS,
        'number',
        'suffix',
        'addresses.lat',
        'addresses.lng',
      ]);
  }
}
