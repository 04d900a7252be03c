import { sql } from 'kysely';
import type { Database } from '../database/database';
import { json } from '../database/sql';
import type { GeoName } from './geo.tables';
import { indexWords, OWN, plainText, termsOf } from './words';

/** Two sources that differ only in case, accents or abbreviations name one street. */
const keyOf = ({ kind, province, city, district, name, lat }: GeoName) =>
  [
    province,
    indexWords(city).join(' '),
    // A province can have two towns of one name.
    kind === 'city' ? lat.toFixed(1) : plainText(district),
    plainText(name),
  ].join('|');

/** Stores the cities or streets that are new, and answers the id of each, in order. */
export async function storeNames(
  db: Database,
  names: GeoName[],
): Promise<number[]> {
  const rows = names.map(name => ({
    ...name,
    key: keyOf(name),
    terms: termsOf(name),
  }));
  await sql`
    with added as (
      insert into geo_names (key, kind, name, city, district, province, lat, lng, terms)
      select key, kind, name, city, district, province, lat, lng, array_to_tsvector(terms)
      from json_to_recordset(${json(rows)}) as given (
        key text, kind text, name text, city text, district text, province text,
        lat float8, lng float8, terms text[]
      )
      on conflict do nothing
      returning terms
    )
    insert into geo_words
    select distinct word from added, unnest(tsvector_to_array(terms)) as word
    where not starts_with(word, ${OWN})
    on conflict do nothing
  `.execute(db.query);

  const { rows: stored } = await sql<{ id: number }>`
    select (select id from geo_names where key = given.key)
    from unnest(${rows.map(({ key }) => key)}::text[]) with ordinality as given (key, place)
    order by place
  `.execute(db.query);
  return stored.map(({ id }) => id);
}

/** The planner chooses between the words' index and the map's by these statistics. */
export async function analyzeGeo(db: Database): Promise<void> {
  await sql`analyze geo_names, geo_words, addresses`.execute(db.query);
}
